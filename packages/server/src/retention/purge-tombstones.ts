import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { and, eq, inArray, lt, type Column, type SQL } from "drizzle-orm";
import {
  changes,
  endpoints,
  environments,
  hotspots,
  pins,
  projects,
  screens,
  sections,
  tests,
} from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "../database/connection";
import { enqueueTestAudioDeletion } from "../usability/deletion";

/** Folder tombstones stay, since their former contents are found through them. */
const PROJECT_CONTENT_TABLES = [sections, screens, hotspots, tests, endpoints, pins, environments];

type ProjectContentTable = (typeof PROJECT_CONTENT_TABLES)[number];

function matchExpiredRows(
  table: ProjectContentTable,
  projectId: string,
  cutoff: string,
): SQL | undefined {
  return and(eq(table.projectId, projectId), lt(table.deletedAt, cutoff));
}

async function listAffectedProjectIds(
  { database }: ServerContext,
  cutoff: string,
): Promise<Set<string>> {
  const rows = await database
    .select({ id: projects.id })
    .from(projects)
    .where(lt(projects.deletedAt, cutoff));
  for (const table of PROJECT_CONTENT_TABLES) {
    rows.push(
      ...(await database
        .selectDistinct({ id: table.projectId })
        .from(table)
        .where(lt(table.deletedAt, cutoff))),
    );
  }
  return new Set(rows.map(({ id }) => id));
}

/** A reference may name a tombstone, but a copy of a row that names a missing one is refused. */
async function clearExpiredReferences(
  transaction: Transaction,
  projectId: string,
  cutoff: string,
): Promise<void> {
  const refersToExpired = (column: Column, table: ProjectContentTable): SQL =>
    inArray(
      column,
      transaction
        .select({ id: table.id })
        .from(table)
        .where(matchExpiredRows(table, projectId, cutoff)),
    );
  const isProjectScreen = eq(screens.projectId, projectId);
  await transaction
    .update(screens)
    .set({ sectionId: null })
    .where(and(isProjectScreen, refersToExpired(screens.sectionId, sections)));
  await transaction
    .update(screens)
    .set({ timerTargetId: null })
    .where(and(isProjectScreen, refersToExpired(screens.timerTargetId, screens)));
  await transaction
    .update(hotspots)
    .set({ targetId: null })
    .where(and(eq(hotspots.projectId, projectId), refersToExpired(hotspots.targetId, screens)));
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
  await clearExpiredReferences(transaction, projectId, cutoff);
  for (const table of PROJECT_CONTENT_TABLES)
    await transaction.delete(table).where(matchExpiredRows(table, projectId, cutoff));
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
