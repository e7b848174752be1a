import {
  createDurableQueue,
  type DeliveryOptions,
  type DurableQueue,
} from "@taptrail/core/queue/durable-queue";
import type { Change, Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import type { DocumentStore } from "../documents/document-store";
import type { TabChannel } from "../storage/tab-channel";
import { UnreachableError, type Backend } from "../transport/backend";
import { EDIT_QUEUE_NAME, type OpStore } from "./op-store";
import type { PendingOp } from "./pending-op";
import { sendOp } from "./send-op";

interface EditQueueDependencies {
  backend: Backend;
  clientId: string;
  documents: DocumentStore;
  opStore: OpStore;
  tabs: TabChannel;
  generateId(): string;
}

export interface EditQueue extends DurableQueue {
  enqueue(op: PendingOp): void;
  /** Queues the refused ops with `opIds` again, in their original order. */
  retryRefusedOps(opIds: readonly string[]): void;
  /** Sends `edits` once, without storing them, and resolves when the server has applied them. */
  sendUnqueued(scope: Scope, edits: Edit[]): Promise<void>;
}

/** Sends stored ops one at a time, in order. */
export function createEditQueue({
  backend,
  clientId,
  documents,
  opStore,
  tabs,
  generateId,
}: EditQueueDependencies): EditQueue {
  async function storeChange(change: Change): Promise<void> {
    await documents.storeChange(change);
    tabs.broadcast({ type: "change-acknowledged", change });
  }

  async function markRefused(op: PendingOp, { message }: ApiError): Promise<void> {
    // Removal from the op's org may have deleted the op during the request.
    const isStored = opStore.state.getState().pendingOps.some(({ id }) => id === op.id);
    if (isStored) await opStore.saveOp({ ...op, refusal: message });
  }

  async function deliverOp(op: PendingOp, { signal }: DeliveryOptions): Promise<void> {
    const outcome = await sendOp(backend, op, clientId).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      const sendFailure = error instanceof UnreachableError ? null : { opId: op.id, error };
      opStore.state.setState({ sendFailure });
      throw error;
    });
    if (signal.aborted) return;
    if (outcome instanceof ApiError) return markRefused(op, outcome);
    // Until the change is on disk the op stays queued; resending it only replays its receipt.
    await storeChange(outcome);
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

  function enqueue(op: PendingOp): void {
    void opStore.saveOp(op).then(queue.startSending);
  }

  return {
    ...queue,
    enqueue,
    retryRefusedOps(opIds) {
      for (const op of opStore.state.getState().refusedOps) {
        if (!opIds.includes(op.id)) continue;
        // Under the same Idempotency-Key the server would repeat its refusal.
        enqueue({ ...op, id: generateId(), refusal: undefined });
        void opStore.deleteOp(op);
      }
    },
    async sendUnqueued(scope, edits) {
      await storeChange(await sendOp(backend, { id: generateId(), scope, edits }, clientId));
    },
  };
}
