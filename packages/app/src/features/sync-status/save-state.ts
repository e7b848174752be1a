import { formatCount } from "@taptrail/core/text/format";

export interface QueueSummary {
  editCount: number;
  uploadCount: number;
  refusedCount: number;
  /** True while offline, or while a queue waits to retry. */
  isStalled: boolean;
  hasStorageFailure: boolean;
}

export interface SaveState {
  kind: "saved" | "saving" | "waiting" | "failed";
  label: string;
}

export function getSaveState(summary: QueueSummary): SaveState {
  const { editCount, uploadCount, refusedCount, isStalled, hasStorageFailure } = summary;
  const pendingCount = editCount + uploadCount;
  if (hasStorageFailure && isStalled)
    return { kind: "failed", label: `${formatCount(pendingCount, "change")} not saved` };
  if (refusedCount > 0)
    return { kind: "failed", label: `${formatCount(refusedCount, "change")} refused` };
  if (pendingCount === 0) return { kind: "saved", label: "All changes saved" };
  if (isStalled)
    return { kind: "waiting", label: `${formatCount(pendingCount, "change")} waiting` };
  if (uploadCount > 0)
    return { kind: "saving", label: `Saving ${formatCount(uploadCount, "image")}…` };
  return { kind: "saving", label: "Saving…" };
}
