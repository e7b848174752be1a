/** In Chromium netinfo listens only to `navigator.connection`, which misses online and offline events. */
export function watchNetwork(
  _serverUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener("online", reportState, { signal: controller.signal });
  window.addEventListener("offline", reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}
