<resources>
    <string name="app_name">Denk</string>
</resources>
