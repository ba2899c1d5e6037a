<resources>
    <string name="app_name">Obiter</string>
    <string name="shared_text_title">Shared text</string>
</resources>
