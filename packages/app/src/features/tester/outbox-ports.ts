import type { OutboxPorts } from "@taptrail/core/recording/outbox";
import {
  appendEventsRoute,
  finishSessionRoute,
  startSessionRoute,
} from "@taptrail/protocol/routes/tester";
import type { Services } from "@/data/services";
import { preferenceStore } from "@/platform/preference-store";
import { deleteClip, sendClip } from "./clip-files";

/** On the web the tester page shares this origin, and neither can read the other's clips. */
const STORAGE_KEY_PREFIX = "app.";

/** A session goes to the server of its link, which need not be the one that the app signs in to. */
export function createOutboxPorts({ createBackend }: Services): OutboxPorts {
  return {
    storage: {
      getItem: (key) => preferenceStore.getItem(STORAGE_KEY_PREFIX + key),
      setItem: (key, value) => preferenceStore.setItem(STORAGE_KEY_PREFIX + key, value),
    },
    transport: {
      async startSession(serverUrl, body, idempotencyKey) {
        const headers = { "Idempotency-Key": idempotencyKey };
        const backend = createBackend({ serverUrl });
        return (await backend.call(startSessionRoute, { body }, { headers })).token;
      },
      sendEvents: (access, body) =>
        createBackend(access).call(appendEventsRoute, { params: { id: access.id }, body }),
      sendEnding: (access, body) =>
        createBackend(access).call(finishSessionRoute, { params: { id: access.id }, body }),
      sendClip: (access, clip) => sendClip(createBackend(access), access.id, clip),
      discardClip: deleteClip,
    },
  };
}
