.task-page {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  font-size: 14px;
}

.task-panel {
  max-height: 40vh;
  overflow-y: auto;
  padding: max(6px, env(safe-area-inset-top)) 16px 6px;
  border-bottom: 1px solid var(--divider);
}

.task-panel .brand,
.task-panel :disabled .icon,
.wide-label {
  display: none;
}

.task-panel h1 {
  color: var(--muted);
  font-size: 12px;
}

.goal-reached {
  background: color-mix(in srgb, var(--success) 12%, var(--page));
}

.goal-reached h1 {
  color: var(--success);
}

.task-panel button {
  display: flex;
  gap: 8px;
  width: 100%;
  text-align: start;
}

.task-panel button span {
  display: -webkit-box;
  flex: 1;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--task-lines, 2);
}

.expanded button {
  --task-lines: none;
  white-space: pre-wrap;
}

.expanded .icon {
  rotate: 0.5turn;
}

.task-controls {
  display: flex;
  gap: 6px;
  padding: 6px 12px max(6px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--divider);
}

.task-controls .button {
  min-width: var(--control-height);
  padding: 0 10px;
  white-space: nowrap;
}

.task-controls .button:not([aria-label]) {
  flex: 1;
}

.voice::before {
  content: "";
  width: 10px;
  height: 10px;
  border-radius: 2px;
  background: var(--danger);
}

.voice.paused::before,
.voice.paused .level-meter i {
  background: var(--muted);
}

.level-meter {
  display: flex;
  align-items: center;
  gap: 2px;
}

.level-meter i {
  width: 3px;
  height: calc(3px + var(--level) * var(--reach, 10px));
  border-radius: 2px;
  background: var(--danger);
  transition: height 100ms linear;
}

.level-meter i:nth-child(even) {
  --reach: 16px;
}

.level-meter i:nth-child(3) {
  --reach: 22px;
}

@media (min-width: 720px), (min-width: 560px) and (max-height: 479px) {
  .task-page {
    grid-template: minmax(0, 1fr) auto / clamp(264px, 25vw, 336px) minmax(0, 1fr);
    padding-left: env(safe-area-inset-left);
  }

  .task-page .device-area {
    grid-area: 1 / 2 / 3;
  }

  .task-panel {
    --task-lines: none;
    max-height: none;
    padding: 24px;
    border: 0;
  }

  @media (min-height: 480px) {
    .task-panel .brand {
      display: flex;
      margin-bottom: 32px;
    }
  }

  .task-panel h1 {
    margin-bottom: 4px;
    font-size: 14px;
  }

  .task-panel button {
    font-size: 18px;
    white-space: pre-wrap;
  }

  .task-controls {
    flex-wrap: wrap;
    gap: 8px;
    padding: 16px 24px 24px;
  }

  .task-controls .button {
    flex: 1;
  }

  .task-controls .voice,
  .task-controls .button:last-child {
    min-width: 100%;
  }

  .wide-label {
    display: inline;
  }
}
