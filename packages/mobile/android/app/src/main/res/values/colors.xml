<resources>
    <color name="brand">#5433E0</color>
    <color name="accent">@color/brand</color>
    <color name="ground">#F6F6F8</color>
</resources>
