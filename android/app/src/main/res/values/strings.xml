<resources>
    <string name="app_name">YardSale</string>
</resources>
