<resources>
  <color name="splashscreen_background">#BDE8FF</color>
  <color name="iconBackground">#BDE8FF</color>
  <color name="colorPrimary">#0277B6</color>
</resources>