.screen-list {
  display: none;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  grid-auto-rows: max-content;
  gap: 12px;
  width: 264px;
  padding: 16px;
  overflow-y: auto;
  scroll-padding: 16px;
  border: solid var(--divider);
  border-width: 1px 0 0 1px;
  border-top-left-radius: 12px;
  background: #1e1e23;
  font-size: 12px;
}

.screen-list h2 {
  grid-column: 1 / -1;
  color: var(--muted);
  font-size: inherit;
}

.screen-list button {
  border-radius: 8px;
  outline-offset: 4px;
  text-align: left;
  cursor: pointer;
}

.thumbnail {
  display: block;
  aspect-ratio: var(--ratio);
  margin-bottom: 6px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--field);
}

.thumbnail img {
  width: 100%;
}

.screen-list button:hover .thumbnail {
  opacity: 0.88;
}

.screen-list [aria-current="true"] {
  color: var(--accent);
}

.screen-list [aria-current="true"] .thumbnail {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

@media (min-width: 720px) and (min-height: 480px) {
  .screen-list {
    display: grid;
  }
}
