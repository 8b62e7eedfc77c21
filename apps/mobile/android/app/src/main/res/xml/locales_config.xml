<?xml version="1.0" encoding="utf-8"?>
<!-- The languages that Android 13 and later offer for the app in the system settings. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="ru" />
    <locale android:name="ar" />
</locale-config>
