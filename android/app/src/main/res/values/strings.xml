<resources>
    <string name="app_name">Health Summit</string>
</resources>
