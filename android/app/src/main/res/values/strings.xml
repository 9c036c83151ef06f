<resources>
    <string name="app_name">Kilotally</string>
</resources>
