<!-- The paths of src/assets/icon.svg, in white and without the launcher's margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group
        android:translateX="-24"
        android:translateY="-24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M62.5,33.5a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z" />
        <path
            android:pathData="M50,48L55.5,43L63,44.5L68,53L77,52M63,44.5L57,58L67,66L64,77M57,58L52,69.5L41,74"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M33,47h8M31,54.5h8M29,62h8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
