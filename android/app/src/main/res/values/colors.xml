<resources>
    <color name="brand">#E4760F</color>
    <color name="brand_text">#A9580B</color>
    <color name="page">#FFFFFF</color>
</resources>
