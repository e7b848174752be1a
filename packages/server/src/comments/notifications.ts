import { and, eq, inArray, isNotNull, isNull, lte, max, min, or, sql } from "drizzle-orm";
import { users } from "../auth/tables";
import { projects, screens } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import type { Executor, Transaction } from "../database/connection";
import { getMailFailure } from "../mail/mail-error";
import { memberships } from "../orgs/tables";
import { shareLinks } from "../sharing/tables";
import { composeCommentMail, type MailedComment } from "./comment-mail";
import { isCommentMailEnabled } from "./mail-settings";
import {
  commentNotifications as notifications,
  commentReads,
  comments,
  commentThreads,
  type CommentRow,
} from "./tables";

/** A batch is sent once no comment has joined it for this long, or at its maximum age. */
const BATCH_IDLE_MS = 2 * 60_000;
const MAX_BATCH_AGE_MS = 15 * 60_000;

/** One user's waiting notifications about one project. */
interface Batch {
  user: { id: string; email: string };
  commentIds: string[];
}

/** Notifies the creator of the thread's link and the members who wrote in it, except the author. */
export async function queueNotifications(
  transaction: Transaction,
  { id, threadId, authorId }: Pick<CommentRow, "id" | "threadId" | "authorId">,
): Promise<void> {
  const rows = await transaction
    .selectDistinct({ memberId: comments.authorId, creatorId: shareLinks.creatorId })
    .from(commentThreads)
    .innerJoin(comments, eq(comments.threadId, commentThreads.id))
    .leftJoin(shareLinks, eq(shareLinks.id, commentThreads.linkId))
    .where(eq(commentThreads.id, threadId));
  const values = [...new Set(rows.flatMap((row) => [row.memberId, row.creatorId]))].flatMap(
    (userId) => (userId === null || userId === authorId ? [] : { userId, commentId: id }),
  );
  if (values.length > 0) await transaction.insert(notifications).values(values);
}

function listDueBatches({ database, clock }: ServerContext): Promise<Batch[]> {
  return database
    .select({
      user: { id: users.id, email: users.email },
      commentIds: sql<string[]>`array_agg(${comments.id})`,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(comments, eq(comments.id, notifications.commentId))
    .innerJoin(commentThreads, eq(commentThreads.id, comments.threadId))
    .groupBy(users.id, commentThreads.projectId)
    .having(
      or(
        lte(max(comments.createdAt), getTimestamp(clock, -BATCH_IDLE_MS)),
        lte(min(comments.createdAt), getTimestamp(clock, -MAX_BATCH_AGE_MS)),
      ),
    );
}

/** Leaves out what has been deleted or read, and everything for a user who has left the org. */
function listUnreadComments(
  executor: Executor,
  userId: string,
  commentIds: string[],
): Promise<MailedComment[]> {
  return executor
    .select({
      threadId: comments.threadId,
      text: sql<string>`${comments.text}`,
      visitorName: comments.visitorName,
      memberName: users.displayName,
      screen: { id: screens.id, name: screens.name },
      project: { id: projects.id, name: projects.name },
    })
    .from(comments)
    .innerJoin(commentThreads, eq(commentThreads.id, comments.threadId))
    .innerJoin(screens, and(eq(screens.id, commentThreads.screenId), isNull(screens.deletedAt)))
    .innerJoin(projects, and(eq(projects.id, screens.projectId), isNull(projects.deletedAt)))
    .innerJoin(
      memberships,
      and(eq(memberships.orgId, projects.orgId), eq(memberships.userId, userId)),
    )
    .leftJoin(users, eq(users.id, comments.authorId))
    .leftJoin(
      commentReads,
      and(eq(commentReads.threadId, comments.threadId), eq(commentReads.userId, userId)),
    )
    .where(
      and(
        inArray(comments.id, commentIds),
        isNotNull(comments.text),
        sql`${comments.sequence} > coalesce(${commentReads.sequence}, 0)`,
      ),
    )
    .orderBy(comments.sequence);
}

async function sendBatch(context: ServerContext, { user, commentIds }: Batch): Promise<void> {
  const { database, mailer, logger } = context;
  // Deleting the rows claims them, so that overlapping runs send each comment once.
  const claimedRows = await database
    .delete(notifications)
    .where(and(eq(notifications.userId, user.id), inArray(notifications.commentId, commentIds)))
    .returning();
  if (!(await isCommentMailEnabled(database, user.id))) return;
  const claimedIds = claimedRows.map((row) => row.commentId);
  const [firstComment, ...otherComments] = await listUnreadComments(database, user.id, claimedIds);
  if (!firstComment) return;
  try {
    await mailer.sendMail(composeCommentMail(context, user, [firstComment, ...otherComments]));
  } catch (error) {
    logger.warn({ err: error, userId: user.id }, "comment mail failed");
    if (getMailFailure(error) === "unsent")
      await database.insert(notifications).values(claimedRows);
  }
}

export async function sendDueCommentMails(context: ServerContext): Promise<void> {
  for (const batch of await listDueBatches(context)) await sendBatch(context, batch);
}
