import { afterAll } from "vitest";
import "./global-web-socket";
import { startTestServer } from "./test-server";

/** Starts a server for one vitest file: `const server = await useTestServer()`. */
export async function useTestServer(...args: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...args);
  afterAll(() => server.close());
  return server;
}
