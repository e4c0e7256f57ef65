<resources>
    <string name="app_name">Evenstride</string>
</resources>
