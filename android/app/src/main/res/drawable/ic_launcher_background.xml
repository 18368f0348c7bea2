<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/accent_light"
        android:startColor="@color/accent" />
</shape>
