/** Calls `onSave` on Ctrl+Enter or Cmd+Enter, until the returned function is called. */
export function watchSaveShortcut(onSave: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== "Enter" || !(event.ctrlKey || event.metaKey) || event.isComposing) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onSave();
  }
  // TextInput stops propagation, so the event is captured.
  window.addEventListener("keydown", handleKeyDown, { capture: true });
  return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
}
