import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { compareProjects } from "@taptrail/core/versions/compare";
import { createSnapshotView } from "@taptrail/core/versions/snapshot";
import { ApiError } from "@taptrail/protocol/errors";
import type { SocketEvent } from "@taptrail/protocol/socket-events";
import { getVersionsQueryKey, VERSION_LIMITS } from "@taptrail/protocol/versions";
import { and, desc, eq, isNotNull, isNull, lt, ne, type SQL } from "drizzle-orm";
import { findDocumentHead } from "../content/document-head";
import { runDocumentTransaction } from "../content/document-transaction";
import { projects } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, type Transaction } from "../database/connection";
import { shareLinks } from "../sharing/tables";
import { pruneSnapshots } from "../snapshots/prune-snapshots";
import { saveVersion } from "./save-version";
import { versions } from "./tables";
import { readVersionSnapshot, type OwnedVersion } from "./version-access";
import { unlinkActivityFromVersions } from "./version-activity";

const AUTOMATIC_VERSION_LIFETIME_MS = VERSION_LIMITS.automaticDays * 24 * 60 * 60 * 1000;

type OwnedProject = Pick<OwnedVersion, "orgId" | "projectId">;

export function createVersionsChangedEvent({ orgId, projectId }: OwnedProject): SocketEvent {
  return { type: "invalidated", orgId, queryKey: getVersionsQueryKey(projectId) };
}

/** Runs `write` under the project's document lock, and then tells the org's members to refetch. */
async function changeVersions(
  context: ServerContext,
  project: OwnedProject,
  write: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await runDocumentTransaction(context.database, project.projectId, async (transaction) => {
    await acquireLock(transaction, project.projectId);
    await write(transaction);
  });
  context.eventBus.publish(createVersionsChangedEvent(project));
}

async function checkNamedVersionLimit(
  transaction: Transaction,
  { id, projectId }: Pick<OwnedVersion, "id" | "projectId">,
): Promise<void> {
  const otherNamedCount = await transaction.$count(
    versions,
    and(eq(versions.projectId, projectId), isNotNull(versions.name), ne(versions.id, id)),
  );
  if (otherNamedCount < VERSION_LIMITS.namedCount) return;
  throw new ApiError(
    "invalid",
    `A project can have ${VERSION_LIMITS.namedCount} named versions. Delete one first.`,
  );
}

async function readLockedProject(
  { documentCache }: ServerContext,
  transaction: Transaction,
  projectId: string,
): Promise<ProjectView> {
  const head = await findDocumentHead(transaction, { kind: "project", id: projectId });
  const view = head && selectProjectView(await documentCache.load(transaction, head));
  if (!view) throw new ApiError("not_found", "This project no longer exists");
  return view;
}

/** The project's newest version, or an empty project when it has none. */
async function readLatestSnapshot(
  transaction: Transaction,
  { project }: ProjectView,
): Promise<ProjectView> {
  const [latestVersion] = await transaction
    .select({ snapshotId: versions.snapshotId })
    .from(versions)
    .where(eq(versions.projectId, project.id))
    .orderBy(desc(versions.sequence))
    .limit(1);
  if (latestVersion) return readVersionSnapshot(transaction, latestVersion);
  return createSnapshotView(project.id, { project: [project] });
}

/** A repeat with the same `id` and `projectId` changes nothing. */
export function createNamedVersion(
  context: ServerContext,
  request: OwnedProject & { id: string; name: string; authorId: string },
): Promise<void> {
  const { id, projectId, name, authorId } = request;
  return changeVersions(context, request, async (transaction) => {
    const isSameVersion = and(eq(versions.id, id), eq(versions.projectId, projectId));
    if ((await transaction.$count(versions, isSameVersion)) > 0) return;
    await checkNamedVersionLimit(transaction, request);
    const view = await readLockedProject(context, transaction, projectId);
    await saveVersion(
      transaction,
      view,
      { id, name, reason: "manual", authorId, createdAt: getTimestamp(context.clock) },
      compareProjects(await readLatestSnapshot(transaction, view), view),
    );
  });
}

export function nameVersion(
  context: ServerContext,
  version: OwnedVersion,
  name: string,
): Promise<void> {
  return changeVersions(context, version, async (transaction) => {
    await checkNamedVersionLimit(transaction, version);
    await transaction.update(versions).set({ name }).where(eq(versions.id, version.id));
  });
}

function deleteVersions(
  context: ServerContext,
  project: OwnedProject,
  condition: SQL | undefined,
): Promise<void> {
  return changeVersions(context, project, async (transaction) => {
    const deletedVersions = await transaction
      .delete(versions)
      .where(and(eq(versions.projectId, project.projectId), condition))
      .returning({ id: versions.id });
    const deletedIds = deletedVersions.map(({ id }) => id);
    await unlinkActivityFromVersions(transaction, project.orgId, deletedIds);
    await pruneSnapshots(transaction, project.projectId);
  });
}

export async function deleteVersion(context: ServerContext, version: OwnedVersion): Promise<void> {
  const isHolder = and(
    eq(shareLinks.projectId, version.projectId),
    eq(shareLinks.versionId, version.id),
    eq(shareLinks.revoked, false),
  );
  if ((await context.database.$count(shareLinks, isHolder)) > 0)
    throw new ApiError(
      "invalid",
      "A share link is held at this version. Change or revoke the link first.",
    );
  return deleteVersions(context, version, eq(versions.id, version.id));
}

export async function purgeExpiredVersions(context: ServerContext): Promise<void> {
  const cutoff = getTimestamp(context.clock, -AUTOMATIC_VERSION_LIFETIME_MS);
  const isExpired = and(isNull(versions.name), lt(versions.createdAt, cutoff));
  const affectedProjects = await context.database
    .selectDistinct({ projectId: projects.id, orgId: projects.orgId })
    .from(versions)
    .innerJoin(projects, eq(projects.id, versions.projectId))
    .where(isExpired);
  for (const project of affectedProjects) await deleteVersions(context, project, isExpired);
}
