<resources>
  <string name="app_name">Ferrule</string>
</resources>
