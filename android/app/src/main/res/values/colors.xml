<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#1344FF</color>
  <color name="colorPrimary">#1344FF</color>
</resources>