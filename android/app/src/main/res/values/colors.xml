<resources>
    <color name="accent">#002682</color>
    <color name="brand_lime">#86DF20</color>
    <color name="brand_navy">#001653</color>
    <color name="launch_background">#002682</color>
</resources>
