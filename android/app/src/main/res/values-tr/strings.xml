<resources>
  <string name="channel_meals">Öğün hatırlatmaları</string>
  <string name="channel_countdown">Sıradaki öğüne geri sayım</string>
</resources>
