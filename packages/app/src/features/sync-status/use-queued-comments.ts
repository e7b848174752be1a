import { isUserChange, type QueuedComment } from "@taptrail/client/comments/comment-outbox";
import { useStore } from "zustand";
import { useAccount } from "@/data/account";

interface QueuedComments {
  pendingCount: number;
  refusedItems: QueuedComment[];
  isStalled: boolean;
}

export function useQueuedComments(): QueuedComments {
  const { commentOutbox } = useAccount();
  const items = useStore(commentOutbox.items).filter(isUserChange);
  const isStalled = useStore(commentOutbox.attempts, (attempts) =>
    items.some(({ key }) => attempts.get(key)?.phase === "backoff"),
  );
  const refusedItems = items.filter((item) => item.refusal);
  return { pendingCount: items.length - refusedItems.length, refusedItems, isStalled };
}
