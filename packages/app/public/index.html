<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="pdf-worker" content="/pdf-worker.js" />
    <title>Taptrail</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app-icon.png" />
    <link rel="manifest" href="/app.webmanifest" />
    <script src="/startup.js"></script>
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
      #startup-frame {
        --divider: 1px solid light-dark(#dedcd6, #33333a);
        position: fixed;
        inset: 0;
        display: grid;
        grid-template: "sidebar header" auto "sidebar body" 1fr / auto 1fr;
      }
      #startup-frame .sidebar,
      #startup-frame .header {
        display: none;
        box-sizing: border-box;
        gap: 18px;
      }
      #startup-frame .bar {
        width: 128px;
        height: 14px;
        border-radius: 6px;
        background: light-dark(#e9e7e4, #35363d);
      }
      #startup-frame .short {
        width: 84px;
      }
      .signed-in #startup-frame .header {
        grid-area: header;
        display: flex;
        align-items: center;
        height: 56px;
        margin-top: env(safe-area-inset-top);
        padding: 0 16px;
      }
      @media (min-width: 720px) and (min-height: 481px) {
        .signed-in #startup-frame .header {
          height: 48px;
          border-bottom: var(--divider);
        }
        .signed-in #startup-frame .sidebar {
          grid-area: sidebar;
          display: flex;
          flex-direction: column;
          width: 264px;
          padding: 17px 16px;
          border-right: var(--divider);
          background: light-dark(#f2f1ec, #131418);
        }
        #startup-frame .sidebar :first-child {
          margin-bottom: 10px;
        }
      }
      #startup-frame svg {
        grid-area: body;
        place-self: center;
        width: 44px;
      }
      @media (prefers-reduced-motion: no-preference) {
        #startup-frame svg {
          animation: startup-pulse 1s 0.6s ease-in-out infinite alternate;
        }
      }
      @keyframes startup-pulse {
        to {
          opacity: 0.45;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Taptrail needs JavaScript.</noscript>
    <div id="root">
      <div id="startup-frame" role="progressbar" aria-label="Opening Taptrail">
        <div class="sidebar">
          <div class="bar"></div>
          <div class="bar short"></div>
          <div class="bar short"></div>
          <div class="bar short"></div>
          <div class="bar short"></div>
        </div>
        <div class="header"><div class="bar"></div></div>
        <svg viewBox="0 0 48 48">
          <rect width="48" height="48" rx="11" fill="#0d5ce8" />
          <g transform="translate(5.5 5.5) scale(.771)" fill="#fff">
            <circle cx="31" cy="17" r="12.5" fill="none" stroke="#fff" stroke-width="3.5" />
            <circle cx="31" cy="17" r="6" />
            <circle cx="23" cy="37.5" r="3.6" />
            <circle cx="13.6" cy="41.6" r="2.8" opacity=".7" />
            <circle cx="5.2" cy="40.4" r="2.1" opacity=".45" />
          </g>
        </svg>
      </div>
    </div>
  </body>
</html>
