<resources>
    <color name="app_background">#0E1220</color>
    <color name="app_primary">#A3B2FF</color>
</resources>
