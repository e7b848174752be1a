import {
  createDurableQueue,
  type DeliveryOptions,
  type DurableQueue,
} from "@taptrail/core/queue/durable-queue";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import type { DocumentStore } from "../documents/document-store";
import type { TabChannel } from "../storage/tab-channel";
import type { Backend } from "../transport/backend";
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

export interface EditQueue extends DurableQueue {
  enqueue(op: PendingOp): void;
}

/** Sends stored ops one at a time, in order. */
export function createEditQueue({
  backend,
  clientId,
  documents,
  opStore,
  tabs,
}: EditQueueDependencies): EditQueue {
  async function deliverOp(op: PendingOp, { signal }: DeliveryOptions): Promise<void> {
    const outcome = await sendOp(backend, op, clientId).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      throw error;
    });
    if (signal.aborted) return;
    if (outcome instanceof ApiError) return opStore.saveOp({ ...op, refusal: outcome.message });
    // Until the change is on disk the op stays queued; resending it only replays its receipt.
    await documents.storeChange(outcome);
    tabs.broadcast({ type: "change-acknowledged", change: outcome });
    await opStore.deleteOp(op);
  }

  const queue = createDurableQueue({
    listItems: () => opStore.state.getState().pendingOps.slice(0, 1),
    getKey: (op) => op.id,
    deliverItem: deliverOp,
    runExclusive: (drain) =>
      // When storage cannot be read, the ops in memory are still sent.
      tabs.runExclusive(EDIT_QUEUE_NAME, () => opStore.reload().then(drain, drain)),
  });
  return { ...queue, enqueue: (op) => void opStore.saveOp(op).then(queue.startSending) };
}
