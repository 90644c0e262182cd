<resources>
    <color name="brand_text">#40E0D0</color>
    <color name="page">#101214</color>
</resources>
