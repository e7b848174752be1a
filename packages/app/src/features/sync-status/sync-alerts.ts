import { describeProtocolMismatch } from "@taptrail/client/transport/backend";
import { formatCount } from "@taptrail/core/text/format";
import { useEffect } from "react";
import { useAccount, useClient, useMismatchedProtocol } from "@/data/account";
import { showErrorToast } from "@/ui/overlays/toast";
import { confirmUnload } from "./confirm-unload";
import { STORAGE_FAILURE_MESSAGE } from "./sync-sheet";
import { updateAppOnce } from "./update-app";
import { useQueueSummary } from "./use-queue-summary";

function useProtocolAlert(hasStorageFailure: boolean): void {
  const { storage } = useClient();
  const serverProtocol = useMismatchedProtocol();
  useEffect(() => {
    if (serverProtocol === null) return;
    showErrorToast(describeProtocolMismatch(serverProtocol));
    // A reload would lose edits that exist only in memory.
    if (hasStorageFailure) return;
    // Storage calls run in order, so this one ends after every edit so far is stored.
    storage.write([]).then(() => updateAppOnce(serverProtocol), showErrorToast);
  }, [storage, serverProtocol, hasStorageFailure]);
}

/** Announces refused edits and a protocol mismatch, and guards edits that exist only in memory. */
export function SyncAlerts(): null {
  const { opStore, opsDiscarded } = useClient();
  const { commentOutbox } = useAccount();
  const { hasStorageFailure, isStalled } = useQueueSummary();

  useEffect(
    () =>
      opStore.state.subscribe(({ refusedOps }, previousState) => {
        const announcedIds = new Set(previousState.refusedOps.map((op) => op.id));
        for (const op of refusedOps) if (!announcedIds.has(op.id)) showErrorToast(op.refusal);
      }),
    [opStore],
  );
  useEffect(
    () =>
      opsDiscarded.subscribe((opCount) =>
        showErrorToast(
          `You aren't a member of that organisation any more, so ${formatCount(opCount, "change")} couldn't be saved`,
        ),
      ),
    [opsDiscarded],
  );
  useEffect(
    () =>
      commentOutbox.items.subscribe((items, previousItems) => {
        const announcedKeys = new Set(previousItems.map(({ key, refusal }) => refusal && key));
        for (const { key, refusal } of items)
          if (refusal && !announcedKeys.has(key)) showErrorToast(refusal);
      }),
    [commentOutbox],
  );
  useProtocolAlert(hasStorageFailure);
  useEffect(() => (hasStorageFailure ? confirmUnload() : undefined), [hasStorageFailure]);
  useEffect(() => {
    if (hasStorageFailure && isStalled) showErrorToast(STORAGE_FAILURE_MESSAGE);
  }, [hasStorageFailure, isStalled]);
  return null;
}
