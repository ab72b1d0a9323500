<resources>
  <color name="splashscreen_background">#BDE8FF</color>
  <color name="iconBackground">#2FA3EA</color>
  <color name="colorPrimary">#0277B6</color>
</resources>