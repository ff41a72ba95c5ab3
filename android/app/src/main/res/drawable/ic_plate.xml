<!-- A launcher shows the middle two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="150"
  android:viewportHeight="150">
  <path android:fillColor="#FFFFFF" android:pathData="M42,75a33,33 0 1,0 66,0a33,33 0 1,0 -66,0z" />
  <path android:fillColor="#1E293B" android:pathData="M61,65h28v7h-28zM61,78h28v7h-28z" />
</vector>
