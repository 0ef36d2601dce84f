<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Safe areas reach the app, and Android's keyboard shrinks the page in place of covering its buttons. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F6F3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141316" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="icons/192.png" />
    <link rel="apple-touch-icon" href="icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        touch-action: manipulation;
        background: #f7f6f3;
      }
      #root {
        display: flex;
      }
      /* A field is scrolled into view with its label, and its help or error, clear of "Not saved". */
      input {
        scroll-margin: 28px 0 72px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141316;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
