.stage,
.layer,
.screen,
.screen-body {
  position: absolute;
  inset: 0;
}

.stage {
  overflow: clip;
  isolation: isolate;
}

.screen {
  overflow: clip;
}

.screen.base {
  background: #fff;
}

.screen-body {
  z-index: 0;
  overflow: hidden auto;
  overscroll-behavior-y: none;
  scrollbar-width: none;
  outline: none;
}

.screen-body::-webkit-scrollbar {
  display: none;
}

.modeless,
.screen-fill {
  pointer-events: none;
}

.screen-fill,
.screen-fill canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.screen-content {
  position: relative;
  overflow: clip;
}

.screen-header,
.screen-footer {
  position: absolute;
  width: 100%;
  overflow: clip;
  /* A background that reached a fractional edge would show there as a hairline. */
  padding-block: 1px;
  background: inherit;
  background-clip: content-box;
}

.picture,
.picture img {
  position: absolute;
  z-index: 0;
  width: 100%;
  pointer-events: none;
}

.screen-header .picture {
  top: 0;
}

.screen-footer,
.screen-footer .picture {
  bottom: 0;
}

.hotspot {
  position: absolute;
  z-index: 2;
  border-radius: 6px;
  cursor: inherit;
  pointer-events: auto;
}

.with-hints .hotspot {
  cursor: pointer;
}

.stage .swipe {
  z-index: auto;
  cursor: inherit;
}

.hotspot:focus-visible {
  outline: 2px solid #2f7bff;
  outline-offset: -2px;
  box-shadow: 0 0 0 2px #fff;
}

.effect {
  position: absolute;
  z-index: 1000;
  opacity: 0;
  pointer-events: none;
}

.picture .failed {
  visibility: hidden;
}

.screen-notice {
  display: none;
  position: absolute;
  z-index: 1;
  inset: 0;
  place-content: center;
  padding: 24px;
  background: var(--field);
  color: var(--muted);
  text-align: center;
  pointer-events: none;
}

.screen.uploading .uploading-notice,
.screen:has(.failed) .failure-notice {
  display: grid;
}

.activity-indicator {
  position: absolute;
  z-index: 1000;
  bottom: 40px;
  left: calc(50% - 16px);
  width: 32px;
  padding: 6px;
  border-radius: 50%;
  background: #141418b8;
  pointer-events: none;
}

.activity-indicator::before {
  content: "";
  display: block;
  height: 16px;
  border: 2px solid #ffffff4d;
  border-top-color: #fff;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

/* A screen that loads quickly shows no indicator. */
.activity-indicator.delayed {
  animation: appear 0.2s 0.6s backwards;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
