<resources>
    <color name="brand_text">#FF9500</color>
    <color name="page">#2A2A2A</color>
</resources>
