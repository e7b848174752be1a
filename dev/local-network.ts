import { once } from "node:events";
import type { IncomingMessage, Server as HttpServer } from "node:http";
import { createServer, type Server } from "node:net";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { LOOPBACK_HOST } from "./listen";

/** The address that `--lan` or `--host` in `args` asks for, or null to serve on loopback alone. */
export function resolveNetworkHost(
  args: string[],
  interfaces: ReturnType<typeof networkInterfaces> = networkInterfaces(),
): string | null {
  const { values } = parseArgs({
    args,
    options: { lan: { type: "boolean" }, host: { type: "string" } },
  });
  if (values.host) return values.host;
  if (!values.lan) return null;
  const networkInterface = Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!networkInterface) throw new Error("--lan found no network interface with an IPv4 address");
  return networkInterface.address;
}

/** Also accepts `httpServer`'s connections at `host`. */
export async function listenOnNetwork(
  httpServer: HttpServer,
  host: string,
  port: number,
): Promise<Server> {
  const listener = createServer({ noDelay: true }, (socket) =>
    httpServer.emit("connection", socket),
  );
  await once(listener.listen(port, host), "listening");
  return listener;
}

/** Decided by the address that accepted the connection, which a client cannot forge. */
export function isLoopbackRequest({ socket }: IncomingMessage): boolean {
  return socket.localAddress === LOOPBACK_HOST;
}
