.password-form,
.password-form label {
  display: grid;
  gap: 6px;
  text-align: left;
}

.password-form label {
  margin-top: 16px;
  color: var(--muted);
  font-size: 14px;
}

.password-form input {
  width: 100%;
  height: var(--control-height);
  padding: 0 10px;
  border: 1px solid var(--field-outline);
  border-radius: 6px;
  outline-offset: -1px;
  background: var(--page);
  color: var(--text);
  /* Mobile Safari zooms the page when a focused field is smaller than this. */
  font-size: 16px;
}

.password-form input:enabled[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.password-form input:disabled {
  opacity: 0.45;
}

#password-error {
  min-height: 20px;
  color: var(--danger);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

@media (max-height: 479px) {
  .icon-well {
    display: none;
  }
}
