<resources>
    <color name="icon_background">#0D1117</color>
    <color name="page">#F7F9FF</color>
    <color name="primary">#0051AE</color>
</resources>
