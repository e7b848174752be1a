import { isUnauthorized } from "@taptrail/protocol/errors";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TabChannel } from "../storage/tab-channel";
import type { CallOptions } from "../transport/backend";
import { getRetryDelay } from "../transport/backoff";
import type { PendingUpload } from "./pending-upload";
import { UPLOAD_QUEUE_NAME, type UploadStore } from "./upload-store";

const MAX_ATTEMPT_COUNT = 5;
/** Keeps the server's two encoders busy, and leaves two of a browser's six connections for edits. */
const WORKER_COUNT = 4;

/** An upload with no attempt is waiting for its turn. */
type UploadAttempt = { phase: "sending"; fraction: number } | { phase: "backoff" | "stalled" };

interface UploadQueueDependencies {
  store: UploadStore;
  tabs: TabChannel;
  /** Resolves once `upload` is no longer pending in `store`. Rejects to have it retried. */
  deliverUpload(upload: PendingUpload, options: CallOptions): Promise<void>;
  /** Receives the error of an upload's last attempt. */
  onStalled(error: unknown): void;
}

export interface UploadQueue {
  /** This tab's attempts, by image key. */
  attempts: StoreApi<ReadonlyMap<string, UploadAttempt>>;
  startSending(): void;
  /** Gives every failed upload a new series of attempts, starting now. */
  retryNow(): void;
  stop(): void;
}

export function createUploadQueue(dependencies: UploadQueueDependencies): UploadQueue {
  const { store, tabs, deliverUpload, onStalled } = dependencies;
  const attempts = createStore<ReadonlyMap<string, UploadAttempt>>(() => new Map());
  const failureCounts = new Map<string, number>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const activeSends = new Set<Promise<void>>();
  const stopController = new AbortController();
  const { signal } = stopController;
  let lockState: "released" | "requested" | "held" = "released";

  function setAttempt(imageKey: string, attempt: UploadAttempt | null): void {
    const nextAttempts = new Map(attempts.getState());
    if (attempt) nextAttempts.set(imageKey, attempt);
    else nextAttempts.delete(imageKey);
    attempts.setState(nextAttempts, true);
  }

  function findNextUpload(): PendingUpload | undefined {
    if (signal.aborted) return undefined;
    return [...store.state.getState().values()].find(
      ({ imageKey, refusal }) => !refusal && !attempts.getState().has(imageKey),
    );
  }

  function handleFailure(imageKey: string, error: unknown): void {
    if (isUnauthorized(error)) stop();
    if (signal.aborted) return setAttempt(imageKey, null);
    const failureCount = (failureCounts.get(imageKey) ?? 0) + 1;
    failureCounts.set(imageKey, failureCount);
    if (failureCount >= MAX_ATTEMPT_COUNT) {
      setAttempt(imageKey, { phase: "stalled" });
      onStalled(error);
      return;
    }

    setAttempt(imageKey, { phase: "backoff" });
    const delayMs = getRetryDelay(error, failureCount);
    const timer = setTimeout(() => {
      backoffTimers.delete(imageKey);
      setAttempt(imageKey, null);
      startSending();
    }, delayMs);
    backoffTimers.set(imageKey, timer);
  }

  async function attemptUpload(upload: PendingUpload): Promise<void> {
    const { imageKey } = upload;
    setAttempt(imageKey, { phase: "sending", fraction: 0 });
    const onUploadProgress = (fraction: number): void => {
      // axios throttles progress events, so the last one can arrive after the request has failed.
      if (attempts.getState().get(imageKey)?.phase === "sending")
        setAttempt(imageKey, { phase: "sending", fraction });
    };
    try {
      await deliverUpload(upload, { signal, onUploadProgress });
      failureCounts.delete(imageKey);
      setAttempt(imageKey, null);
    } catch (error) {
      handleFailure(imageKey, error);
    }
  }

  function fillWorkers(): void {
    while (activeSends.size < WORKER_COUNT) {
      const upload = findNextUpload();
      if (!upload) return;
      const send = attemptUpload(upload).finally(() => {
        activeSends.delete(send);
        fillWorkers();
      });
      activeSends.add(send);
    }
  }

  async function drainQueue(): Promise<void> {
    await store.reload();
    lockState = "held";
    fillWorkers();
    while (activeSends.size > 0) await Promise.all(activeSends);
    lockState = "released";
  }

  function startSending(): void {
    if (lockState === "held") fillWorkers();
    const upload = findNextUpload();
    if (lockState !== "released" || !upload) return;
    lockState = "requested";
    tabs.runExclusive(UPLOAD_QUEUE_NAME, drainQueue).catch((error: unknown) => {
      lockState = "released";
      handleFailure(upload.imageKey, error);
    });
  }

  function cancelBackoffs(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer);
    backoffTimers.clear();
  }

  function stop(): void {
    stopController.abort();
    cancelBackoffs();
  }

  return {
    attempts,
    startSending,
    stop,
    retryNow() {
      cancelBackoffs();
      failureCounts.clear();
      const runningAttempts = [...attempts.getState()].filter(
        ([, attempt]) => attempt.phase === "sending",
      );
      attempts.setState(new Map(runningAttempts), true);
      startSending();
    },
  };
}
