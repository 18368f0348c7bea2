<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Visible until React Native draws src/components/Splash.jsx, which it matches. -->
        <item name="android:windowBackground">@drawable/splash_background</item>
    </style>

    <style name="SplashTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/accent</item>
        <item name="android:navigationBarColor">@color/accent</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/accent</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_icon</item>
    </style>
</resources>
