<resources>
  <color name="icon_background">#F5A04A</color>
  <color name="primary">#10375C</color>
  <color name="window_background">#F5F7FA</color>
  <color name="bootsplash_background">#10375c</color>
</resources>
