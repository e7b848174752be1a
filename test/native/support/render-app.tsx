import { readdirSync } from "node:fs";
import { join } from "node:path";
import { renderRouter } from "expo-router/testing-library";
import { deviceServices } from "@/platform/device-services";
import { AppRoot } from "@/shell/app-root";
import type { InMemoryServer } from "../../in-memory/in-memory-server";
import { createInMemoryDownloader } from "../../in-memory/media-routes";
import { sqliteReady } from "../doubles/expo-sqlite";

const ROUTES_DIRECTORY = join(__dirname, "../../../packages/app/src/app");

/** Each route loads on first use. The library's `overrides` option would take +native-intent for a page. */
function createRoutes(RootLayout) {
  const routes = { _layout: RootLayout };
  for (const fileName of readdirSync(ROUTES_DIRECTORY, { recursive: true })) {
    const [, routeName] = /^(.+)\.tsx?$/.exec(fileName) ?? [];
    if (!routeName || routeName in routes) continue;
    const get = () => require(join(ROUTES_DIRECTORY, fileName));
    Object.defineProperty(routes, routeName, { enumerable: true, get });
  }
  return routes;
}

/**
 * Renders the whole phone app at `url`, signed in as `member` if one is given. Timers are fake
 * afterwards; `findBy…` and `waitFor` advance them.
 */
export async function renderApp(
  server: InMemoryServer,
  { url = "/", member = null, services = {}, wrapper = undefined } = {},
) {
  await sqliteReady;
  const testServices = {
    ...deviceServices,
    defaultServerUrl: server.url,
    createBackend: server.createBackend,
    createSocket: server.createSocket,
    createDownloader: () => createInMemoryDownloader(server),
    ...services,
  };
  const credentials = member && { token: member.token, user: member.user };
  testServices.secureStore.setItem(
    "taptrail.auth",
    JSON.stringify({ serverUrl: testServices.defaultServerUrl, credentials }),
  );
  const routes = createRoutes(() => <AppRoot services={testServices} />);
  return renderRouter(routes, { initialUrl: url, wrapper });
}
