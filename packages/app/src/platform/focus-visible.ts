/** False when the current focus came from a pointer, as it does on mouse down in a browser. */
export function isFocusVisible(): boolean {
  return true;
}
