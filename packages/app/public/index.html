<!doctype html>
<html lang="fi">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2b1219" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/icon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f1ed, #171413);
      }
      #root {
        display: flex;
      }
      /* Two rings, so that focus shows on every colour. */
      :focus-visible {
        outline: 2px solid #211d1c;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffffff;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Sovellus tarvitsee JavaScriptin. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
