<resources>
    <string name="app_name">Earwitness</string>
</resources>
