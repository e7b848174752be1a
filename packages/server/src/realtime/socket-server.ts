import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { ApiError } from "@taptrail/protocol/errors";
import { parseJson } from "@taptrail/protocol/parse-json";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  socketAuthSchema,
  type SocketEvent,
} from "@taptrail/protocol/socket-events";
import { WebSocketServer, type RawData, type WebSocket } from "ws";
import { authenticateToken } from "../auth/tokens";
import type { ServerContext } from "../context";
import { createEventRelay } from "./event-relay";
import type { BusSubscriber } from "./event-bus";
import { readSubscriptions } from "./subscriptions";

const AUTH_TIMEOUT_MS = 10_000;
const MAX_INCOMING_BYTES = 4096;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_INTERNAL_ERROR = 1011;

interface Connection {
  socket: WebSocket;
  userId: string;
  tokenId: string;
  orgIds: ReadonlySet<string>;
}

export interface SocketServer extends BusSubscriber {
  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void;
  close(): void;
}

function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function createSocketServer(context: ServerContext): SocketServer {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_INCOMING_BYTES });
  const connections = new Set<Connection>();
  const relayEvent = createEventRelay(context, (orgId, text) => {
    for (const { socket, orgIds } of connections) if (orgIds.has(orgId)) sendText(socket, text);
  });

  /** Also rechecks access, which repairs a lost `access.changed` message. */
  async function sendHeartbeats(recipients: Connection[]): Promise<void> {
    if (recipients.length === 0) return;
    const subscriptions = await readSubscriptions(
      context.database,
      recipients.map(({ tokenId }) => tokenId),
    );
    for (const connection of recipients) {
      const versions = subscriptions.get(connection.tokenId);
      connection.orgIds = new Set(Object.keys(versions ?? {}));
      if (versions)
        sendText(
          connection.socket,
          JSON.stringify({
            type: "heartbeat",
            protocol: PROTOCOL_NUMBER,
            versions,
          } satisfies SocketEvent),
        );
      else connection.socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
  }

  function broadcastHeartbeat(): void {
    sendHeartbeats([...connections]).catch((error: unknown) =>
      context.logger.warn({ err: error }, "heartbeat failed"),
    );
  }

  async function authenticateSocket(socket: WebSocket, message: RawData): Promise<void> {
    const token = parseJson(socketAuthSchema, String(message))?.token ?? String(message);
    const { user, tokenId } = await authenticateToken(context, token);
    if (socket.readyState !== socket.OPEN) return;
    const connection: Connection = { socket, userId: user.id, tokenId, orgIds: new Set() };
    connections.add(connection);
    socket.on("close", () => connections.delete(connection));
    await sendHeartbeats([connection]);
  }

  function acceptSocket(socket: WebSocket): void {
    // Not `unauthorized`, which would wipe a device whose valid token was only slow to arrive.
    const authTimer = setTimeout(() => socket.close(CLOSE_POLICY_VIOLATION), AUTH_TIMEOUT_MS);
    socket.on("error", () => socket.terminate()).on("close", () => clearTimeout(authTimer));
    socket.once("message", (message) => {
      clearTimeout(authTimer);
      authenticateSocket(socket, message).catch((error: unknown) => {
        socket.close(
          error instanceof ApiError ? SOCKET_CLOSE_CODES.unauthorized : CLOSE_INTERNAL_ERROR,
        );
      });
    });
  }

  const heartbeatTimer = setInterval(broadcastHeartbeat, HEARTBEAT_INTERVAL_MS).unref();

  return {
    handleUpgrade: (request, stream, head) =>
      server.handleUpgrade(request, stream, head, acceptSocket),
    onReconnect: broadcastHeartbeat,
    onMessage(message) {
      if (message.type !== "access.changed") return relayEvent(message);
      for (const { socket, userId } of connections) {
        if (userId === message.userId) socket.close(SOCKET_CLOSE_CODES.accessChanged);
      }
    },
    close() {
      clearInterval(heartbeatTimer);
      server.close();
      for (const socket of server.clients) socket.close(CLOSE_GOING_AWAY);
    },
  };
}
