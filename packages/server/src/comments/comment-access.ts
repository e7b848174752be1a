import type { ProjectView } from "@taptrail/core/documents/project-view";
import { VISITOR_KEY_HEADER } from "@taptrail/protocol/comment-limits";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission } from "@taptrail/protocol/roles";
import { and, eq, type SQL } from "drizzle-orm";
import type { Request } from "express";
import { hashToken } from "../auth/tokens";
import { findProjectUnchecked } from "../content/read-document";
import { screens } from "../content/tables";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { authorizeOrg } from "../orgs/access";
import { authorizeVisitor } from "../sharing/link-access";
import { readLinkPrototype } from "../sharing/link-prototype";
import { comments, commentThreads, type CommentRow, type ThreadRow } from "./tables";

export type VisibleScreen = Pick<Screen, "id" | "imageKey" | "width" | "height" | "footerPx">;

/** A member or a visitor, with all that decides which threads they reach. */
export interface Participant {
  orgId: string;
  projectId: string;
  /** The screens as this participant sees them. Threads on other screens do not exist for them. */
  screensById: ReadonlyMap<string, VisibleScreen>;
  /** Null for a visitor. */
  userId: string | null;
  /** Null for a member. */
  linkId: string | null;
  visitorKeyHash: string | null;
  canDeleteAny: boolean;
}

export function matchReadableThreads({ projectId, linkId }: Participant): SQL | undefined {
  return and(
    eq(commentThreads.projectId, projectId),
    linkId === null ? undefined : eq(commentThreads.linkId, linkId),
  );
}

export function isAuthor(
  { userId, visitorKeyHash }: Participant,
  comment: Pick<CommentRow, "authorId" | "visitorKeyHash">,
): boolean {
  if (userId !== null) return comment.authorId === userId;
  return visitorKeyHash !== null && comment.visitorKeyHash === visitorKeyHash;
}

export function createMissingCommentError(): ApiError {
  return new ApiError("invalid", "This comment no longer exists");
}

export function createMissingScreenError(): ApiError {
  return new ApiError("invalid", "This screen no longer exists", { field: "screenId" });
}

export async function authorizeMember(
  { database }: ServerContext,
  userId: string,
  { project, screensById }: ProjectView,
): Promise<Participant> {
  const { id: projectId, orgId } = project;
  const role = await authorizeOrg(database, { orgId, userId, permission: "content.read" });
  const canDeleteAny = hasPermission(role, "content.write");
  return {
    orgId,
    projectId,
    screensById,
    userId,
    linkId: null,
    visitorKeyHash: null,
    canDeleteAny,
  };
}

export async function authorizeMemberForScreen(
  context: ServerContext,
  userId: string,
  screenId: string,
): Promise<Participant> {
  const [screen] = await context.database
    .select({ projectId: screens.projectId })
    .from(screens)
    .where(eq(screens.id, screenId));
  const view = screen && (await findProjectUnchecked(context, screen.projectId));
  if (!view) throw createMissingScreenError();
  return authorizeMember(context, userId, view);
}

export async function authorizeMemberForComment(
  context: ServerContext,
  userId: string,
  commentId: string,
): Promise<Participant> {
  const record = await findCommentRecord(context.database, eq(comments.id, commentId));
  const view = record && (await findProjectUnchecked(context, record.thread.projectId));
  if (!view) throw createMissingCommentError();
  return authorizeMember(context, userId, view);
}

export async function authorizeCommentingVisitor(
  context: ServerContext,
  token: string,
  request: Request,
): Promise<Participant> {
  const record = await authorizeVisitor(context, token, request);
  const { link, project } = record;
  if (!link.commentsEnabled) throw new ApiError("forbidden", "This link doesn't take comments");
  const { prototype } = await readLinkPrototype(context, record);
  const visitorKey = request.get(VISITOR_KEY_HEADER);
  return {
    orgId: project.orgId,
    projectId: link.projectId,
    screensById: new Map(prototype.screens.map((screen) => [screen.id, screen])),
    userId: null,
    linkId: link.id,
    visitorKeyHash: visitorKey ? hashToken(`${link.id}/${visitorKey}`) : null,
    canDeleteAny: false,
  };
}

export interface CommentRecord {
  comment: CommentRow;
  thread: ThreadRow;
}

export async function findCommentRecord(
  executor: Executor,
  condition: SQL | undefined,
): Promise<CommentRecord | undefined> {
  const [record] = await executor
    .select({ comment: comments, thread: commentThreads })
    .from(comments)
    .innerJoin(commentThreads, eq(commentThreads.id, comments.threadId))
    .where(condition);
  return record;
}

/** Includes a deleted comment. One that is beyond the participant's reach counts as missing. */
export async function readCommentRecord(
  executor: Executor,
  participant: Participant,
  commentId: string,
): Promise<CommentRecord> {
  const condition = and(eq(comments.id, commentId), matchReadableThreads(participant));
  const record = await findCommentRecord(executor, condition);
  if (!record || !participant.screensById.has(record.thread.screenId))
    throw createMissingCommentError();
  return record;
}
