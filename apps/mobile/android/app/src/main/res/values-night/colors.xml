<resources>
    <color name="accent">#7BD6A0</color>
    <color name="window_background">#0D1511</color>
</resources>
