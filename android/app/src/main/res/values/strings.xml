<resources>
    <string name="app_name">Bluewren</string>
</resources>
