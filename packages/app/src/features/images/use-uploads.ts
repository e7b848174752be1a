import { useStore } from "zustand";
import { useAccount } from "@/data/account";

interface RefusedUpload {
  id: string;
  /** Names the file and the cause. */
  message: string;
  dismiss(): void;
}

interface UploadSummary {
  /** Images that the server does not have yet, stalled ones included. */
  pendingCount: number;
  /** Images that have used up their attempts, and wait for a reconnection or for `retry`. */
  stalledCount: number;
  refusals: RefusedUpload[];
  retry(): void;
}

export function useUploadSummary(): UploadSummary {
  const { uploads } = useAccount();
  const storedUploads = [...useStore(uploads.state).values()];
  const pendingUploads = storedUploads.filter(({ refusal }) => !refusal);
  const stalledCount = useStore(
    uploads.attempts,
    (attempts) =>
      pendingUploads.filter(({ imageKey }) => attempts.get(imageKey)?.phase === "stalled").length,
  );
  const refusals = storedUploads.flatMap(({ imageKey: id, refusal }) =>
    refusal && !refusal.isDismissed
      ? { id, message: refusal.message, dismiss: () => void uploads.dismissRefusal(id) }
      : [],
  );
  return { pendingCount: pendingUploads.length, stalledCount, refusals, retry: uploads.retryNow };
}

/** The number of images that this device has yet to send to the project `projectId`. */
export function useUploadCount(projectId: string): number {
  return useStore(
    useAccount().uploads.state,
    (uploads) =>
      [...uploads.values()].filter((upload) => upload.projectId === projectId && !upload.refusal)
        .length,
  );
}
