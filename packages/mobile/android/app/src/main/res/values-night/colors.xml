<resources>
    <color name="accent">#B3A3FF</color>
    <color name="ground">#0E0E11</color>
</resources>
