<!-- The ferrule of assets/icon.svg. Its 56 units span the 72 dp that a launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="84"
  android:viewportHeight="84">
  <group android:translateX="14" android:translateY="14">
    <path android:fillColor="#10375C" android:pathData="M8,20h13l6,4v8l-6,4H8z" />
    <path android:fillColor="#FFFFFF" android:pathData="M30.5,24.5h16a1.5,1.5 0,0 1,1.5 1.5v4a1.5,1.5 0,0 1,-1.5 1.5h-16a1.5,1.5 0,0 1,-1.5 -1.5v-4a1.5,1.5 0,0 1,1.5 -1.5z" />
  </group>
</vector>
