<resources>
    <string name="app_name">PhotoOpinionVoting</string>
</resources>
