<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="112dp"
    android:viewportWidth="200"
    android:viewportHeight="112">
    <path
        android:fillColor="@color/card"
        android:pathData="M16,0 H184 A16,16 0 0 1 200,16 V96 A16,16 0 0 1 184,112 H16 A16,16 0 0 1 0,96 V16 A16,16 0 0 1 16,0 Z" />
    <path
        android:pathData="M53,20 A36,36 0 0 1 53,92 A36,36 0 0 1 53,20 Z M147,20 A36,36 0 0 1 147,92 A36,36 0 0 1 147,20 Z"
        android:strokeColor="@color/ring_track"
        android:strokeWidth="9" />
    <path
        android:pathData="M53,20 A36,36 0 1 1 17,56"
        android:strokeColor="@color/protein"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <path
        android:pathData="M147,20 A36,36 0 1 1 121.5,81.5"
        android:strokeColor="@color/fiber"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
</vector>
