<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/denk_brand" />
  <foreground android:drawable="@drawable/ic_plate" />
  <monochrome>
    <inset android:drawable="@drawable/ic_notification" android:inset="25%" />
  </monochrome>
</adaptive-icon>
