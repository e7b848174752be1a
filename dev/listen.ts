import { once } from "node:events";
import { createServer, type Server } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Listens on loopback and returns the port. Port 0 picks a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  const address = server.address();
  if (address === null || typeof address === "string")
    throw new Error(`Expected a TCP address, got ${address}`);
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), "close");
  return port;
}
