.prompt-page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 528px;
  min-height: min(100%, 932px);
  margin: auto;
  padding: max(32px, env(safe-area-inset-top)) 24px max(32px, env(safe-area-inset-bottom));
  overflow-wrap: anywhere;
}

.prompt-page .voice {
  align-self: end;
  margin-right: -12px;
  border: 0;
  color: var(--muted);
  font-size: 14px;
}

.prompt-page p:empty {
  position: absolute;
}

.progress,
.scale,
.scale-labels {
  display: flex;
  gap: 4px;
}

.progress i {
  flex: 1;
  height: 8px;
  border-radius: 4px;
  background: var(--divider);
}

.prompt {
  display: grid;
  gap: 12px;
  margin-block: auto;
  padding-block: 12px;
}

.prompt h1 {
  outline: none;
  font-size: 26px;
  font-weight: 400;
  line-height: 1.25;
  white-space: pre-wrap;
}

.prompt label,
.prompt textarea {
  border: 1px solid var(--outline);
  border-radius: 6px;
}

.prompt label {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}

.prompt label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.scale label {
  flex: 1;
  justify-content: center;
}

.scale input {
  position: absolute;
  inset: 0 -2px;
  width: auto;
  height: 100%;
  appearance: none;
  opacity: 0;
  cursor: pointer;
}

.progress .reached,
.scale label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.scale-labels {
  justify-content: space-between;
  gap: 24px;
  font-size: 14px;
}

.scale-labels :last-child {
  text-align: end;
}

.choices {
  display: grid;
  gap: 8px;
}

.choices label {
  padding: 10px 14px;
}

.choices label:has(:checked) {
  border-color: var(--accent);
  background: var(--hovered);
}

.choices input {
  flex: none;
  width: 20px;
  height: 20px;
  outline: none;
  accent-color: var(--accent);
  color-scheme: light dark;
}

.prompt textarea {
  min-height: 112px;
  margin-top: 8px;
  padding: 10px 12px;
  border-color: var(--field-outline);
  background: none;
  color: inherit;
  font: inherit;
  resize: vertical;
}

.prompt ::placeholder {
  color: var(--muted);
}

@media (min-width: 560px) and (max-height: 479px) {
  .prompt-page {
    gap: 4px;
    padding-block: 16px max(12px, env(safe-area-inset-bottom));
  }

  .prompt {
    gap: 8px;
    padding-block: 0;
  }

  .prompt textarea {
    height: 68px;
    min-height: 0;
  }

  .choices {
    grid-template-columns: 1fr 1fr;
  }
}

@media (min-width: 720px) and (min-height: 480px) {
  .control-hint {
    display: none;
  }

  .prompt {
    margin-bottom: 0;
  }

  .prompt-page .step-actions {
    margin-block: 0 auto;
  }
}
