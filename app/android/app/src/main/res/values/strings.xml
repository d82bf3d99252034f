<resources>
    <string name="app_name">Should I?</string>
    <string name="notification_channel_name">Alerts</string>
</resources>
