<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M47,40 a7,7 0 1,1 10.5,6.06 C55,47.5 54,49 54,53 L33.5,66.5 C31.2,68 32,71 34.8,71 H73.2 C76,71 76.8,68 74.5,66.5 L54,53"
        android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
