.thread-panel {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: none;
  flex-direction: column;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  background: var(--card);
  font-size: 16px;
}

.thread-panel.open {
  display: flex;
}

.thread-panel > header {
  display: flex;
  align-items: center;
  padding: 10px 8px 2px 14px;
}

.thread-panel .segments {
  flex: 1;
}

/* On a phone the list covers the screen that this hint refers to. */
.thread-panel > p {
  display: none;
  padding: 12px 16px 16px;
}

.thread-list {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-rows: max-content;
  padding: 0 8px;
  overflow-y: auto;
}

.thread-list h2 {
  padding: 16px 8px 4px;
}

.thread-list > p {
  padding: 48px 16px 16px;
  text-align: center;
}

.thread-list > .button {
  justify-self: center;
}

.thread-row {
  display: grid;
  grid-template-columns: 28px minmax(0, 1fr);
  gap: 2px 10px;
  padding: 10px 8px;
  border-radius: 8px;
  outline-offset: -2px;
  text-align: left;
  cursor: pointer;
}

.thread-row .pin-head {
  grid-row: span 3;
}

.thread-row:is(:active, [aria-current="true"]) {
  background: var(--hovered);
}

.thread-excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  overflow-wrap: anywhere;
}

@media (hover: hover) {
  .thread-row:hover {
    background: var(--hovered);
  }
}

@media (min-width: 720px) and (min-height: 480px) {
  .thread-panel {
    position: static;
    display: flex;
    width: 320px;
    margin: 0 12px 12px 0;
    padding: 0;
    border: 1px solid var(--divider);
    border-radius: 12px;
    font-size: 14px;
  }

  .thread-panel > p {
    display: block;
  }
}
