.step {
  max-width: 400px;
}

.step h1 {
  outline: none;
}

.step ul {
  display: grid;
  gap: 6px;
  margin-top: 12px;
  padding-left: 20px;
  color: var(--muted);
  font-size: 14px;
  text-align: start;
}

.task-card {
  margin-top: 16px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  text-align: start;
  white-space: pre-wrap;
}

.task-card h2 {
  margin-bottom: 4px;
  color: var(--muted);
  font-size: 14px;
}

.step-actions {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

.step-actions a {
  text-decoration: none;
}

.app-link {
  color: var(--muted);
  font-size: 14px;
}

@media (pointer: fine) {
  .app-link {
    display: none;
  }
}

.icon-well.check {
  color: var(--success);
}

.icon-well.spinner svg {
  animation: step-spinner 1s linear infinite;
}

/* A phone on its side keeps every choice in view. */
@media (min-width: 560px) and (max-height: 479px) {
  .message-page {
    gap: 16px;
    padding-block: 16px;
  }

  .step {
    max-width: 560px;
  }

  .step:has(ul) .icon-well {
    display: none;
  }

  .step-actions {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }
}

@keyframes step-spinner {
  to {
    rotate: 1turn;
  }
}
