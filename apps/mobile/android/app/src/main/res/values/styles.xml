<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/brand_background</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="SplashTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/brand_background</item>
        <item name="android:statusBarColor">@color/brand_background</item>
        <item name="android:windowBackground">@drawable/splash</item>
    </style>
</resources>
