import { once } from "node:events";
import { createServer } from "node:http";
import { connect } from "node:net";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { listenOnLoopback } from "../../../../dev/listen";
import { createStallTimeout } from "./stall-timeout";

const MORE_THAN_SOCKET_BUFFERS = Buffer.alloc(32 * 1024 * 1024);

/** Sends `requestText` from a client that never reads, and returns the server's open response. */
async function openResponse(requestText: string) {
  const app = express().use(createStallTimeout(20), () => {});
  const server = createServer(app);
  const socket = connect(await listenOnLoopback(server), "127.0.0.1").on("error", () => {});
  onTestFinished(() => {
    socket.destroy();
    server.close();
  });
  socket.write(requestText);
  const [, response] = await once(server, "request");
  return response;
}

test("a reply that the client does not read is closed", async () => {
  const response = await openResponse("GET / HTTP/1.1\r\nHost: test\r\n\r\n");

  response.end(MORE_THAN_SOCKET_BUFFERS);

  await expect.poll(() => response.req.socket.destroyed).toBe(true);
});

test("a request whose body stops is closed", async () => {
  const response = await openResponse(
    "POST / HTTP/1.1\r\nHost: test\r\nContent-Length: 9\r\n\r\nab",
  );

  response.req.resume();

  await expect.poll(() => response.req.socket.destroyed).toBe(true);
});

test.each([
  ["its reply", "GET / HTTP/1.1\r\nHost: test\r\n\r\n"],
  ["its body to be read", "POST / HTTP/1.1\r\nHost: test\r\nContent-Length: 9\r\n\r\nab"],
])("a request that waits for %s stays open", async (_title, requestText) => {
  const response = await openResponse(requestText);

  await once(response, "timeout");
  await once(response, "timeout");

  expect(response.req.socket.destroyed).toBe(false);
});
