import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { TLSSocket } from "node:tls";
import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { listenOnLoopback, LOOPBACK_HOST } from "../../../dev/listen";
import { generateCertificate } from "../../support/certificate";
import { ADMIN_DATABASE_URL } from "../../support/throwaway-database";

const certificate = generateCertificate();
const { hostname, port } = new URL(ADMIN_DATABASE_URL);

/** Accepts PostgreSQL's SSLRequest, and passes the decrypted stream to the test database. */
const tlsProxy = createServer((socket) => {
  socket.once("data", () => {
    socket.write("S");
    const secureSocket = new TLSSocket(socket, { isServer: true, ...certificate });
    pipeline(secureSocket, connect(Number(port || 5432), hostname), secureSocket, () => {});
  });
});
const proxyHost = `${LOOPBACK_HOST}:${await listenOnLoopback(tlsProxy)}`;
afterAll(() => void tlsProxy.close());

function runQuery(sslMode: string) {
  const url = Object.assign(new URL(ADMIN_DATABASE_URL), {
    host: proxyHost,
    search: `sslmode=${sslMode}`,
  });
  const pool = connectDatabase(url.href, createLogger("silent")).$client;
  onTestFinished(() => pool.end());
  return pool.query("select 1 as value");
}

test("sslmode=require connects to a host with a private CA", async () => {
  expect((await runQuery("require")).rows).toEqual([{ value: 1 }]);
});

test("sslmode=verify-full refuses that host", async () => {
  await expect(runQuery("verify-full")).rejects.toThrow(/self.signed/);
});
