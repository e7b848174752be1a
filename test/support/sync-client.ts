import { randomUUID } from "node:crypto";
import { QueryObserver } from "@tanstack/query-core";
import { SINGLE_TAB_CHANNEL } from "@taptrail/client/storage/tab-channel";
import { openSyncClient } from "@taptrail/client/sync-client";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { createFakeSocket } from "../in-memory/fake-socket";
import { createFaultSwitch } from "../in-memory/fault-switch";
import { createInMemoryStorage } from "../in-memory/key-value-store";

/** The real sync client with one project on screen. `dependencies` needs a backend and a socket. */
export async function openProjectClient(projectId: string, dependencies) {
  const client = await openSyncClient({
    storage: createInMemoryStorage(),
    tabs: SINGLE_TAB_CHANNEL,
    generateId: randomUUID,
    onUnauthorized() {},
    ...dependencies,
  });
  const scope = { kind: "project", id: projectId };
  const replica = client.documents.getReplica(scope);
  const unsubscribe = new QueryObserver(client.queryClient, replica.queryOptions).subscribe(
    () => {},
  );
  await replica.fetchDocument().catch(() => {});
  return {
    ...client,
    scope,
    replica,
    socket: dependencies.socket,
    getView: () => selectProjectView(client.views.getView(scope)),
    getOps: () => client.opStore.state.getState(),
    applyEdits: (...edits) => client.history.applyEdits(scope, edits),
    close() {
      unsubscribe();
      client.close();
    },
  };
}

/** A client of `member` that has loaded the project, and then lost its connection. */
export async function openOfflineClient(projectId: string, member) {
  const faults = createFaultSwitch();
  const backend = faults.wrapBackend(member.backend);
  const client = await openProjectClient(projectId, { backend, socket: createFakeSocket() });
  faults.fault = "unreachable";
  return {
    ...client,
    goOnline() {
      faults.fault = "none";
      client.reconnect();
    },
  };
}
