.viewer {
  --card: #25262c;
  --outline: #494952;
  --on-accent: #131418;
  --danger: #fca5a5;
}

.commenting {
  flex-direction: column;
  overflow: clip;
}

.commenting .menu-tab {
  display: none;
}

.commenting .stage,
.commenting .stage .hotspot {
  cursor: crosshair;
}

.commenting .stage input {
  pointer-events: none;
}

.segments {
  display: flex;
  flex: none;
  padding: 2px;
  border-radius: 8px;
  background: var(--card);
  color: var(--muted);
  font-size: 14px;
}

.segments [aria-pressed="true"] {
  background-color: var(--outline);
  color: #fff;
  font-weight: 500;
}

.comment-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px max(12px, env(safe-area-inset-right)) max(6px, env(safe-area-inset-bottom))
    max(16px, env(safe-area-inset-left));
}

.comment-bar p {
  flex: 1;
  min-width: 0;
}

.comment-bar .comment-meta {
  display: block;
}

.comment-bar .button {
  font-size: 16px;
}

.comment-meta {
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}

.viewer bdi {
  font-weight: 500;
}

.pin-layer {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  pointer-events: none;
}

.pin {
  position: absolute;
  top: 0;
  left: 0;
  padding: 8px;
  outline-offset: -4px;
}

.pin:enabled {
  cursor: pointer;
  pointer-events: auto;
}

.pin-head {
  display: grid;
  place-content: center;
  width: 28px;
  height: 28px;
  border-radius: 14px 14px 14px 3px;
  background: #0d5ce8;
  color: #fff;
  font-size: 12px;
  font-weight: 500;
}

.pin-head.resolved {
  background: #55555e;
}

.pin .pin-head {
  border-radius: inherit;
  box-shadow:
    0 0 0 2px #fff,
    0 2px 8px 1px #0005;
}

.pin:active .pin-head {
  opacity: 0.78;
}

.pin[aria-expanded="true"] {
  z-index: 1;
}

.pin[aria-expanded="true"] .pin-head {
  box-shadow:
    0 0 0 2px #fff,
    0 0 0 6px #0d5ce866;
}

.earlier-image {
  display: flex;
  flex-direction: column;
  margin: auto;
  padding: 0;
  overflow: clip;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}

.earlier-image::backdrop {
  background: #000b;
}

.earlier-image > div {
  position: relative;
  overflow: hidden auto;
}

.earlier-image .picture {
  position: relative;
}

:is(.earlier-image, .comment-card) > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 6px 6px 16px;
}

:is(.earlier-image, .comment-card) h2 {
  font-size: inherit;
}

@media (min-width: 720px) and (min-height: 480px) {
  .commenting {
    flex-direction: row;
  }

  .viewer .phone-only {
    display: none;
  }
}

@media (min-width: 720px) and (min-height: 480px) and (pointer: fine) {
  .commenting {
    --control-height: 32px;
  }
}

@media (min-width: 960px) {
  .toolbar .segments {
    position: absolute;
    left: 50%;
    translate: -50%;
  }

  .toolbar h1:has(+ .segments:not([hidden])) {
    max-width: calc(50% - 220px);
    margin-right: auto;
  }
}
