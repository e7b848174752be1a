import { createServer } from "node:http";
import { GatewayError, UnreadableReplyError } from "@taptrail/client/transport/backend";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { ApiError } from "@taptrail/protocol/errors";
import { PROTOCOL_HEADER } from "@taptrail/protocol/protocol-number";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { expect, onTestFinished, test } from "vitest";
import { listenOnLoopback } from "../../dev/listen";

test.each([
  [500, {}, ApiError],
  [502, {}, GatewayError],
  [200, { [PROTOCOL_HEADER]: "99" }, UnreadableReplyError],
])("an unparseable %i with the headers %j", async (status, headers, expectedClass) => {
  const server = createServer((_request, response) =>
    response.writeHead(status, { ...headers, Connection: "close" }).end("<h1>Error</h1>"),
  );
  onTestFinished(() => void server.close());
  const backend = createHttpBackend({
    serverUrl: `http://127.0.0.1:${await listenOnLoopback(server)}`,
  });
  await expect(backend.call(listOrgsRoute, {})).rejects.toThrow(expectedClass);
});
