<resources>
    <string name="app_name">Redstake</string>
</resources>
