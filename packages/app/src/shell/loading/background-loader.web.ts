import { use, useEffect, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { loadAllChunks } from "@/platform/chunks.web";
import { registerServiceWorker } from "@/platform/service-worker.web";

/** Lets the page lay itself out and request its images. */
const START_DELAY_MS = 200;

/** Downloads the rest of the app after the page's own images, so that all of it works offline. */
export function BackgroundLoader(): ReactNode {
  const imageCache = use(AccountContext)?.imageCache;
  useEffect(() => {
    async function loadRemainingFiles(): Promise<void> {
      await imageCache?.waitForRequestedImages();
      await loadAllChunks();
      await registerServiceWorker();
    }
    // After a failure, the next page tries again.
    const timer = setTimeout(() => loadRemainingFiles().catch(() => {}), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [imageCache]);
  return null;
}
