<!-- The mark on a violet disc. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="4" android:translateY="4">
        <path
            android:fillColor="@color/brand"
            android:pathData="M-4 32a36 36 0 1 0 72 0a36 36 0 1 0 -72 0" />
        <path
            android:pathData="@string/mark_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
