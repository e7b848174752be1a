import { useEffect } from "react";
import { useClient } from "@/data/account";
import { showErrorToast } from "@/ui/overlays/toast";
import { confirmUnload } from "./confirm-unload";
import { STORAGE_FAILURE_MESSAGE } from "./sync-sheet";
import { useQueueSummary } from "./use-queue-summary";

/** Announces each refused edit, and guards edits that exist only in memory. */
export function SyncAlerts(): null {
  const { opStore } = useClient();
  const { hasStorageFailure, isStalled } = useQueueSummary();

  useEffect(
    () =>
      opStore.state.subscribe(({ refusedOps }, previousState) => {
        const announcedIds = new Set(previousState.refusedOps.map((op) => op.id));
        for (const op of refusedOps) if (!announcedIds.has(op.id)) showErrorToast(op.refusal);
      }),
    [opStore],
  );
  useEffect(() => (hasStorageFailure ? confirmUnload() : undefined), [hasStorageFailure]);
  useEffect(() => {
    if (hasStorageFailure && isStalled) showErrorToast(STORAGE_FAILURE_MESSAGE);
  }, [hasStorageFailure, isStalled]);
  return null;
}
