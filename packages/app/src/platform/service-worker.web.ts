/** `web/rewrite-page.ts` names the worker in the page. */
const WORKER_URL = document.querySelector<HTMLMetaElement>("meta[name=service-worker]")?.content;

/** Browsers offer service workers only on https and localhost. */
const HAS_SERVICE_WORKER = WORKER_URL !== undefined && "serviceWorker" in navigator;

/** The worker downloads every file of the app, and serves later starts from that copy. */
export async function registerServiceWorker(): Promise<void> {
  if (HAS_SERVICE_WORKER) await navigator.serviceWorker.register(WORKER_URL);
}

/** Resolves when the server's release has been stored, or when storing it has failed. */
export async function downloadCurrentRelease(): Promise<void> {
  if (!HAS_SERVICE_WORKER) return;
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update();
  const worker = registration?.installing;
  if (worker) await new Promise((resolve) => worker.addEventListener("statechange", resolve));
}
