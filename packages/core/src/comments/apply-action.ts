import type { CommentAction } from "@taptrail/protocol/comment-action";
import type { NewReply, NewThread, Thread, ThreadComment } from "@taptrail/protocol/comments";
import { getLastComment, removeComment } from "./threads";

type Authorship = Pick<ThreadComment, "authorName" | "createdAt">;

function createComment({ id, text }: NewReply, authorship: Authorship): ThreadComment {
  return { id, text, ...authorship, isVisitor: false, isOwn: true, isEdited: false };
}

function createThread({ screenId, x, y, ...comment }: NewThread, authorship: Authorship): Thread {
  return {
    ...createComment(comment, authorship),
    screenId,
    x,
    y,
    number: 0,
    earlierImage: null,
    isPinEstimated: false,
    isResolved: false,
    isUnread: false,
    link: null,
    replies: [],
  };
}

function addReply(thread: Thread, reply: ThreadComment): Thread {
  if (thread.replies.some(({ id }) => id === reply.id)) return thread;
  return { ...thread, isResolved: false, replies: [...thread.replies, reply] };
}

function editComment(thread: Thread, { id, text }: NewReply): Thread {
  const values = { text, isEdited: true };
  if (thread.id === id) return { ...thread, ...values };
  if (!thread.replies.some((reply) => reply.id === id)) return thread;
  const replies = thread.replies.map((reply) =>
    reply.id === id ? { ...reply, ...values } : reply,
  );
  return { ...thread, replies };
}

/** `threads` as they will be once the server has `action`, which they may already include. */
export function applyCommentAction(
  threads: Thread[],
  action: CommentAction,
  authorship: Authorship,
): Thread[] {
  const { id } = action;
  switch (action.type) {
    case "create":
      return threads.some((thread) => thread.id === id)
        ? threads
        : [...threads, createThread(action, authorship)];
    case "reply":
      return threads.map((thread) =>
        thread.id === action.threadId
          ? addReply(thread, createComment(action, authorship))
          : thread,
      );
    case "edit":
      return threads.map((thread) => editComment(thread, action));
    case "resolve":
      return threads.map((thread) =>
        thread.id === id ? { ...thread, isResolved: action.isResolved } : thread,
      );
    case "read":
      return threads.map((thread) =>
        getLastComment(thread).id === id ? { ...thread, isUnread: false } : thread,
      );
    case "delete":
      return removeComment(threads, id);
  }
}
