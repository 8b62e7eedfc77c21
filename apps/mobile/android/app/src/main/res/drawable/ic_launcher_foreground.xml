<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mark.svg inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="208"
    android:viewportHeight="208">
    <group android:translateX="54" android:translateY="56">
        <path android:fillColor="@color/accent" android:pathData="M4 14 44 34v22L16 46Z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.6" android:pathData="M44 60v12l-20 4 6-20Z" />
        <path android:fillColor="@color/accent" android:pathData="M52 34l16-8v24.300L52 56Z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.6" android:pathData="M52 60v12l14 2.800V56Z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.8" android:pathData="M72 24h8v8h-8zM72 38h8v8h-8z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.55" android:pathData="M84 16h6v6h-6zM84 30h5v5h-5z" />
        <path android:fillColor="@color/accent" android:fillAlpha="0.3" android:pathData="M92 7h4v4h-4z" />
        <path android:fillColor="@color/accent" android:pathData="M46.500 28h3v62h-3z" />
    </group>
</vector>
