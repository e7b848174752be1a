export function isFocusVisible(): boolean {
  return document.querySelector(":focus-visible") !== null;
}
