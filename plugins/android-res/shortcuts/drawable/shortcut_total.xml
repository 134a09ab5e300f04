<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#FFFFFF" android:pathData="M24,2a22,22 0 1,0 0,44a22,22 0 1,0 0,-44z" />
  <path android:fillColor="#4F46E5" android:fillType="evenOdd" android:pathData="M14,25h5v8h-5zM21.5,15h5v18h-5zM29,20h5v13h-5z" />
</vector>
