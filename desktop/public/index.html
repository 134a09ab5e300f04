<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Afterbell</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <noscript>Afterbell needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
