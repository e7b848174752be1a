import { join } from "node:path";
import { renderRouter } from "expo-router/testing-library";
import { deviceServices } from "@/platform/device-services";
import { AppRoot } from "@/shell/app-root";
import type { InMemoryServer } from "../../in-memory/in-memory-server";
import { createInMemoryDownloader } from "../../in-memory/media-routes";
import { sqliteReady } from "../doubles/expo-sqlite";

const ROUTES_DIRECTORY = join(__dirname, "../../../packages/app/src/app");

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
  const overrides = { _layout: () => <AppRoot services={testServices} /> };
  return renderRouter({ appDir: ROUTES_DIRECTORY, overrides }, { initialUrl: url, wrapper });
}
