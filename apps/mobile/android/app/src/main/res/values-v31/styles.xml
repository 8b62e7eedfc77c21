<resources>
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/brand_background</item>
    </style>
</resources>
