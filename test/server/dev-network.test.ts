import { createServer } from "node:http";
import express from "express";
import { describe, expect, onTestFinished, test } from "vitest";
import { createDevRoutes } from "../../dev/dev-routes";
import { listenOnLoopback, LOOPBACK_HOST } from "../../dev/listen";
import { listenOnNetwork, resolveNetworkHost } from "../../dev/local-network";

/** Stands in for an address on the network. Linux routes all of 127.0.0.0/8 to loopback. */
const NETWORK_HOST = "127.0.0.2";

const INTERFACES = {
  lo: [{ family: "IPv4", internal: true, address: "127.0.0.1" }],
  en0: [
    { family: "IPv6", internal: false, address: "fe80::1" },
    { family: "IPv4", internal: false, address: "192.0.2.7" },
  ],
};

test.each([
  [[], null],
  [["--lan"], "192.0.2.7"],
  [["--host", "192.0.2.9"], "192.0.2.9"],
])("the arguments %j give the network address %s", (args, expectedHost) => {
  expect(resolveNetworkHost(args, INTERFACES)).toBe(expectedHost);
});

describe.runIf(process.platform === "linux")("served on the network", () => {
  async function fetchStatus(host: string, path: string, method = "GET") {
    const app = express()
      .use(createDevRoutes("", [{ to: "a@taptrail.test", subject: "", text: "", html: "" }]))
      .get("/", (_request, response) => response.send("The app"));
    const httpServer = createServer(app);
    const port = await listenOnLoopback(httpServer);
    const listener = await listenOnNetwork(httpServer, NETWORK_HOST, port);
    onTestFinished(() => {
      listener.close();
      httpServer.close().closeAllConnections();
    });
    return (await fetch(`http://${host}:${port}${path}`, { method })).status;
  }

  test("the app answers at the network address", async () => {
    expect(await fetchStatus(NETWORK_HOST, "/")).toBe(200);
  });

  test("/dev answers on loopback", async () => {
    expect(await fetchStatus(LOOPBACK_HOST, "/dev")).toBe(200);
  });

  test.each([
    ["GET", "/dev"],
    ["GET", "/DEV/mail/0"],
    ["POST", "/dev/sign-in/a@taptrail.test"],
  ])("%s %s is not found at the network address", async (method, path) => {
    expect(await fetchStatus(NETWORK_HOST, path, method)).toBe(404);
  });
});
