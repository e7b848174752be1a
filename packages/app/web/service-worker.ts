import { APP_PAGE_PATTERN } from "@taptrail/protocol/app-pages";
import { clientsClaim, type WorkboxPlugin } from "workbox-core";
import {
  cleanupOutdatedCaches,
  precacheAndRoute,
  PrecacheFallbackPlugin,
  type PrecacheEntry,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

/** The exported files, inserted by build.mts. Nothing else is ever cached. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

const NAVIGATION_TIMEOUT_SECONDS = 3;

/** A proxy answers 502 or 503 while the server is down. */
const rejectServerErrors: WorkboxPlugin = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`Navigation failed with status ${response.status}`);
    return response;
  },
};

// Network first, so that a reload gets a new release at once.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
      plugins: [rejectServerErrors, new PrecacheFallbackPlugin({ fallbackURL: "/index.html" })],
    }),
    { allowlist: [APP_PAGE_PATTERN] },
  ),
);
precacheAndRoute(PRECACHE_ENTRIES);
cleanupOutdatedCaches();

void self.skipWaiting();
clientsClaim();
