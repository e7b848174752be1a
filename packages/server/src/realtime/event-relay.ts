import { hasSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import type { DocumentEvent } from "@taptrail/protocol/socket-events";
import { findChange } from "../content/change-log";
import type { ServerContext } from "../context";
import type { BusMessage } from "./event-bus";

const MAX_BROADCAST_LENGTH = 256 * 1024;

type Broadcast = (orgId: string, text: string) => void;

/** Serializes bus events for an org's sockets, keeping each document's events in arrival order. */
export function createEventRelay(
  { database, logger }: ServerContext,
  broadcast: Broadcast,
): (event: BusMessage) => void {
  const tailsByScopeId = new Map<string, Promise<void>>();

  async function serializeEvent(event: DocumentEvent): Promise<string> {
    try {
      const rows = event.rows ?? (await findChange(database, event))?.rows ?? null;
      const text = JSON.stringify({ ...event, rows });
      // Viewers get the same text. Without rows, each client fetches what its role may see.
      if (text.length <= MAX_BROADCAST_LENGTH && !hasSecrets(rows ?? {})) return text;
    } catch (error) {
      logger.warn({ err: error }, "change log read failed");
    }
    return JSON.stringify({ ...event, rows: null });
  }

  return (event) => {
    if (!("orgId" in event)) return;
    if (!("scope" in event)) return broadcast(event.orgId, JSON.stringify(event));
    const scopeId = event.scope.id;
    const tail = Promise.all([serializeEvent(event), tailsByScopeId.get(scopeId)]).then(
      ([text]) => {
        broadcast(event.orgId, text);
        if (tailsByScopeId.get(scopeId) === tail) tailsByScopeId.delete(scopeId);
      },
    );
    tailsByScopeId.set(scopeId, tail);
  };
}
