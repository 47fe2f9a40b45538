<resources>
    <string name="app_name">Porchnote</string>
</resources>
