import { createServer } from "node:http";
import { GatewayError, UnreadableReplyError } from "@taptrail/client/transport/backend";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { ApiError } from "@taptrail/protocol/errors";
import { PROTOCOL_HEADER } from "@taptrail/protocol/protocol-number";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { expect, onTestFinished, test } from "vitest";
import { listenOnLoopback } from "../../dev/listen";

async function callServerThatReplies(status, headers = {}) {
  const server = createServer((_request, response) =>
    response.writeHead(status, { ...headers, Connection: "close" }).end("<h1>Error</h1>"),
  );
  onTestFinished(() => void server.close());
  const backend = createHttpBackend({
    serverUrl: `http://127.0.0.1:${await listenOnLoopback(server)}`,
  });
  return backend.call(listOrgsRoute, {});
}

test.each([
  [500, {}, ApiError],
  [502, {}, GatewayError],
  [200, { [PROTOCOL_HEADER]: "99" }, UnreadableReplyError],
])("an unparseable %i with the headers %j", async (status, headers, expectedClass) => {
  await expect(callServerThatReplies(status, headers)).rejects.toThrow(expectedClass);
});

test("a proxy's 413 is a retryable error that names the size limit", async () => {
  await expect(callServerThatReplies(413)).rejects.toMatchObject({
    body: { code: "unavailable", message: expect.stringContaining("too large") },
  });
});
