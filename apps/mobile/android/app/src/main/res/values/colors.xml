<resources>
    <color name="accent">@color/brand</color>
    <color name="brand">#0F5C3A</color>
    <color name="window_background">#F6F7F2</color>
</resources>
