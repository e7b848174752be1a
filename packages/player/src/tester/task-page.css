.task-page {
  position: fixed;
  inset: 0;
  display: flex;
  font-size: 14px;
}

.task-panel {
  display: flex;
  flex-direction: column;
}

.task-page > .task-panel {
  display: none;
  width: clamp(264px, 25vw, 336px);
  padding-left: env(safe-area-inset-left);
}

.task-text {
  flex: 1 1 auto;
  overflow-y: auto;
  padding: 24px 24px 8px;
  font-size: 18px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.task-text .brand {
  margin-bottom: min(32px, 4vh);
  font-size: 14px;
}

.task-text h1 {
  margin-bottom: 4px;
  color: var(--muted);
  font-size: 14px;
}

.task-text .goal-reached {
  color: var(--success);
}

.task-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px 24px max(24px, env(safe-area-inset-bottom));
}

.task-controls .button {
  flex: 1;
  white-space: nowrap;
}

.task-controls .voice,
.task-controls .button:last-child {
  min-width: 100%;
}

.task-sheet {
  width: 100%;
  max-width: 560px;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: var(--page);
  color: inherit;
  font-size: 16px;
}

.task-sheet::backdrop {
  background: #14141866;
}

.task-sheet .task-panel {
  max-height: 85dvh;
}

/* Dark in both themes, since it lies on a designer's image. */
.floating-control {
  position: absolute;
  z-index: 2000;
  top: clamp(env(safe-area-inset-top), var(--top), 100% - 50px - env(safe-area-inset-bottom));
  right: max(6px, env(safe-area-inset-right));
  display: flex;
  padding: 0 4px;
  border-radius: 22px;
  background: #26262bf0;
  box-shadow:
    0 0 0 1px #ffffff40,
    0 2px 8px #0000003d;
  color: #fff;
  white-space: nowrap;
  touch-action: none;
  user-select: none;
}

.floating-control[data-side="left"] {
  right: auto;
  left: max(6px, env(safe-area-inset-left));
}

.floating-control.goal-reached {
  background: #166534;
}

.floating-control .button:last-child {
  border-radius: 0 22px 22px 0;
  background: linear-gradient(#ffffff59 0 0) left / 1px 18px no-repeat;
}

.recording::before {
  content: "";
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border-radius: 4px;
  background: #f87171;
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

@media (min-width: 720px) and (min-height: 480px) {
  .task-page > .task-panel {
    display: flex;
  }

  .floating-control {
    display: none;
  }
}
