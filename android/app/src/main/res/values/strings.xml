<resources>
  <string name="app_name" translatable="false">Denk</string>
  <string name="channel_meals">Meal reminders</string>
  <string name="channel_countdown">Countdown to the next meal</string>
</resources>
