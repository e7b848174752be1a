import { APP_PAGE_PATTERN } from "@taptrail/protocol/app-pages";
import { cacheNames, clientsClaim } from "workbox-core";
import {
  cleanupOutdatedCaches,
  matchPrecache,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { HASHED_URL_PATTERN } from "./hashed-urls";

/** The exported files, inserted by build.mts. Nothing else is ever cached. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];
declare const self: { registration: ServiceWorkerRegistration };

// A new release's worker stores its files in the same cache, and then waits until every tab has
// closed. Until then this worker serves both: the old files to open tabs, the new ones to new pages.

async function findNewestPage(): Promise<Response | undefined> {
  if (!self.registration.waiting) return matchPrecache("/index.html");
  const cache = await caches.open(cacheNames.precache);
  // Workbox keeps the revision in the query, and a cache lists its entries in insertion order.
  return (await cache.matchAll("/index.html", { ignoreSearch: true })).at(-1);
}

registerRoute(
  new NavigationRoute(async ({ request }) => (await findNewestPage()) ?? fetch(request), {
    allowlist: [APP_PAGE_PATTERN],
  }),
);
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  ({ url }) => HASHED_URL_PATTERN.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
cleanupOutdatedCaches();
clientsClaim();
