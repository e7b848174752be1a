import { afterAll } from "vitest";
import { WebSocket } from "ws";
import { startTestServer } from "./test-server";

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

/** Starts a server for one vitest file: `const server = await useTestServer()`. */
export async function useTestServer(...args: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...args);
  afterAll(() => server.close());
  return server;
}
