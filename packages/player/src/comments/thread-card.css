.comment-card {
  position: fixed;
  z-index: 2;
  right: 0;
  left: 0;
  display: flex;
  flex-direction: column;
  max-width: 560px;
  max-height: min(var(--visible-height), max(var(--visible-height) * 0.66, 280px));
  margin-inline: auto;
  padding-bottom: env(safe-area-inset-bottom);
  overflow-y: auto;
  border-radius: 16px 16px 0 0;
  outline: none;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--outline),
    0 8px 28px #0008;
  font-size: 16px;
}

.comment-card > header {
  padding-bottom: 0;
  color: var(--muted);
}

.comment-list {
  display: grid;
  gap: 12px;
  padding: 6px 16px;
  overflow: hidden auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
  overflow-wrap: anywhere;
}

.comment-byline {
  display: flex;
  align-items: center;
  margin-right: -10px;
}

.comment-byline p {
  flex: 1;
}

.comment-byline .button {
  margin-block: calc(12px - var(--control-height) / 2);
  color: var(--muted);
  font-size: 14px;
}

.comment-text {
  margin-top: 2px;
  white-space: pre-wrap;
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 6px 16px 16px;
}

.composer :is(textarea, input) {
  display: block;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 10px;
  border: 1px solid var(--field-outline);
  border-radius: 6px;
  outline-offset: -1px;
  background: none;
  color: #ededee;
  font: inherit;
  /* Mobile Safari zooms the page when a focused field is smaller than 16. */
  font-size: 16px;
}

.composer textarea {
  max-height: 7lh;
  padding-block: 10px;
  field-sizing: content;
  resize: none;
  overflow-wrap: anywhere;
}

.composer ::placeholder {
  color: var(--muted);
}

.composer label {
  display: grid;
  flex: 1;
  gap: 4px;
  font-size: 12px;
}

.author-name {
  min-height: var(--control-height);
  margin-right: auto;
  cursor: pointer;
}

.author-name:is(:hover, :active) {
  text-decoration: underline;
}

.comment-actions {
  display: flex;
  align-items: end;
  justify-content: end;
  gap: 8px;
}

.comment-actions .button {
  flex: none;
  min-width: 72px;
}

.comment-actions .button.destructive {
  background-color: #c44a4a;
  color: #fff;
}

.comment-error {
  color: var(--danger);
  font-size: 14px;
}

.comment-error:empty {
  display: none;
}

@media (min-width: 720px) {
  .comment-card {
    right: auto;
    width: 320px;
    max-height: min(var(--visible-height) - 24px, 560px);
    padding-bottom: 0;
    border-radius: 12px;
    font-size: 14px;
  }
}

@media (pointer: fine) {
  .composer :is(textarea, input) {
    font-size: 14px;
  }
}
