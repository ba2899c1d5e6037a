<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#2F45C5</color>
    <color name="ic_launcher_background">#2F45C5</color>
</resources>
