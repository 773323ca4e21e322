<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="40"
        android:translateY="40">
        <path
            android:name="disc"
            android:fillColor="@color/brand"
            android:pathData="M0,32a32,32 0,1 0,64 0a32,32 0,1 0,-64 0z" />
        <path
            android:name="shadow"
            android:fillColor="#5914231B"
            android:pathData="M14,48a18,3.5 0,1 0,36 0a18,3.5 0,1 0,-36 0z" />
        <path
            android:name="stake"
            android:fillColor="#D7322B"
            android:pathData="M21.5,13h4a2.5,2.5 0,0 1,2.5 2.5v30a2.5,2.5 0,0 1,-2.5 2.5h-4a2.5,2.5 0,0 1,-2.5 -2.5v-30a2.5,2.5 0,0 1,2.5 -2.5z" />
        <path
            android:name="ball"
            android:fillColor="#FFFFFF"
            android:pathData="M32,40.5a7.5,7.5 0,1 0,15 0a7.5,7.5 0,1 0,-15 0z" />
    </group>
</vector>
