<resources>
    <color name="accent">#F0B04A</color>
    <color name="brand_background">#07181A</color>
</resources>
