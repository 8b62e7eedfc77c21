<resources>
    <string name="app_name" translatable="false">Mayfly</string>
</resources>
