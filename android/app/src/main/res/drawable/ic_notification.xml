<!-- The logo of src/components/Logo.jsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M4,31h8l4,-8l5,12l9,-24l7,20h7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M36.2,12a2.8,2.8 0,1 0,5.6 0a2.8,2.8 0,1 0,-5.6 0z" />
    </group>
</vector>
