<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shapeshore preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <div class="phone">
      <iframe title="Shapeshore"></iframe>
      <div class="camera-cutout"></div>
      <div class="home-indicator"></div>
    </div>
    <aside>
      <h1>Shapeshore</h1>
      <p>The phone app, drawn in your browser. Its data survives a reload.</p>
      <h2>Sign in as</h2>
      <div id="accounts">
        <p>Bundling the app. The first time takes a minute or two.</p>
      </div>
      <h2>Mouse</h2>
      <dl>
        <dt>Click or drag</dt>
        <dd>One finger</dd>
        <dt>Right-drag</dt>
        <dd>Two fingers</dd>
        <dt>Wheel</dt>
        <dd>Pinch</dd>
      </dl>
    </aside>
    <script src="/frame.js"></script>
    <!--
      Expo inserts a script for the phone entry point before the first closing
      body tag. This page must not load it, so that tag is here: </body>
    -->
  </body>
</html>
