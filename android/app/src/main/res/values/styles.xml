<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/denk_action</item>
    <!-- The launch screen: from Android 12, the system draws the icon on it. -->
    <item name="android:windowBackground">@color/denk_background</item>
    <!-- Denk draws its fields' frames itself. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>
</resources>
