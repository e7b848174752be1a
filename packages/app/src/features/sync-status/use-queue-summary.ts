import type { DraftStatus } from "@taptrail/client/drafts/draft-store";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useClient, useIsOnline } from "@/data/account";
import { useUploadSummary } from "@/features/images/use-uploads";
import type { QueueSummary } from "./save-state";
import { useQueuedComments } from "./use-queued-comments";

const STALL_TIMEOUT_MS = 5000;

/** True once `opId` has headed the queue for STALL_TIMEOUT_MS, as after a 429 or a server error. */
function useIsOpOverdue(opId: string | undefined): boolean {
  const [overdueOpId, setOverdueOpId] = useState<string | null>(null);
  useEffect(() => {
    if (!opId) return;
    const timer = setTimeout(() => setOverdueOpId(opId), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [opId]);
  return opId === overdueOpId;
}

function useDraftCount(status: DraftStatus): number {
  return useStore(
    useClient().drafts.statuses,
    (statuses) => Object.values(statuses).filter((other) => other === status).length,
  );
}

export function useQueueSummary(): QueueSummary {
  const { pendingOps, refusedOps, hasStorageFailure } = useStore(useClient().opStore.state);
  const uploads = useUploadSummary();
  const comments = useQueuedComments();
  const isOnline = useIsOnline();
  const isOverdue = useIsOpOverdue(pendingOps[0]?.id);
  return {
    editCount: pendingOps.length + comments.pendingCount + useDraftCount("saving"),
    invalidDraftCount: useDraftCount("refused"),
    uploadCount: uploads.pendingCount,
    refusedCount: refusedOps.length + uploads.refusals.length + comments.refusedItems.length,
    isStalled: !isOnline || isOverdue || uploads.stalledCount > 0 || comments.isStalled,
    hasStorageFailure,
  };
}
