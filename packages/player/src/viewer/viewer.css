/* The stage is dark in both themes. */
.viewer {
  --field: #32343b;
  --muted: #b6b6bf;
  --divider: #33333a;
  --accent: #5aa0ee;
  --hovered: #5aa0ee29;
  position: fixed;
  inset: 0;
  display: flex;
  background: #131418;
  color: #ededee;
  color-scheme: dark;
  font-size: 14px;
}

/* The server draws the first screen, which shows while the script loads. */
.poster {
  position: absolute;
  width: 100%;
  background-size: 100% auto;
  background-repeat: no-repeat;
}

.ellipsis {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.toolbar {
  display: none;
}

@media (min-width: 720px) and (min-height: 480px) {
  .viewer {
    padding-top: 48px;
  }

  .toolbar {
    display: flex;
  }
}

@media (pointer: fine) {
  .toolbar {
    --control-height: 32px;
  }
}

.toolbar {
  position: absolute;
  inset: 0 0 auto;
  align-items: center;
  gap: 4px;
  height: 48px;
  padding: 0 max(12px, env(safe-area-inset-right)) 0 max(16px, env(safe-area-inset-left));
}

.toolbar h1 {
  flex: 1;
  margin-left: 8px;
  padding-left: 12px;
  border-left: 1px solid var(--divider);
  color: var(--muted);
  font: inherit;
}

.toolbar [aria-expanded="true"] {
  background-color: var(--hovered);
}
