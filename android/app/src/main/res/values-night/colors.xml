<resources>
  <color name="splashscreen_background">#0F1218</color>
  <color name="colorPrimary">#8FA8FF</color>
</resources>
