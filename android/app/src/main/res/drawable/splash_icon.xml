<!-- From Android 12, the splash icon is drawn at 288 dp; this leaves 112 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="30.5%" />
