import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import {
  ENTITIES,
  ENTITY_NAMES,
  listReferences,
  type EntityName,
} from "@taptrail/protocol/entities/registry";
import { and, eq, inArray, lt, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { ENTITY_TABLES, getScopeColumn } from "../content/row-store";
import { changes, projects, tests } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "../database/connection";
import { pruneSnapshots } from "../snapshots/prune-snapshots";
import { enqueueTestAudioDeletion } from "../usability/deletion";

const PURGED_ENTITIES = ENTITY_NAMES.filter(
  (entity) => ENTITIES[entity].retention === "restore-window",
);

function matchExpiredRows(entity: EntityName, projectId: string, cutoff: string): SQL | undefined {
  return and(eq(getScopeColumn(entity), projectId), lt(ENTITY_TABLES[entity].deletedAt, cutoff));
}

async function listAffectedProjectIds(
  { database }: ServerContext,
  cutoff: string,
): Promise<Set<string>> {
  const projectIds = new Set<string>();
  for (const entity of PURGED_ENTITIES) {
    const table = ENTITY_TABLES[entity];
    const rows = await database
      .selectDistinct({ id: getScopeColumn(entity) })
      .from(table)
      .where(lt(table.deletedAt, cutoff));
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
  if (isProjectExpired) {
    await transaction.delete(projects).where(eq(projects.id, projectId));
    return;
  }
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

/** Deletes the rows that can no longer be restored, and the change log of the same age. */
export async function purgeTombstones(context: ServerContext): Promise<void> {
  const cutoff = getTimestamp(context.clock, -RESTORE_WINDOW_MS);
  for (const projectId of await listAffectedProjectIds(context, cutoff)) {
    await runTransaction(context.database, (transaction) =>
      purgeProject(context, transaction, projectId, cutoff),
    );
  }
  await context.database.delete(changes).where(lt(changes.createdAt, cutoff));
}
