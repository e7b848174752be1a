import { useQuery } from "@tanstack/react-query";
import { isUserChange } from "@taptrail/client/comments/comment-outbox";
import { getCommentsQueryOptions } from "@taptrail/client/comments/comments-query";
import { applyCommentAction } from "@taptrail/core/comments/apply-action";
import type { CommentAction } from "@taptrail/protocol/comment-action";
import type { Thread } from "@taptrail/protocol/comments";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "@/data/account";
import { useProjectScope, useProjectStore } from "@/data/page-scope";

interface ProjectThreads {
  /** With this device's queued changes applied. */
  threads: Thread[];
  /** False until the server's threads have been loaded once. */
  isLoaded: boolean;
  error: Error | null;
  refetch(): void;
}

/** The open project's threads. A socket event refreshes them. */
export function useThreads(): ProjectThreads {
  const { client, commentOutbox, user } = useAccount();
  const { id } = useProjectScope();
  const { data, error, refetch } = useQuery(getCommentsQueryOptions(client, id));
  const queuedItems = useStore(commentOutbox.items);
  const threads = useMemo(
    () =>
      queuedItems
        .filter((item) => item.projectId === id && !item.refusal)
        .reduce(
          (result, { action, createdAt }) =>
            applyCommentAction(result, action, { authorName: user.displayName, createdAt }),
          data?.threads ?? [],
        ),
    [data, queuedItems, id, user.displayName],
  );
  return { threads, isLoaded: data !== undefined, error, refetch };
}

/** Queues an action in the open project. Rejects when the device cannot store it. */
export function useCommentAction(): (action: CommentAction) => Promise<void> {
  const { commentOutbox } = useAccount();
  const { getView } = useProjectStore();
  return useCallback(
    (action) => commentOutbox.enqueue(getView().project, action),
    [commentOutbox, getView],
  );
}

export function useIsCommentQueued(commentId: string): boolean {
  return useStore(useAccount().commentOutbox.items, (items) =>
    items.some((item) => item.action.id === commentId && isUserChange(item) && !item.refusal),
  );
}
