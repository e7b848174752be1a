import { randomUUID } from "node:crypto";
import { idSchema } from "@taptrail/protocol/fields";
import { parseJson } from "@taptrail/protocol/parse-json";
import { socketEventSchema } from "@taptrail/protocol/socket-events";
import pg from "pg";
import type { Logger } from "pino";
import { z } from "zod";
import type { Database } from "../database/connection";

const CHANNEL = "taptrail_events";
const RECONNECT_DELAY_MS = 500;

const busMessageSchema = z.union([
  socketEventSchema,
  z.object({ type: z.literal("access.changed"), userId: idSchema }),
  /** For a link's open pages. Their access is checked again, and they refetch `topic` if it is set. */
  z.object({ type: z.literal("link.changed"), linkId: idSchema, topic: z.string().optional() }),
]);

const notificationSchema = z.object({ processId: z.string(), messages: z.array(busMessageSchema) });

/** A socket event for an org's members, or notice that a user's access or a share link changed. */
export type BusMessage = z.infer<typeof busMessageSchema>;

export interface BusSubscriber {
  onMessage(message: BusMessage): void;
  /** Messages from other processes may have been lost. */
  onReconnect(): void;
}

export interface EventBus {
  /** Call after the commit: NOTIFY inside a transaction serializes all commits. */
  publish(...messages: BusMessage[]): void;
  start(subscriber: BusSubscriber): Promise<void>;
  stop(): Promise<void>;
}

/** NOTIFY payloads are limited to 8000 bytes, so other processes read rows from the change log. */
function omitRows(message: BusMessage): BusMessage {
  return "rows" in message ? { ...message, rows: null } : message;
}

export function createEventBus(database: Database, logger: Logger): EventBus {
  const processId = randomUUID();
  let subscriber: BusSubscriber | null = null;
  let listener: pg.Client | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logError(error: unknown): void {
    logger.warn({ err: error }, "event bus error");
  }

  function handleNotification({ payload = "" }: pg.Notification): void {
    const notification = parseJson(notificationSchema, payload);
    if (!notification || notification.processId === processId) return;
    for (const message of notification.messages) subscriber?.onMessage(message);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!subscriber) return;
    reconnectTimer = setTimeout(() => {
      connectListener().then(() => subscriber?.onReconnect(), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  async function connectListener(): Promise<void> {
    const client = new pg.Client({ ...database.$client.options, keepAlive: true });
    listener = client;
    client
      .on("error", logError)
      .on("notification", handleNotification)
      .on("end", scheduleReconnect);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  return {
    publish(...messages) {
      for (const message of messages) subscriber?.onMessage(message);
      const payload = JSON.stringify({ processId, messages: messages.map(omitRows) });
      database.$client.query("select pg_notify($1, $2)", [CHANNEL, payload]).catch(logError);
    },
    start(newSubscriber) {
      subscriber = newSubscriber;
      return connectListener();
    },
    async stop() {
      subscriber = null;
      clearTimeout(reconnectTimer);
      await listener?.end();
    },
  };
}
