<!-- The logo covers 64% of the visible part of the adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="28.5%" />
