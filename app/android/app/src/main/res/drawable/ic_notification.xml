<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="52" android:viewportHeight="52">
    <group android:translateX="-28" android:translateY="-26">
        <path android:pathData="M47,40 a7,7 0 1,1 10.5,6.06 C55,47.5 54,49 54,53 L33.5,66.5 C31.2,68 32,71 34.8,71 H73.2 C76,71 76.8,68 74.5,66.5 L54,53"
            android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
