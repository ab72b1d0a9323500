<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shapeshore</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #bde8ff;
      }
      #root {
        display: flex;
      }
      /* A phone shows no scroll bars or focus rings, and a drag selects no text. */
      * {
        scrollbar-width: none;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }
      input {
        outline: none;
        user-select: text;
      }
      [aria-modal],
      [aria-modal] :focus {
        outline: none;
      }
      /* On a phone a covered screen keeps its layout, and so its lists keep their positions. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=false"
      defer
    ></script>
  </body>
</html>
