import type { Scope } from "@taptrail/protocol/changes";
import type { SyncClient } from "../sync-client";
import { UnreachableError } from "../transport/backend";
import { isOnline } from "../transport/connectivity";
import { getSendError } from "./op-store";

/** Resolves once no edit of `scope` is queued. Rejects if one is queued and cannot be sent now. */
export function waitForSentEdits(
  { opStore, connectivity }: SyncClient,
  scope: Scope,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribers = [opStore.state.subscribe(checkQueue), connectivity.subscribe(checkQueue)];

    function checkQueue(): void {
      const isQueued = opStore.state.getState().pendingOps.some((op) => op.scope.id === scope.id);
      const error = isOnline(connectivity.getState())
        ? getSendError(opStore.state.getState())
        : new UnreachableError();
      if (isQueued && !error) return;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      if (isQueued) reject(error);
      else resolve();
    }

    checkQueue();
  });
}
