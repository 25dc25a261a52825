<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M12,1 L21.5,6.5 V17.5 L12,23 L2.5,17.5 V6.5 Z M4.7,12 A7.3,7.3 0 0 0 19.3,12 A7.3,7.3 0 0 0 4.7,12 Z" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M6.2,12 Q9.1,9.8 12,11.8 T17.8,12 A5.8,5.8 0 0 1 6.2,12 Z" />
</vector>
