import { afterAll } from "vitest";
import "./global-web-socket";
import { processImageOnce } from "./process-image-once";
import { startTestServer } from "./test-server";

/** Starts a server for one vitest file: `const server = await useTestServer()`. */
export async function useTestServer(overrides?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer({ processImage: processImageOnce, ...overrides });
  afterAll(() => server.close());
  return server;
}
