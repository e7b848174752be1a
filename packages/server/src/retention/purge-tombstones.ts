import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import {
  ENTITIES,
  ENTITY_NAMES,
  listReferences,
  type EntityName,
} from "@taptrail/protocol/entities/registry";
import { and, eq, inArray, lt, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { activityEvents } from "../activity/tables";
import { deleteChangeLog } from "../content/change-log";
import { ENTITY_TABLES, getScopeColumn } from "../content/row-store";
import { changes, hotspots, projects, tests } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "../database/connection";
import { deleteRowsWithImages } from "../media/purge-images";
import { orgs } from "../orgs/tables";
import { pruneSnapshots } from "../snapshots/prune-snapshots";
import { enqueueTestAudioDeletion } from "../usability/deletion";
import { purgeFolders } from "./purge-folders";
import { purgeOrphans } from "./purge-orphans";

type ProjectRow = typeof projects.$inferSelect;

const PURGED_ENTITIES = ENTITY_NAMES.filter(
  (entity) => ENTITIES[entity].retention === "restore-window",
);

function matchExpiredRows(entity: EntityName, projectId: string, cutoff: string): SQL | undefined {
  return and(eq(getScopeColumn(entity), projectId), lt(ENTITY_TABLES[entity].deletedAt, cutoff));
}

async function listAffectedProjectIds(
  { database }: ServerContext,
  orgId: string,
  cutoff: string,
): Promise<Set<string>> {
  const projectIds = new Set<string>();
  const orgProjectIds = database
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.orgId, orgId));
  for (const entity of PURGED_ENTITIES) {
    const table = ENTITY_TABLES[entity];
    const rows = await database
      .selectDistinct({ id: getScopeColumn(entity) })
      .from(table)
      .where(and(inArray(getScopeColumn(entity), orgProjectIds), lt(table.deletedAt, cutoff)));
    for (const { id } of rows) projectIds.add(id);
  }
  return projectIds;
}

/** A reference may name a tombstone, but a copy of a row that names a missing one is refused. */
async function resolveExpiredReferences(
  transaction: Transaction,
  entity: EntityName,
  projectId: string,
  cutoff: string,
): Promise<void> {
  const table = ENTITY_TABLES[entity];
  for (const { field, onPurge, entity: referencedEntity } of listReferences(entity)) {
    const referencedTable = ENTITY_TABLES[referencedEntity];
    const expiredIds = transaction
      .select({ id: referencedTable.id })
      .from(referencedTable)
      .where(matchExpiredRows(referencedEntity, projectId, cutoff));
    const column = sql`${sql.identifier(toSnakeCase(field))}`;
    const isAffected = and(eq(getScopeColumn(entity), projectId), inArray(column, expiredIds));
    if (onPurge === "delete") await transaction.delete(table).where(isAffected);
    if (onPurge === "clear")
      await transaction
        .update(table)
        .set({ [field]: null })
        .where(isAffected);
  }
}

/** A hotspot's conflicts can quote its URL, and are recorded against its screen with no hotspot id. */
async function deleteHotspotConflicts(
  transaction: Transaction,
  { id, orgId }: ProjectRow,
  cutoff: string,
): Promise<void> {
  const screenIds = transaction
    .select({ id: hotspots.screenId })
    .from(hotspots)
    .where(matchExpiredRows("hotspot", id, cutoff));
  await transaction
    .delete(activityEvents)
    .where(
      and(
        eq(activityEvents.orgId, orgId),
        lt(activityEvents.at, cutoff),
        inArray(activityEvents.objectId, screenIds),
        sql`${activityEvents.details} #>> '{conflict,entity}' = 'hotspot'`,
      ),
    );
}

async function deleteExpiredRows(
  transaction: Transaction,
  project: ProjectRow,
  cutoff: string,
): Promise<void> {
  const { id: projectId } = project;
  await deleteHotspotConflicts(transaction, project, cutoff);
  for (const entity of PURGED_ENTITIES)
    await resolveExpiredReferences(transaction, entity, projectId, cutoff);
  for (const entity of PURGED_ENTITIES)
    await transaction
      .delete(ENTITY_TABLES[entity])
      .where(matchExpiredRows(entity, projectId, cutoff));
  await pruneSnapshots(transaction, projectId);
  // A version with no logged change makes every cache and client load the document again.
  await transaction
    .update(projects)
    .set({ version: project.version + 1 })
    .where(eq(projects.id, projectId));
}

async function purgeProject(
  context: ServerContext,
  transaction: Transaction,
  projectId: string,
  cutoff: string,
): Promise<void> {
  await acquireLock(transaction, projectId);
  const [project] = await transaction.select().from(projects).where(eq(projects.id, projectId));
  if (!project) return;
  const isProjectExpired = project.deletedAt !== null && project.deletedAt < cutoff;
  const expiredTests = await transaction
    .select({ id: tests.id })
    .from(tests)
    .where(
      and(
        eq(tests.projectId, projectId),
        isProjectExpired ? undefined : lt(tests.deletedAt, cutoff),
      ),
    );
  await enqueueTestAudioDeletion(
    context,
    transaction,
    expiredTests.map(({ id }) => id),
  );
  await deleteChangeLog(transaction, project.orgId, { kind: "project", id: projectId });
  await deleteRowsWithImages(context, transaction, project.orgId, async () => {
    if (isProjectExpired) await transaction.delete(projects).where(eq(projects.id, projectId));
    else await deleteExpiredRows(transaction, project, cutoff);
  });
}

/** Erases what was deleted in an org before `cutoff`, with every copy of its text. */
export async function purgeOrgTombstones(
  context: ServerContext,
  orgId: string,
  cutoff: string,
): Promise<void> {
  const { database } = context;
  for (const projectId of await listAffectedProjectIds(context, orgId, cutoff)) {
    await runTransaction(database, (transaction) =>
      purgeProject(context, transaction, projectId, cutoff),
    );
  }
  await runTransaction(database, (transaction) => purgeFolders(transaction, orgId, cutoff));
  await purgeOrphans(database, orgId);
}

/** Deletes the rows that can no longer be restored, and the change log of the same age. */
export async function purgeTombstones(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const cutoff = getTimestamp(clock, -RESTORE_WINDOW_MS);
  await database.delete(changes).where(lt(changes.createdAt, cutoff));
  const errors: unknown[] = [];
  // One org's failure must not postpone the purge of the others.
  for (const { id } of await database.select({ id: orgs.id }).from(orgs))
    await purgeOrgTombstones(context, id, cutoff).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
