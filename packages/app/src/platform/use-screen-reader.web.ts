/** A browser does not report it, and its screen readers reach transparent controls. */
export function useIsScreenReaderEnabled(): boolean {
  return false;
}
