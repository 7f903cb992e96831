<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0A1628" />
    <title>Sanara</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn something. */
      #root:empty {
        background: #0a1628 url('/icon-192.png') center / 160px no-repeat;
      }
      /* :where() has no specificity, so a component's own outline wins. */
      :where(:focus-visible) {
        outline: 2px solid #0b93d5;
        outline-offset: 1px;
      }
      /* Each paragraph of a Text takes its own direction, as it does on a phone. */
      div[dir='auto'] {
        unicode-bidi: plaintext;
      }
    </style>
  </head>
  <body>
    <noscript>Sanara needs JavaScript. · Sanara a besoin de JavaScript. · يحتاج تطبيق صنّارة إلى جافاسكريبت.</noscript>
    <div id="root"></div>
  </body>
</html>
