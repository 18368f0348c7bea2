<resources>
    <string name="app_name">HealthSummit</string>
</resources>
