import type { CommentSpot } from "@taptrail/core/comments/play-pins";
import type { Thread } from "@taptrail/protocol/comments";
import { useCallback, useState } from "react";
import { useThreads } from "./use-threads";

/** What is open: a thread, the spot of a new one, or neither. */
export interface CommentSelection {
  thread: Thread | undefined;
  newSpot: CommentSpot | null;
  /** The open threads, and the selected one even when it is resolved. */
  pinnedThreads: Thread[];
  /** With no id, closes what is open. */
  selectThread(threadId?: string): void;
  startThread(spot: CommentSpot | null): void;
}

/** The caller holds `threadId`, in the address or in state. `setThreadId` must keep its identity. */
export function useCommentSelection(
  threadId: string | undefined,
  setThreadId: (threadId: string | undefined) => void,
): CommentSelection {
  const { threads } = useThreads();
  const [newSpot, setNewSpot] = useState<CommentSpot | null>(null);
  const startThread = useCallback(
    (spot: CommentSpot | null) => {
      setThreadId(undefined);
      setNewSpot(spot);
    },
    [setThreadId],
  );
  return {
    thread: threads.find(({ id }) => id === threadId),
    newSpot,
    pinnedThreads: threads.filter(({ id, isResolved }) => !isResolved || id === threadId),
    startThread,
    selectThread(id) {
      setThreadId(id);
      setNewSpot(null);
    },
  };
}
