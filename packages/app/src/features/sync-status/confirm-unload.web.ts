/** Makes the browser ask before the tab closes or reloads, until the returned function is called. */
export function confirmUnload(): () => void {
  const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}
