import { formatCount } from "@taptrail/core/text/format";

export interface QueueSummary {
  editCount: number;
  uploadCount: number;
  refusedCount: number;
  /** Open fields whose text a rule has refused. */
  invalidDraftCount: number;
  /** True while offline, or while a queue waits to retry. */
  isStalled: boolean;
  hasStorageFailure: boolean;
}

export interface SaveState {
  kind: "saved" | "saving" | "waiting" | "failed";
  label: string;
  /** Fits beside the offline badge on the smallest phones. */
  shortLabel: string;
}

function describeChanges(kind: SaveState["kind"], count: number, status: string): SaveState {
  return {
    kind,
    label: `${formatCount(count, "change")} ${status}`,
    shortLabel: `${count} ${status}`,
  };
}

/** A failure stays until the user acts on it, so it must not hide the changes that are waiting. */
function describeFailure(count: number, status: string, waitingCount: number): SaveState {
  if (waitingCount === 0) return describeChanges("failed", count, status);
  return describeChanges("failed", waitingCount, `waiting, ${count} ${status}`);
}

export function getSaveState(summary: QueueSummary): SaveState {
  const { editCount, uploadCount, refusedCount, isStalled, hasStorageFailure } = summary;
  const pendingCount = editCount + uploadCount;
  const waitingCount = isStalled ? pendingCount : 0;
  if (hasStorageFailure && isStalled) return describeChanges("failed", pendingCount, "not saved");
  if (summary.invalidDraftCount > 0)
    return describeFailure(summary.invalidDraftCount, "not saved", waitingCount);
  if (refusedCount > 0) return describeFailure(refusedCount, "refused", waitingCount);
  if (pendingCount === 0) return { kind: "saved", label: "All changes saved", shortLabel: "Saved" };
  if (isStalled) return describeChanges("waiting", pendingCount, "waiting");
  const label = uploadCount > 0 ? `Saving ${formatCount(uploadCount, "image")}…` : "Saving…";
  return { kind: "saving", label, shortLabel: "Saving…" };
}
