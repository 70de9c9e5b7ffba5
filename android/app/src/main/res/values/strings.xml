<resources>
    <string name="app_name">3D Studio</string>
</resources>
