<resources>
    <string name="app_name">Callmark</string>
</resources>
