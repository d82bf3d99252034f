<resources>
    <string name="app_name">Should I?</string>
</resources>
