<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1A1A2E" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/favicon.png" />
    <title>Sprint Cockpit</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        margin: 0;
        background: #1a1a2e;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #374151 transparent;
      }
      [data-tap]:not([aria-disabled]) {
        cursor: pointer;
        touch-action: manipulation;
      }
      [data-tap]:not([aria-disabled]):active {
        opacity: 0.7;
      }
      :focus-visible {
        outline: 2px solid #a78bfa;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Sprint Cockpit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
