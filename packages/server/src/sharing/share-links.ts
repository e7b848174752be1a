import { randomUUID } from "node:crypto";
import { hash } from "@node-rs/argon2";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createHistory } from "@taptrail/core/play/history";
import { listScreensToPreload } from "@taptrail/core/play/nearest-screens";
import { createScopedPrototype } from "@taptrail/core/play/prototype-scope";
import type { ActivityVerb } from "@taptrail/protocol/activity";
import { COMMENTS_TOPIC } from "@taptrail/protocol/comment-limits";
import { ApiError } from "@taptrail/protocol/errors";
import {
  getShareLinksQueryKey,
  SHARE_LIMITS,
  type LinkOptions,
  type ShareLink,
} from "@taptrail/protocol/routes/sharing";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { users } from "../auth/tables";
import { generateToken } from "../auth/tokens";
import { runDocumentTransaction } from "../content/document-transaction";
import { findProjectUnchecked, readProject } from "../content/read-document";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, type Transaction } from "../database/connection";
import { requestAvifTiles } from "../media/avif-tiles";
import { authorizeOrg } from "../orgs/access";
import { getLinkPath } from "./link-access";
import { checkLinkOptions } from "./link-options";
import { shareLinks, type ShareLinkRow } from "./tables";

/** A user who may manage the links of one project. */
interface LinkEditor {
  userId: string;
  view: ProjectView;
}

interface EditedLink {
  link: ShareLink;
  editor: LinkEditor;
}

interface NewLink extends LinkOptions {
  id?: string;
  projectId: string;
}

/** Oldest first. */
async function selectLinks(
  { database, publicUrl }: ServerContext,
  condition: SQL | undefined,
): Promise<ShareLink[]> {
  const rows = await database
    .select({ link: shareLinks, creatorName: users.displayName })
    .from(shareLinks)
    .leftJoin(users, eq(users.id, shareLinks.creatorId))
    .where(condition)
    .orderBy(shareLinks.createdAt);
  return rows.map(({ link, creatorName }) => {
    const { passwordHash, ...fields } = link;
    return {
      ...fields,
      creatorName,
      url: publicUrl + getLinkPath(link),
      hasPassword: passwordHash !== null,
    };
  });
}

function matchActiveLinks(projectId: string): SQL | undefined {
  return and(eq(shareLinks.projectId, projectId), eq(shareLinks.revoked, false));
}

async function authorizeEditor(
  context: ServerContext,
  userId: string,
  projectId: string,
): Promise<LinkEditor> {
  const view = await findProjectUnchecked(context, projectId);
  if (!view) throw new ApiError("invalid", "This project no longer exists");
  const { orgId } = view.project;
  await authorizeOrg(context.database, { orgId, userId, permission: "share-links.manage" });
  return { userId, view };
}

/** Covers the screens that a visitor loads first. The others are encoded on their first request. */
function requestPreloadedAvifTiles(
  context: ServerContext,
  view: ProjectView,
  link: ShareLink,
): Promise<void> {
  const prototype = createScopedPrototype(view, link);
  const screens = listScreensToPreload(prototype, createHistory(prototype));
  return requestAvifTiles(
    context,
    screens.map((screen) => screen.imageKey),
  );
}

async function readLink(context: ServerContext, id: string): Promise<ShareLink> {
  const [link] = await selectLinks(context, eq(shareLinks.id, id));
  if (!link) throw new ApiError("invalid", "This link no longer exists");
  return link;
}

export async function authorizeLinkEditor(
  context: ServerContext,
  userId: string,
  linkId: string,
): Promise<EditedLink> {
  const link = await readLink(context, linkId);
  return { link, editor: await authorizeEditor(context, userId, link.projectId) };
}

/** Records activity and publishes events for the link that `write` returns. A repeat returns none. */
async function commitLinkChange(
  { database, clock, eventBus }: ServerContext,
  { userId, view }: LinkEditor,
  verb: ActivityVerb,
  write: (transaction: Transaction) => Promise<ShareLinkRow[]>,
): Promise<void> {
  const { id: projectId, orgId } = view.project;
  const linkId = await runDocumentTransaction(database, projectId, async (transaction) => {
    const [row] = await write(transaction);
    if (!row) return null;
    await recordActivity(transaction, { orgId, actorId: userId, at: getTimestamp(clock) }, [
      { verb, objectType: "share-link", objectId: row.id, objectName: "", projectId },
    ]);
    return row.id;
  });
  if (linkId) eventBus.publish({ type: "link.changed", linkId });
  const queryKey = getShareLinksQueryKey(projectId);
  eventBus.publish({ type: "activity", orgId }, { type: "invalidated", orgId, queryKey });
}

export async function listLinks(
  context: ServerContext,
  userId: string,
  projectId: string,
): Promise<ShareLink[]> {
  await readProject(context, projectId, { userId, permission: "share-links.manage" });
  return selectLinks(context, matchActiveLinks(projectId));
}

export async function createLink(
  context: ServerContext,
  userId: string,
  { id = randomUUID(), projectId, password, ...settings }: NewLink,
): Promise<ShareLink> {
  const editor = await authorizeEditor(context, userId, projectId);
  await checkLinkOptions(context, editor.view, settings);
  const passwordHash = password ? await hash(password) : null;
  await commitLinkChange(context, editor, "created", async (transaction) => {
    await acquireLock(transaction, `share-links/${projectId}`);
    const matchRepeat = and(eq(shareLinks.id, id), eq(shareLinks.projectId, projectId));
    if ((await transaction.$count(shareLinks, matchRepeat)) > 0) return [];
    const activeCount = await transaction.$count(shareLinks, matchActiveLinks(projectId));
    if (activeCount >= SHARE_LIMITS.activeLinksPerProject)
      throw new ApiError("invalid", `This project has ${activeCount} links. Revoke one first.`);
    const createdAt = getTimestamp(context.clock);
    return transaction
      .insert(shareLinks)
      .values({
        ...settings,
        id,
        projectId,
        token: generateToken(),
        passwordHash,
        createdAt,
        creatorId: userId,
      })
      .returning();
  });
  const link = await readLink(context, id);
  await requestPreloadedAvifTiles(context, editor.view, link);
  return link;
}

function updateActiveLink(
  transaction: Transaction,
  { id, projectId }: ShareLink,
  values: Partial<ShareLinkRow>,
): Promise<ShareLinkRow[]> {
  return transaction
    .update(shareLinks)
    .set({ ...values, version: sql`${shareLinks.version} + 1` })
    .where(and(eq(shareLinks.id, id), matchActiveLinks(projectId)))
    .returning();
}

function getUpdateVerb(password: LinkOptions["password"]): ActivityVerb {
  if (password === undefined) return "updated";
  return password === null ? "password-removed" : "password-set";
}

export async function updateLink(
  context: ServerContext,
  { link, editor }: EditedLink,
  { password, ...settings }: LinkOptions,
): Promise<ShareLink> {
  if (link.revoked) throw new ApiError("invalid", "This link has been revoked");
  await checkLinkOptions(context, editor.view, settings, link);
  // Drizzle leaves a column alone when its value is undefined.
  const passwordHash = password && (await hash(password));
  await commitLinkChange(context, editor, getUpdateVerb(password), (transaction) =>
    updateActiveLink(transaction, link, { ...settings, passwordHash }),
  );
  if (link.commentsEnabled || settings.commentsEnabled)
    context.eventBus.publish({ type: "link.changed", linkId: link.id, topic: COMMENTS_TOPIC });
  return readLink(context, link.id);
}

export async function revokeLink(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<ShareLink> {
  const { link, editor } = await authorizeLinkEditor(context, userId, id);
  await commitLinkChange(context, editor, "revoked", (transaction) =>
    updateActiveLink(transaction, link, { revoked: true }),
  );
  return readLink(context, id);
}
