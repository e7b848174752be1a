import { ApiError, isRefusal, isUnauthorized } from "@taptrail/protocol/errors";
import type { DocumentStore } from "../documents/document-store";
import type { TabChannel } from "../storage/tab-channel";
import type { Backend } from "../transport/backend";
import { getRetryDelay } from "../transport/backoff";
import { EDIT_QUEUE_NAME, type OpStore } from "./op-store";
import type { PendingOp } from "./pending-op";
import { sendOp } from "./send-op";

interface EditQueueDependencies {
  backend: Backend;
  clientId: string;
  documents: DocumentStore;
  opStore: OpStore;
  tabs: TabChannel;
}

export interface EditQueue {
  enqueue(op: PendingOp): void;
  /** Cancels any backoff and sends now. */
  retryNow(): void;
  stop(): void;
}

/** Sends stored ops one at a time, in order. */
export function createEditQueue({
  backend,
  clientId,
  documents,
  opStore,
  tabs,
}: EditQueueDependencies): EditQueue {
  let status: "idle" | "sending" | "backoff" | "stopped" = "idle";
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function getNextOp(): PendingOp | undefined {
    return status === "stopped" ? undefined : opStore.state.getState().pendingOps[0];
  }

  async function deliverOp(op: PendingOp): Promise<void> {
    const outcome = await sendOp(backend, op, clientId).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      throw error;
    });
    if (status === "stopped") return;
    if (outcome instanceof ApiError) return opStore.saveOp({ ...op, refusal: outcome.message });
    // Until the change is on disk the op stays queued; resending it only replays its receipt.
    await documents.storeChange(outcome);
    tabs.broadcast({ type: "change-acknowledged", change: outcome });
    await opStore.deleteOp(op);
  }

  async function drainQueue(): Promise<void> {
    // When storage cannot be read, the ops in memory are still sent.
    await opStore.reload().catch(() => {});
    for (let op = getNextOp(); op; op = getNextOp()) {
      await deliverOp(op);
      failureCount = 0;
    }
  }

  function handleDrained(): void {
    if (status === "stopped") return;
    status = "idle";
    startSending();
  }

  function handleFailure(error: unknown): void {
    if (isUnauthorized(error)) status = "stopped";
    if (status === "stopped") return;
    status = "backoff";
    failureCount += 1;
    backoffTimer = setTimeout(retryNow, getRetryDelay(error, failureCount));
  }

  function startSending(): void {
    if (status !== "idle" || !getNextOp()) return;
    status = "sending";
    tabs.runExclusive(EDIT_QUEUE_NAME, drainQueue).then(handleDrained, handleFailure);
  }

  function retryNow(): void {
    clearTimeout(backoffTimer);
    if (status === "backoff") status = "idle";
    startSending();
  }

  return {
    retryNow,
    enqueue(op) {
      void opStore.saveOp(op).then(startSending);
    },
    stop() {
      clearTimeout(backoffTimer);
      status = "stopped";
    },
  };
}
