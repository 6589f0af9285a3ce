<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A1633" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Golf Match</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0a1633;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Golf Match needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
