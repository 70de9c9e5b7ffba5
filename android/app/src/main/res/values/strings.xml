<resources>
    <string name="app_name">Studio3D</string>
</resources>
