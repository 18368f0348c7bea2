<resources>
    <color name="accent">#006B2C</color>
    <color name="accent_light">#00873A</color>
</resources>
