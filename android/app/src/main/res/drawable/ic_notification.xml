<!-- One colour: the equals sign is cut out of the plate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="76"
  android:viewportHeight="76">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M5,38a33,33 0 1,0 66,0a33,33 0 1,0 -66,0zM24,28h28v7h-28zM24,41h28v7h-28z" />
</vector>
