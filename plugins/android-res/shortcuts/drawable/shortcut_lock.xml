<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#FFFFFF" android:pathData="M24,2a22,22 0 1,0 0,44a22,22 0 1,0 0,-44z" />
  <path android:fillColor="#4F46E5" android:fillType="evenOdd" android:pathData="M16,22h2v-3a6,6 0 0,1 12,0v3h2v12h-16zM21,22h6v-3a3,3 0 0,0 -6,0z" />
</vector>
