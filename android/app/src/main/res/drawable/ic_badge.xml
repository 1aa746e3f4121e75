<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="112dp"
    android:height="112dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/brand"
        android:pathData="M0,36 A36,36 0 0 1 72,36 A36,36 0 0 1 0,36 Z" />
    <group android:translateX="-18" android:translateY="-18">
        <path
            android:pathData="@string/ear_path"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
