<resources>
  <color name="primary">#9CC7F5</color>
  <color name="window_background">#0C1624</color>
</resources>
