<resources>
    <color name="brand">#40E0D0</color>
    <color name="brand_text">#00707A</color>
    <color name="page">#FFFFFF</color>
</resources>
