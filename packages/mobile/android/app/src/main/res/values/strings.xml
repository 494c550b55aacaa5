<resources>
    <string name="app_name" translatable="false">Kickstand</string>
    <!-- The strokes of assets/mark.svg, on a box of 64 by 64. -->
    <string name="mark_path" translatable="false">M21 15V49 M43 15L21 36 M30 28L41 49H49</string>
</resources>
