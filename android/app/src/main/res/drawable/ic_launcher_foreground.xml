<!-- The paths of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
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
        android:strokeColor="#F0A500"
        android:strokeLineCap="round"
        android:strokeWidth="4.5" />
</vector>
