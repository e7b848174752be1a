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

export function getSaveState(summary: QueueSummary): SaveState {
  const { editCount, uploadCount, refusedCount, isStalled, hasStorageFailure } = summary;
  const pendingCount = editCount + uploadCount;
  if (hasStorageFailure && isStalled) return describeChanges("failed", pendingCount, "not saved");
  if (summary.invalidDraftCount > 0)
    return describeChanges("failed", summary.invalidDraftCount, "not saved");
  if (refusedCount > 0) return describeChanges("failed", refusedCount, "refused");
  if (pendingCount === 0) return { kind: "saved", label: "All changes saved", shortLabel: "Saved" };
  if (isStalled) return describeChanges("waiting", pendingCount, "waiting");
  const label = uploadCount > 0 ? `Saving ${formatCount(uploadCount, "image")}…` : "Saving…";
  return { kind: "saving", label, shortLabel: "Saving…" };
}
