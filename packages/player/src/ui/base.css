:root {
  --page: #fffefc;
  --card: #faf8f4;
  --field: #f4f1ec;
  --text: #26262b;
  --muted: #55555e;
  --divider: #dedcd6;
  --outline: #c9c8c6;
  --field-outline: #80808b;
  --accent: #0d5ce8;
  --on-accent: #ffffff;
  --hovered: #0d5ce81c;
  --success: #166534;
  --danger: #b91c1c;
  --control-height: 44px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #1e1e23;
    --card: #25262c;
    --field: #32343b;
    --text: #ededee;
    --muted: #b6b6bf;
    --divider: #33333a;
    --outline: #494952;
    --accent: #5aa0ee;
    --on-accent: #131418;
    --hovered: #5aa0ee29;
    --success: #4ade80;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html,
body {
  height: 100%;
  overscroll-behavior-y: none;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  font-weight: 500;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.muted {
  color: var(--muted);
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: 6px;
  cursor: pointer;
}

.button.secondary {
  border: 1px solid var(--outline);
}

@media (hover: hover) {
  .button:enabled:hover {
    background-image: linear-gradient(var(--hovered), var(--hovered));
  }
}

.button.primary {
  background-color: var(--accent);
  color: var(--on-accent);
}

.button:active {
  opacity: 0.78;
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 500;
}

.brand svg {
  display: block;
  width: 22px;
  color: var(--accent);
}

.message-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 32px;
  min-height: 100%;
  padding: 32px 24px max(32px, env(safe-area-inset-bottom));
}

.message {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 100%;
  max-width: 360px;
  margin: auto;
  text-align: center;
  overflow-wrap: anywhere;
}

.message > p {
  text-wrap: balance;
}

.message h1 {
  font-size: 22px;
}

.icon-well {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin: 0 auto 8px;
  border-radius: 16px;
  background: var(--field);
  color: var(--muted);
  font-size: 21px;
}
