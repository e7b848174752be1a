import { createHash } from "node:crypto";
import { estimatePin } from "@taptrail/core/comments/pin-position";
import { hasComments } from "@taptrail/core/comments/threads";
import type { Thread, ThreadChanges, ThreadComment } from "@taptrail/protocol/comments";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { and, eq, gt, inArray, max, sql, type SQL } from "drizzle-orm";
import { users } from "../auth/tables";
import { runTransaction, type Database, type Executor } from "../database/connection";
import { images } from "../media/tables";
import { shareLinks } from "../sharing/tables";
import {
  createMissingCommentError,
  isAuthor,
  matchReadableThreads,
  type Participant,
  type VisibleScreen,
} from "./comment-access";
import { commentReads, comments, commentThreads, type CommentRow, type ThreadRow } from "./tables";

/** The result of `computeContextHash`, and the highest revision of a thread. */
const REVISION_PATTERN = /^(\w+)-(\d{1,15})$/;

const LINK_COLUMNS = { id: shareLinks.id, name: shareLinks.name, revoked: shareLinks.revoked };

type Pin = Pick<Thread, "x" | "y" | "earlierImage" | "isPinEstimated">;

function getPin(row: ThreadRow, screen: VisibleScreen, sourceImage?: ScreenImage): Pin {
  const origin = { x: row.x, y: row.y };
  if (row.imageKey === screen.imageKey || !sourceImage)
    return { ...origin, earlierImage: null, isPinEstimated: false };
  const position = row.positions.find(({ imageKey }) => imageKey === screen.imageKey);
  const { x, y } = position ?? estimatePin(origin, sourceImage, screen);
  const isPinEstimated = position?.isEstimated ?? true;
  return { x, y, earlierImage: { ...sourceImage, ...origin }, isPinEstimated };
}

/** A member may have typed their address as their name. */
function omitMailDomain(name: string): string {
  return name.replace(/@\S+/g, "") || "Team member";
}

function serializeComment(
  participant: Participant,
  row: CommentRow,
  memberName: string | null,
): ThreadComment {
  const isForVisitor = participant.linkId !== null;
  return {
    id: row.id,
    text: row.text ?? "",
    authorName:
      row.visitorName ?? (memberName && isForVisitor ? omitMailDomain(memberName) : memberName),
    isVisitor: row.visitorName !== null,
    isOwn: isAuthor(participant, row),
    isEdited: row.isEdited,
    createdAt: row.createdAt,
  };
}

async function readEarlierImages(
  executor: Executor,
  { orgId, screensById }: Participant,
  rows: ThreadRow[],
): Promise<Map<string, ScreenImage>> {
  const keys = rows
    .filter((row) => row.imageKey !== screensById.get(row.screenId)?.imageKey)
    .map((row) => row.imageKey);
  if (keys.length === 0) return new Map();
  const { key, width, height, placeholder } = images;
  const imageRows = await executor
    .select({ imageKey: key, width, height, placeholder })
    .from(images)
    .where(and(eq(images.orgId, orgId), inArray(key, [...new Set(keys)])));
  return new Map(imageRows.map((image) => [image.imageKey, image]));
}

/** The one serializer of threads. Oldest first, and with those whose comments are all deleted. */
async function listThreads(
  executor: Executor,
  participant: Participant,
  filter: SQL,
): Promise<Thread[]> {
  const { userId, screensById } = participant;
  const isOwnRead = sql`${commentReads.userId} = ${userId}`;
  const rows = await executor
    .select({
      comment: comments,
      thread: commentThreads,
      memberName: users.displayName,
      link: LINK_COLUMNS,
      readSequence: commentReads.sequence,
    })
    .from(commentThreads)
    .innerJoin(comments, eq(comments.threadId, commentThreads.id))
    .leftJoin(users, eq(users.id, comments.authorId))
    .leftJoin(shareLinks, eq(shareLinks.id, commentThreads.linkId))
    .leftJoin(commentReads, and(eq(commentReads.threadId, commentThreads.id), isOwnRead))
    .where(and(matchReadableThreads(participant), filter))
    .orderBy(comments.sequence);
  const imagesByKey = await readEarlierImages(
    executor,
    participant,
    rows.map((row) => row.thread),
  );

  const threadsById = new Map<string, Thread>();
  for (const { comment, thread: row, memberName, link, readSequence } of rows) {
    const screen = screensById.get(row.screenId);
    if (!screen) continue;
    const fields = serializeComment(participant, comment, memberName);
    const isUnread =
      userId !== null &&
      !fields.isOwn &&
      comment.text !== null &&
      comment.sequence > (readSequence ?? 0);
    const thread = threadsById.get(row.id);
    if (thread) {
      if (comment.text !== null) thread.replies.push(fields);
      thread.isUnread ||= isUnread;
      continue;
    }
    const { number, screenId, isResolved } = row;
    const pin = getPin(row, screen, imagesByKey.get(row.imageKey));
    threadsById.set(row.id, {
      ...fields,
      ...pin,
      number,
      screenId,
      isResolved,
      isUnread,
      link,
      replies: [],
    });
  }
  return [...threadsById.values()];
}

export async function readThread(
  executor: Executor,
  participant: Participant,
  threadId: string,
): Promise<Thread> {
  const [thread] = await listThreads(executor, participant, eq(commentThreads.id, threadId));
  if (!thread) throw createMissingCommentError();
  return thread;
}

/** Covers what alters threads without raising their revisions: screens, authors and links. */
async function computeContextHash(executor: Executor, participant: Participant): Promise<string> {
  const authors = await executor
    .selectDistinct({ id: users.id, name: users.displayName })
    .from(commentThreads)
    .innerJoin(comments, eq(comments.threadId, commentThreads.id))
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(matchReadableThreads(participant))
    .orderBy(users.id);
  const links = await executor
    .select(LINK_COLUMNS)
    .from(shareLinks)
    .where(eq(shareLinks.projectId, participant.projectId))
    .orderBy(shareLinks.id);
  const screens = [...participant.screensById.values()].map(({ id, imageKey }) => id + imageKey);
  const json = JSON.stringify([authors, links, screens.sort()]);
  return createHash("sha256").update(json).digest("hex").slice(0, 24);
}

/** The changes after the revision `since`, or every thread when that revision is of no use. */
export function readThreadChanges(
  database: Database,
  participant: Participant,
  since = "",
): Promise<ThreadChanges> {
  async function readChanges(executor: Executor): Promise<ThreadChanges> {
    const contextHash = await computeContextHash(executor, participant);
    const [, knownHash, knownRevision] = REVISION_PATTERN.exec(since) ?? [];
    const [latest] = await executor
      .select({ revision: max(commentThreads.revision) })
      .from(commentThreads)
      .where(matchReadableThreads(participant));
    const latestRevision = latest?.revision ?? 0;
    // A reader is ahead of a database that was restored from a backup.
    const isComplete = knownHash !== contextHash || Number(knownRevision) > latestRevision;
    const isChanged = gt(commentThreads.revision, isComplete ? 0 : Number(knownRevision));
    const threads = await listThreads(executor, participant, isChanged);
    const removedThreads = isComplete ? [] : threads.filter((thread) => !hasComments(thread));
    return {
      items: threads.filter(hasComments),
      nextCursor: null,
      revision: `${contextHash}-${latestRevision}`,
      isComplete,
      removedIds: removedThreads.map(({ id }) => id),
    };
  }

  return runTransaction(database, readChanges, "snapshot");
}
