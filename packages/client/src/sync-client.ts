import type { QueryClient } from "@tanstack/query-core";
import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { refreshVariables } from "./access/refresh-variables";
import { removeOrg } from "./access/remove-org";
import { watchSecretAccess } from "./access/remove-secrets";
import { createDocumentLog } from "./documents/document-log";
import { DocumentStore } from "./documents/document-store";
import { openDraftStore, type DraftStore } from "./drafts/draft-store";
import { createDispatch, type Dispatch } from "./edits/dispatch";
import { createEditHistory, type EditHistory } from "./edits/edit-history";
import { createEditQueue, type EditQueue } from "./edits/edit-queue";
import { EDIT_QUEUE_NAME, OpStore } from "./edits/op-store";
import { OptimisticViews } from "./edits/optimistic-view";
import { waitForSentEdits } from "./edits/wait-for-sent-edits";
import { createEmitter, type Emitter } from "./emitter";
import { ORGS_QUERY_KEY, watchOrgs } from "./orgs-query";
import { createQueryClient } from "./query-client";
import { createEventRouter } from "./route-socket-event";
import type { KeyValueStore } from "./storage/key-value-store";
import { persistQueries } from "./storage/query-persistence";
import type { TabChannel } from "./storage/tab-channel";
import { UnreachableError, type Backend } from "./transport/backend";
import { createConnectivity, type Connectivity } from "./transport/connectivity";
import { openLiveConnection } from "./transport/live-connection";
import { monitorServer } from "./transport/server-monitor";
import type { Socket } from "./transport/socket";

export const CLIENT_ID_KEY = "client-id";

export interface SyncClientDependencies {
  backend: Backend;
  socket: Socket;
  storage: KeyValueStore;
  tabs: TabChannel;
  generateId(): string;
  onUnauthorized(): void;
}

/** One signed-in user's connection to one server: cache, edit queue and live updates. */
export interface SyncClient extends Pick<SyncClientDependencies, "backend" | "storage" | "tabs"> {
  queryClient: QueryClient;
  connectivity: Connectivity;
  documents: DocumentStore;
  opStore: OpStore;
  views: OptimisticViews;
  history: EditHistory;
  drafts: DraftStore;
  /** Queues edits without an undo step. Gestures use `history.applyEdits`. */
  dispatch: Dispatch;
  /** For edits that end someone's access, and so must not look done while they wait in the queue. */
  sendEditsNow(scope: Scope, edits: Edit[]): Promise<void>;
  retryRefusedOps: EditQueue["retryRefusedOps"];
  connected: Emitter;
  orgRemoved: Emitter<string>;
  /** Emits the id of an org that has removed or demoted the user. */
  accessReduced: Emitter<string>;
  /** Emits the number of ops that were deleted with a removed org. */
  opsDiscarded: Emitter<number>;
  /** Skips every backoff: reconnects the socket and sends what is queued. */
  reconnect(): void;
  close(): void;
}

async function loadClientId({ storage, generateId }: SyncClientDependencies): Promise<string> {
  const storedId = await storage.read(CLIENT_ID_KEY);
  if (storedId) return storedId;
  const clientId = generateId();
  await storage.write([{ type: "put", key: CLIENT_ID_KEY, value: clientId }]);
  return clientId;
}

export async function openSyncClient(dependencies: SyncClientDependencies): Promise<SyncClient> {
  const { storage, tabs, generateId, onUnauthorized } = dependencies;
  const connectivity = createConnectivity();
  const monitor = monitorServer(dependencies.backend, connectivity, {
    onUnauthorized,
    onRecovered: handleRecovery,
  });
  const { backend } = monitor;
  const queryClient = createQueryClient();
  const documents = new DocumentStore({ backend, queryClient, log: createDocumentLog(storage) });
  const opStore = new OpStore(storage, tabs);
  const views = new OptimisticViews(documents, opStore);
  const connected = createEmitter();

  const [clientId, stopPersistence, drafts] = await Promise.all([
    loadClientId(dependencies),
    persistQueries(queryClient, storage),
    openDraftStore(storage),
    opStore.reload(),
  ]);
  await Promise.all(
    opStore.state.getState().pendingOps.map((op) => documents.getReplica(op.scope).hydrate()),
  );

  const queue = createEditQueue({ backend, clientId, documents, opStore, tabs, generateId });
  const dispatch = createDispatch({ views, opStore, queue, generateId });

  function resumeSending(): void {
    queue.retryNow();
    connected.emit();
  }

  function handleRecovery(failedProbeCount: number): void {
    void queryClient.invalidateQueries(
      { predicate: ({ state }) => state.error instanceof UnreachableError },
      { cancelRefetch: false },
    );
    // When only one request failed, the queues keep their backoff: it may fail every time.
    if (failedProbeCount > 0) resumeSending();
  }

  const stopOrgWatch = watchOrgs(queryClient, backend, {
    onRemoved: (orgId) => void removeOrg(client, orgId),
    onDemoted: (orgId) => client.accessReduced.emit(orgId),
  });
  const stopTabWatch = tabs.subscribe((message) => {
    if (message.type === "change-acknowledged") documents.receiveChange(message.change);
    else if (message.queue === EDIT_QUEUE_NAME) void opStore.reload().then(queue.retryNow);
  });

  const routeEvent = createEventRouter(queryClient, documents);
  let hasMissedEvents = false;
  const connection = openLiveConnection(dependencies.socket, {
    onUnauthorized,
    onUnreadableEvent: monitor.reportUnreadableEvent,
    onEvent(event) {
      if (event.type === "heartbeat") monitor.reportHeartbeat(event.protocol);
      routeEvent(event);
      refreshVariables({ documents, queryClient, storage }, event);
    },
    onConnect() {
      connectivity.setState({ isServerReachable: true });
      if (hasMissedEvents) void queryClient.invalidateQueries();
      hasMissedEvents = true;
      resumeSending();
    },
    onDisconnect() {
      hasMissedEvents = true;
      // The outcome of this request, and not the socket, decides whether the server is reachable.
      void queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY }, { cancelRefetch: false });
    },
  });
  queue.retryNow();

  const client: SyncClient = {
    backend,
    storage,
    tabs,
    queryClient,
    connectivity,
    documents,
    opStore,
    views,
    drafts,
    dispatch,
    connected,
    orgRemoved: createEmitter(),
    accessReduced: createEmitter(),
    opsDiscarded: createEmitter(),
    retryRefusedOps: queue.retryRefusedOps,
    async sendEditsNow(scope, edits) {
      await waitForSentEdits(client, scope);
      await queue.sendUnqueued(scope, edits);
    },
    history: createEditHistory(dispatch, views),
    reconnect() {
      connection.reconnect();
      queue.retryNow();
    },
    close() {
      for (const stop of [
        connection.close,
        monitor.close,
        queue.stop,
        stopTabWatch,
        stopOrgWatch,
        stopSecretWatch,
        stopPersistence,
      ])
        stop();
      queryClient.clear();
    },
  };
  const stopSecretWatch = watchSecretAccess(client);
  return client;
}
