import { ApiError } from "@taptrail/protocol/errors";
import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import {
  createMissingCommentError,
  isAuthor,
  readCommentRecord,
  type CommentRecord,
  type Participant,
} from "./comment-access";
import { countComments } from "./post-comments";
import { commentReads, comments, commentThreads } from "./tables";
import { runThreadTransaction } from "./thread-transaction";

/** Runs `write` on the comment `commentId`, and returns the id of its thread. */
async function changeComment(
  context: ServerContext,
  participant: Participant,
  commentId: string,
  write: (transaction: Transaction, record: CommentRecord) => Promise<unknown>,
): Promise<string> {
  const [threadId] = await runThreadTransaction<[string]>(
    context,
    participant,
    async (transaction) => {
      const record = await readCommentRecord(transaction, participant, commentId);
      await write(transaction, record);
      return [record.thread.id];
    },
  );
  return threadId;
}

export function editComment(
  context: ServerContext,
  participant: Participant,
  { id, text }: { id: string; text: string },
): Promise<string> {
  return changeComment(context, participant, id, async (transaction, { comment }) => {
    if (comment.text === null) throw createMissingCommentError();
    if (!isAuthor(participant, comment))
      throw new ApiError("forbidden", "Only its author can edit a comment");
    if (text === comment.text) return;
    await transaction.update(comments).set({ text, isEdited: true }).where(eq(comments.id, id));
  });
}

export async function deleteComment(
  context: ServerContext,
  participant: Participant,
  id: string,
): Promise<void> {
  await changeComment(context, participant, id, async (transaction, { comment, thread }) => {
    if (comment.text === null) return;
    if (!participant.canDeleteAny && !isAuthor(participant, comment))
      throw new ApiError("forbidden", "Only its author or an editor can delete a comment");
    await transaction
      .update(comments)
      .set({ text: null, authorId: null, visitorName: null, visitorKeyHash: null })
      .where(eq(comments.id, id));
    // A thread with no comments releases its image to the purge.
    const isThread = eq(commentThreads.id, thread.id);
    if ((await countComments(transaction, isThread)) === 0)
      await transaction.update(commentThreads).set({ imageKey: "" }).where(isThread);
  });
}

export function resolveThread(
  context: ServerContext,
  participant: Participant,
  { id, isResolved }: { id: string; isResolved: boolean },
): Promise<string> {
  return changeComment(context, participant, id, (transaction, { thread }) =>
    transaction.update(commentThreads).set({ isResolved }).where(eq(commentThreads.id, thread.id)),
  );
}

export async function markCommentRead(
  context: ServerContext,
  participant: Participant,
  { id, userId }: { id: string; userId: string },
): Promise<void> {
  await changeComment(context, participant, id, (transaction, { comment }) =>
    transaction
      .insert(commentReads)
      .values({ userId, threadId: comment.threadId, sequence: comment.sequence })
      .onConflictDoUpdate({
        target: [commentReads.threadId, commentReads.userId],
        set: { sequence: sql`greatest(${commentReads.sequence}, excluded.sequence)` },
      }),
  );
}
