<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Taptrail</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app-icon.png" />
    <link rel="manifest" href="/app.webmanifest" />
    <script src="/theme.js"></script>
    <style>
      :root.light {
        color-scheme: light;
      }
      :root.dark {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: var(--colors-page, light-dark(#fffefc, #1e1e23));
        scrollbar-color: var(--colors-outline) transparent;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--colors-accent);
        outline-offset: 1px;
      }
      input:focus-visible,
      textarea:focus-visible,
      [tabindex="-1"]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Taptrail needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
