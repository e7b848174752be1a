import {
  createDurableQueue,
  type Attempts,
  type DurableQueue,
} from "@taptrail/core/queue/durable-queue";
import { ApiError } from "@taptrail/protocol/errors";
import { createStore, type StoreApi } from "zustand/vanilla";
import { deliverUpload, type UploadDependencies } from "./deliver-upload";
import { getUploadPath, type PendingUpload } from "./pending-upload";
import { createUploadStore, UPLOAD_QUEUE_NAME, type UploadStore } from "./upload-store";

const MAX_ATTEMPT_COUNT = 5;
/** Keeps the server's two encoders busy, and leaves two of a browser's six connections for edits. */
const WORKER_COUNT = 4;

export type NewUpload = Omit<PendingUpload, "format" | "sequence" | "refusal">;

/** One user's stored image uploads. They have their own queue, so no edit waits behind an image. */
export interface Uploads extends Pick<DurableQueue, "retryNow"> {
  /** This tab's attempts, by image key. */
  attempts: StoreApi<Attempts>;
  state: UploadStore["state"];
  /** Copies picked bytes into app storage. Call it for each upload before `enqueue`. */
  storeFile(upload: NewUpload, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  enqueue(uploads: NewUpload[]): Promise<void>;
  findLocalUri(imageKey: string): Promise<string | null>;
  dismissRefusal(imageKey: string): Promise<void>;
  close(): void;
}

export async function openUploads(dependencies: UploadDependencies): Promise<Uploads> {
  const { client, files } = dependencies;
  const store = createUploadStore(client, files);
  const listUploads = (): PendingUpload[] => [...store.state.getState().values()];
  const attempts = createStore<Attempts>(() => new Map());
  const queue = createDurableQueue({
    listItems: () => listUploads().filter((upload) => !upload.refusal),
    getKey: (upload) => upload.imageKey,
    deliverItem: (upload, options) => deliverUpload({ ...dependencies, store }, upload, options),
    runExclusive: (drain) =>
      client.tabs.runExclusive(UPLOAD_QUEUE_NAME, () => store.reload().then(drain)),
    workerCount: WORKER_COUNT,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    onAttemptsChange: (nextAttempts) => attempts.setState(nextAttempts, true),
    onStalled(error) {
      // Any other error means an unreachable server, which the offline badge reports.
      if (error instanceof ApiError) dependencies.onFailure(error.message);
    },
  });

  const subscriptions = [
    client.connected.subscribe(queue.retryNow),
    client.orgRemoved.subscribe(
      (orgId) => void store.deleteUploads(listUploads().filter((upload) => upload.orgId === orgId)),
    ),
    client.connectivity.subscribe((state, previousState) => {
      if (state.isDeviceOnline && !previousState.isDeviceOnline) queue.retryNow();
    }),
    client.tabs.subscribe((message) => {
      if (message.type === "queue-changed" && message.queue === UPLOAD_QUEUE_NAME)
        void store.reload().then(queue.startSending);
    }),
  ];
  await Promise.all([store.reload(), store.deleteOrphanedFiles()]);
  queue.startSending();

  return {
    state: store.state,
    attempts,
    retryNow: queue.retryNow,
    storeFile: (upload, bytes) =>
      files.writeFile(getUploadPath(upload), { bytes, mediaType: `image/${upload.imageFormat}` }),
    async enqueue(uploads) {
      const firstSequence = (listUploads().at(-1)?.sequence ?? 0) + 1;
      await store.saveUploads(
        uploads.map((upload, index) => ({ ...upload, format: 1, sequence: firstSequence + index })),
      );
      queue.startSending();
    },
    async findLocalUri(imageKey) {
      const upload = store.state.getState().get(imageKey);
      return upload ? files.findUri(getUploadPath(upload)) : null;
    },
    async dismissRefusal(imageKey) {
      const upload = store.state.getState().get(imageKey);
      if (upload?.refusal)
        await store.saveUploads([{ ...upload, refusal: { ...upload.refusal, isDismissed: true } }]);
    },
    close() {
      queue.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
