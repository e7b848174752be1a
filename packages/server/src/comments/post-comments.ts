import { COMMENT_LIMITS } from "@taptrail/protocol/comment-limits";
import type { NewReply, NewThread } from "@taptrail/protocol/comments";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { ApiError } from "@taptrail/protocol/errors";
import { and, count, eq, isNotNull, isNull, max, type SQL } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { screens } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import { snapshotRows } from "../snapshots/tables";
import {
  createMissingCommentError,
  createMissingScreenError,
  findCommentRecord,
  matchReadableThreads,
  readCommentRecord,
  type Participant,
  type VisibleScreen,
} from "./comment-access";
import { followPinsJob } from "./follow-pins";
import { queueNotifications } from "./notifications";
import { comments, commentThreads } from "./tables";
import { runThreadTransaction } from "./thread-transaction";

/** A visitor's comment has an `authorName`. */
type Signed<Fields> = Fields & { authorName?: string };

function matchAudience({
  projectId,
  linkId,
}: Pick<Participant, "projectId" | "linkId">): SQL | undefined {
  return and(
    eq(commentThreads.projectId, projectId),
    linkId === null ? isNull(commentThreads.linkId) : eq(commentThreads.linkId, linkId),
  );
}

export async function countComments(
  transaction: Transaction,
  threadFilter: SQL | undefined,
): Promise<number> {
  const [row] = await transaction
    .select({ commentCount: count() })
    .from(comments)
    .innerJoin(commentThreads, eq(commentThreads.id, comments.threadId))
    .where(and(threadFilter, isNotNull(comments.text)));
  return row?.commentCount ?? 0;
}

async function checkAudienceLimit(
  transaction: Transaction,
  audience: SQL | undefined,
): Promise<void> {
  const maxCount = COMMENT_LIMITS.commentsPerAudience;
  if ((await countComments(transaction, audience)) < maxCount) return;
  const message = `There are already ${maxCount.toLocaleString("en")} comments here, which is the limit`;
  throw new ApiError("invalid", message);
}

/** An id that is taken in another thread is no repeat, and the primary key then refuses it. */
async function isRepeat(
  transaction: Transaction,
  participant: Participant,
  { id, threadId }: { id: string; threadId: string },
): Promise<boolean> {
  const isSameComment = and(eq(comments.id, id), eq(comments.threadId, threadId));
  const condition = and(isSameComment, matchReadableThreads(participant));
  return (await findCommentRecord(transaction, condition)) !== undefined;
}

/** Readers of a thread can load its image, so `imageKey` counts only if the screen once had it. */
async function resolveImageKey(
  transaction: Transaction,
  screen: VisibleScreen,
  imageKey = screen.imageKey,
): Promise<string> {
  if (imageKey === screen.imageKey) return imageKey;
  const isEarlierState = and(
    eq(snapshotRows.rowId, screen.id),
    eq(snapshotRows.imageKey, imageKey),
  );
  return (await transaction.$count(snapshotRows, isEarlierState)) > 0 ? imageKey : screen.imageKey;
}

/** A link that holds a version still shows a deleted screen, where the team would see no comment. */
async function readLiveScreen(
  transaction: Transaction,
  id: string,
): Promise<Pick<Screen, "name" | "imageKey">> {
  const [screen] = await transaction
    .select({ name: screens.name, imageKey: screens.imageKey })
    .from(screens)
    .where(and(eq(screens.id, id), isNull(screens.deletedAt)));
  if (!screen)
    throw new ApiError("invalid", "This screen has been deleted, so it takes no more comments");
  return screen;
}

async function insertComment(
  { clock }: ServerContext,
  transaction: Transaction,
  { userId, visitorKeyHash }: Participant,
  { id, threadId, text, authorName }: Signed<NewReply> & { threadId: string },
): Promise<void> {
  await transaction.insert(comments).values({
    id,
    threadId,
    text,
    authorId: userId,
    visitorName: authorName,
    visitorKeyHash,
    createdAt: getTimestamp(clock),
  });
  await queueNotifications(transaction, { id, threadId, authorId: userId });
}

async function insertThread(
  context: ServerContext,
  transaction: Transaction,
  participant: Participant,
  newThread: Signed<NewThread>,
): Promise<void> {
  const { orgId, projectId, linkId, userId } = participant;
  const { id, screenId, x, y } = newThread;
  const visibleScreen = participant.screensById.get(screenId);
  if (!visibleScreen) throw createMissingScreenError();
  const screen = await readLiveScreen(transaction, screenId);
  await checkAudienceLimit(transaction, matchAudience(participant));

  const imageKey = await resolveImageKey(transaction, visibleScreen, newThread.imageKey);
  const [latest] = await transaction
    .select({ number: max(commentThreads.number) })
    .from(commentThreads)
    .where(matchAudience(participant));
  const number = (latest?.number ?? 0) + 1;
  await transaction
    .insert(commentThreads)
    .values({ id, projectId, screenId, linkId, number, imageKey, x, y });
  await insertComment(context, transaction, participant, { ...newThread, threadId: id });
  if (imageKey !== screen.imageKey)
    await context.jobQueue.enqueue(transaction, followPinsJob, { screenId });
  await recordActivity(transaction, { orgId, actorId: userId, at: getTimestamp(context.clock) }, [
    {
      verb: userId === null ? "visitor-commented" : "commented",
      objectType: "screen",
      objectId: screenId,
      objectName: screen.name,
      projectId,
      details: { threadId: id },
    },
  ]);
}

export async function postThread(
  context: ServerContext,
  participant: Participant,
  newThread: Signed<NewThread>,
): Promise<string> {
  const { id } = newThread;
  await runThreadTransaction(context, participant, async (transaction) => {
    if (await isRepeat(transaction, participant, { id, threadId: id })) return [];
    await insertThread(context, transaction, participant, newThread);
    return [id];
  });
  context.eventBus.publish({ type: "activity", orgId: participant.orgId });
  return id;
}

export async function postReply(
  context: ServerContext,
  participant: Participant,
  reply: Signed<NewReply> & { threadId: string },
): Promise<string> {
  const { threadId } = reply;
  await runThreadTransaction(context, participant, async (transaction) => {
    const { thread } = await readCommentRecord(transaction, participant, threadId);
    if (await isRepeat(transaction, participant, reply)) return [];
    await readLiveScreen(transaction, thread.screenId);
    const isThread = eq(commentThreads.id, threadId);
    const commentCount = await countComments(transaction, isThread);
    if (commentCount === 0) throw createMissingCommentError();
    if (commentCount >= COMMENT_LIMITS.commentsPerThread)
      throw new ApiError("invalid", `This thread has ${commentCount} comments. Start a new one.`);
    await checkAudienceLimit(transaction, matchAudience(thread));
    await insertComment(context, transaction, participant, reply);
    await transaction.update(commentThreads).set({ isResolved: false }).where(isThread);
    return [threadId];
  });
  return threadId;
}
