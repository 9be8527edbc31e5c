<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Earthshine</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #0a0a0a;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
        caret-color: #4ade80;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
      }
      #root {
        display: flex;
      }
      /* A disabled button would swallow the press that its toolbar cancels to keep focus. */
      button:disabled * {
        pointer-events: none !important;
      }
      ::highlight(quote) {
        color: #bcd6ad;
      }
      :focus-visible {
        outline: 2px solid #4ade80;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Earthshine needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
