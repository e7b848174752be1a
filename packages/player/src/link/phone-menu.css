.menu-tab.on-left {
  right: auto;
  left: env(safe-area-inset-left);
  scale: -1 1;
}

.link-sheet {
  width: 100%;
  max-width: 560px;
  max-height: none;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #25262c;
  color: inherit;
  font-size: 16px;
}

.link-sheet::backdrop {
  background: #0009;
}

.link-sheet > div {
  display: flex;
  flex-direction: column;
  max-height: 88dvh;
  padding-bottom: max(8px, env(safe-area-inset-bottom));
  outline: none;
}

.link-sheet header {
  display: flex;
  align-items: center;
  padding: 8px 6px 0 16px;
}

.link-sheet header h2 {
  flex: 1;
  font-size: 18px;
}

.link-sheet .screen-list {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  width: auto;
  border: 0;
  background: none;
}

@media (min-width: 560px) and (max-height: 479px) {
  .link-sheet .screen-list {
    grid-template-columns: repeat(5, minmax(0, 1fr));
  }
}

.menu-items {
  display: grid;
  padding: 4px;
  overflow-y: auto;
}

.menu-items .button {
  justify-content: start;
  gap: 12px;
  min-height: 48px;
  text-align: start;
}
