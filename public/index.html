<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #1e3a8a;
      }
      #root {
        display: flex;
        /* A sideways swipe must not become the browser's Back, which leaves the app. */
        touch-action: pan-y pinch-zoom;
      }
      /* Shown while the scripts load. It also has the browser find the app's font before a screen needs it. */
      #splash {
        margin: auto;
        color: #fff;
        font-size: 34px;
        font-weight: 700;
        font-family: ui-rounded, 'SF Pro Rounded', Roboto, 'Segoe UI', 'Noto Sans', Arial, sans-serif;
      }
      /* A slow or drifting press must not become a scroll, a zoom or a text selection. */
      [data-steady] {
        touch-action: none !important;
        user-select: none;
        -webkit-user-select: none;
        -webkit-touch-callout: none;
      }
      img {
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Story Voice needs JavaScript.</noscript>
    <div id="root"><p id="splash">Story Voice</p></div>
  </body>
</html>
