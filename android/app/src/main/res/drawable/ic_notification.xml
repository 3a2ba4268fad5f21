<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M39,10h18a5,5 0,0 1,5 5v19h19a5,5 0,0 1,5 5v18a5,5 0,0 1,-5 5H62v19a5,5 0,0 1,-5 5H39a5,5 0,0 1,-5 -5V62H15a5,5 0,0 1,-5 -5V39a5,5 0,0 1,5 -5h19V15a5,5 0,0 1,5 -5z M32.7,51.3L44,62.6L64.4,41.1L59.7,36.6L43.9,53.3L37.3,46.7z" />
</vector>
