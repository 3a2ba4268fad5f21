<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="168"
    android:viewportHeight="168">
    <group android:translateX="36" android:translateY="36">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M39,10h18a5,5 0,0 1,5 5v19h19a5,5 0,0 1,5 5v18a5,5 0,0 1,-5 5H62v19a5,5 0,0 1,-5 5H39a5,5 0,0 1,-5 -5V62H15a5,5 0,0 1,-5 -5V39a5,5 0,0 1,5 -5h19V15a5,5 0,0 1,5 -5z M32.7,51.3L44,62.6L64.4,41.1L59.7,36.6L43.9,53.3L37.3,46.7z" />
    </group>
</vector>
