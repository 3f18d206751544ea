<resources>
    <string name="app_name">Roamtab</string>
</resources>
