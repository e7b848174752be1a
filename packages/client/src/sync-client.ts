import type { QueryClient } from "@tanstack/query-core";
import { createDocumentLog } from "./documents/document-log";
import { DocumentStore } from "./documents/document-store";
import { openDraftStore, type DraftStore } from "./drafts/draft-store";
import { createDispatch, type Dispatch } from "./edits/dispatch";
import { createEditHistory, type EditHistory } from "./edits/edit-history";
import { createEditQueue } from "./edits/edit-queue";
import { EDIT_QUEUE_NAME, OpStore } from "./edits/op-store";
import { OptimisticViews } from "./edits/optimistic-view";
import { createEmitter, type Emitter } from "./emitter";
import { ORGS_QUERY_KEY, watchOrgs } from "./orgs-query";
import { createQueryClient } from "./query-client";
import { createEventRouter } from "./route-socket-event";
import type { KeyValueStore } from "./storage/key-value-store";
import { persistQueries, QUERY_KEY_PREFIX } from "./storage/query-persistence";
import type { TabChannel } from "./storage/tab-channel";
import type { Backend } from "./transport/backend";
import { createConnectivity, monitorBackend, type Connectivity } from "./transport/connectivity";
import { openLiveConnection } from "./transport/live-connection";
import type { Socket } from "./transport/socket";

const CLIENT_ID_KEY = "client-id";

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
  connected: Emitter;
  orgRemoved: Emitter<string>;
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
  const backend = monitorBackend(dependencies.backend, connectivity, onUnauthorized);
  const queryClient = createQueryClient();
  const documents = new DocumentStore({ backend, queryClient, log: createDocumentLog(storage) });
  const opStore = new OpStore(storage, tabs);
  const views = new OptimisticViews(documents, opStore);
  const connected = createEmitter();
  const orgRemoved = createEmitter<string>();

  const [clientId, stopPersistence, drafts] = await Promise.all([
    loadClientId(dependencies),
    persistQueries(queryClient, storage),
    openDraftStore(storage),
    opStore.reload(),
  ]);
  await Promise.all(
    opStore.state.getState().pendingOps.map((op) => documents.getReplica(op.scope).hydrate()),
  );

  const queue = createEditQueue({ backend, clientId, documents, opStore, tabs });
  const dispatch = createDispatch({ views, opStore, queue, generateId });

  /** Other queries do not record their org, so all of them are dropped and refetched. */
  async function removeOrg(orgId: string): Promise<void> {
    orgRemoved.emit(orgId);
    void queryClient.resetQueries({
      predicate: ({ queryKey: [name] }) => name !== "document" && name !== ORGS_QUERY_KEY[0],
    });
    await documents.removeOrg(orgId);
    await storage.write([{ type: "delete-prefix", prefix: QUERY_KEY_PREFIX }]);
    await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
  }

  const stopOrgWatch = watchOrgs(queryClient, backend, (orgId) => void removeOrg(orgId));
  const stopTabWatch = tabs.subscribe((message) => {
    if (message.type === "change-acknowledged") documents.receiveChange(message.change);
    else if (message.queue === EDIT_QUEUE_NAME) void opStore.reload().then(queue.retryNow);
  });

  let hasMissedEvents = false;
  const connection = openLiveConnection(dependencies.socket, {
    onUnauthorized,
    onEvent: createEventRouter(queryClient, documents),
    onConnect() {
      connectivity.setState({ isServerReachable: true });
      if (hasMissedEvents) void queryClient.invalidateQueries();
      hasMissedEvents = true;
      queue.retryNow();
      connected.emit();
    },
    onDisconnect() {
      hasMissedEvents = true;
      // The outcome of this request, and not the socket, decides whether the server is reachable.
      void queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY }, { cancelRefetch: false });
    },
  });
  queue.retryNow();

  return {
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
    orgRemoved,
    history: createEditHistory(dispatch, views),
    reconnect() {
      connection.reconnect();
      queue.retryNow();
    },
    close() {
      for (const stop of [
        connection.close,
        queue.stop,
        stopTabWatch,
        stopOrgWatch,
        stopPersistence,
      ])
        stop();
      queryClient.clear();
    },
  };
}
