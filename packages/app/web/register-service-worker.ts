/** Precaching downloads every route, so it waits until the first page has its own files. */
const REGISTRATION_DELAY_MS = 2000;

// Browsers offer service workers only on https and localhost.
if ("serviceWorker" in navigator) {
  window.addEventListener("load", () => {
    setTimeout(() => navigator.serviceWorker.register("/service-worker.js"), REGISTRATION_DELAY_MS);
  });
}
