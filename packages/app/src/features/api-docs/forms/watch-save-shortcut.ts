/** React Native reports no modifier keys. */
export function watchSaveShortcut(_onSave: () => void): () => void {
  return () => {};
}
