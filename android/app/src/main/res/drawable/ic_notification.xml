<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M5 2h10.5a3 3 0 0 1 2.1 0.9l11.6 11.6a3 3 0 0 1 0 4.2L18.7 29.2a3 3 0 0 1 -4.2 0L2.9 17.6A3 3 0 0 1 2 15.5V5a3 3 0 0 1 3 -3ZM9 6.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0 -5Z" />
    </group>
</vector>
