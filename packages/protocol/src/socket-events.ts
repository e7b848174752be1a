import { rowsSchema, scopeSchema, type Change } from "./changes";
import { idSchema, versionSchema } from "./fields";
import { protocolNumberSchema } from "./routes/health";
import * as z from "./zod";

export const SOCKET_PATH = "/ws";

export const HEARTBEAT_INTERVAL_MS = 15_000;

export const SOCKET_CLOSE_CODES = {
  /** The user's memberships or tokens changed. The client reconnects and refetches. */
  accessChanged: 4000,
  unauthorized: 4401,
} as const;

/** The first and only message that a client sends. The bare token is accepted too. */
export const socketAuthSchema = z.object({ token: z.string() });

const documentEventSchema = z.object({
  type: z.enum(["screen.updated", "project.updated", "folder.updated"]),
  orgId: idSchema,
  scope: scopeSchema,
  version: versionSchema,
  /** Null when the change is too large to broadcast. */
  rows: rowsSchema.nullable(),
});

export const socketEventSchema = z.discriminatedUnion("type", [
  documentEventSchema,
  z.object({ type: z.literal("activity"), orgId: idSchema }),
  /** Data outside the documents changed. Clients refetch the queries that start with `queryKey`. */
  z.object({ type: z.literal("invalidated"), orgId: idSchema, queryKey: z.array(z.string()) }),
  /** Sent after authentication and periodically: document versions by org id, then by scope id. */
  z.object({
    type: z.literal("heartbeat"),
    protocol: protocolNumberSchema,
    versions: z.record(idSchema, z.record(idSchema, versionSchema)),
  }),
]);

export type SocketEvent = z.infer<typeof socketEventSchema>;
export type DocumentEvent = z.infer<typeof documentEventSchema>;

function getEventType({ scope, rows }: Change): DocumentEvent["type"] {
  if (scope.kind === "org") return "folder.updated";
  return rows.screen || rows.hotspot ? "screen.updated" : "project.updated";
}

export function createDocumentEvent(orgId: string, change: Change): DocumentEvent {
  return { type: getEventType(change), orgId, ...change };
}
