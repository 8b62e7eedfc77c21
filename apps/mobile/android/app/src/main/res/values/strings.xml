<resources>
    <string name="app_name">Mayfly</string>
</resources>
