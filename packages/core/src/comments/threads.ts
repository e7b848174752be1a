import type { Thread, ThreadChanges, ThreadComment } from "@taptrail/protocol/comments";
import { formatCount, formatRelativeTime } from "../text/format";

export const FORMER_MEMBER_NAME = "A former member";

/** A reader's copy of the threads, oldest first. */
export interface ThreadList {
  threads: Thread[];
  revision: string;
}

export function mergeThreadChanges(
  knownThreads: readonly Thread[],
  { items, removedIds, isComplete, revision }: ThreadChanges,
): ThreadList {
  if (isComplete) return { threads: items, revision };
  const threadsById = new Map([...knownThreads, ...items].map((thread) => [thread.id, thread]));
  for (const id of removedIds) threadsById.delete(id);
  return { threads: [...threadsById.values()], revision };
}

/** Oldest first, without a deleted first comment. */
export function listComments(thread: Thread): ThreadComment[] {
  return thread.text === "" ? thread.replies : [thread, ...thread.replies];
}

export function hasComments(thread: Thread): boolean {
  return listComments(thread).length > 0;
}

/** The comment that stands for `thread` in a list. */
export function getLeadComment(thread: Thread): ThreadComment {
  return listComments(thread)[0] ?? thread;
}

export function getLastComment(thread: Thread): ThreadComment {
  return thread.replies.at(-1) ?? thread;
}

export function getCommenterName({ authorName }: ThreadComment): string {
  return authorName ?? FORMER_MEMBER_NAME;
}

/** "Comment 3". The `number` of a queued thread is 0. */
export function getThreadTitle({ number }: Thread): string {
  return number === 0 ? "Comment" : `Comment ${number}`;
}

/** "2 h ago · edited". */
export function describeCommentTime({ createdAt, isEdited }: ThreadComment, now: number): string {
  return formatRelativeTime(createdAt, now) + (isEdited ? " · edited" : "");
}

/** "2 h ago · 1 reply · On an earlier image". */
export function summarizeThread(thread: Thread, now: number): string {
  const { replies, earlierImage } = thread;
  return [
    formatRelativeTime(getLastComment(thread).createdAt, now),
    replies.length > 0 && formatCount(replies.length, "reply", "replies"),
    earlierImage && "On an earlier image",
  ]
    .filter(Boolean)
    .join(" · ");
}

/** The app's page for one screen's comments, with the thread `threadId` open. */
export function getScreenCommentsPath(
  projectId: string,
  screenId: string,
  threadId?: string,
): string {
  return `/project/${projectId}/comments/${screenId}${threadId ? `?thread=${threadId}` : ""}`;
}

/** Replies outlive a thread's first comment. A thread goes with its last one. */
export function removeComment(threads: readonly Thread[], commentId: string): Thread[] {
  return threads
    .map((thread) => {
      if (thread.id === commentId) return { ...thread, text: "", authorName: null, isOwn: false };
      const replies = thread.replies.filter(({ id }) => id !== commentId);
      return replies.length === thread.replies.length ? thread : { ...thread, replies };
    })
    .filter(hasComments);
}

export function groupThreadsByScreen(threads: readonly Thread[]): Map<string, Thread[]> {
  const threadsByScreenId = new Map<string, Thread[]>();
  for (const thread of threads) {
    const group = threadsByScreenId.get(thread.screenId) ?? [];
    group.push(thread);
    threadsByScreenId.set(thread.screenId, group);
  }
  return threadsByScreenId;
}

/** Unread threads first, and then those with the latest comment. */
export function sortThreadsForReview(threads: readonly Thread[]): Thread[] {
  return threads
    .map((thread) => ({ thread, time: Date.parse(getLastComment(thread).createdAt) }))
    .sort(
      (first, second) =>
        Number(second.thread.isUnread) - Number(first.thread.isUnread) || second.time - first.time,
    )
    .map(({ thread }) => thread);
}

export interface ThreadAudience {
  isPublic: boolean;
  label: string;
  /** Says who will read a reply. */
  notice: string;
}

/** An expired link counts as public, because it can be extended. A revoked one cannot come back. */
export function describeAudience(link: Thread["link"]): ThreadAudience {
  if (!link)
    return { isPublic: false, label: "Team only", notice: "Only your team will read this." };
  const label = link.name ?? "Share link";
  if (link.revoked)
    return {
      isPublic: false,
      label,
      notice: "This link was revoked, so only your team will read your reply.",
    };
  const linkPhrase = link.name === null ? "the share link" : `the link “${link.name}”`;
  return { isPublic: true, label, notice: `Everyone with ${linkPhrase} can read your reply.` };
}
