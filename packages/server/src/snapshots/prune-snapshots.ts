import { SNAPSHOT_ENTITIES } from "@taptrail/core/versions/snapshot";
import { and, eq, not, sql } from "drizzle-orm";
import { ENTITY_TABLES, getScopeColumn } from "../content/row-store";
import type { Transaction } from "../database/connection";
import { publications } from "../usability/tables";
import { versions } from "../versions/tables";
import { isRowInSnapshot, snapshotRows, snapshots } from "./tables";

const hasHolder = sql`(
  exists (select from ${versions} where ${versions.snapshotId} = ${snapshots.id})
  or exists (select from ${publications} where ${publications.snapshotId} = ${snapshots.id})
)`;

const isInAnySnapshot = sql`exists (select from ${snapshots} where ${isRowInSnapshot})`;

const isInNamedVersion = sql`exists (
  select from ${snapshots} join ${versions} on ${versions.snapshotId} = ${snapshots.id}
  where ${isRowInSnapshot} and ${versions.name} is not null
)`;

const isInPublishedTest = sql`exists (
  select from ${snapshots} join ${publications} on ${publications.snapshotId} = ${snapshots.id}
  where ${isRowInSnapshot} and (
    ${snapshotRows.screenId} = any(${publications.screenIds})
    or ${snapshotRows.rowId} = any(${publications.sectionIds})
  )
)`;

/**
 * Deletes a project's snapshots that nothing holds, and every copy of a purged row except those
 * that a named version or a published test shows. `transaction` must hold the document's lock.
 */
export async function pruneSnapshots(transaction: Transaction, projectId: string): Promise<void> {
  const isInProject = eq(snapshotRows.projectId, projectId);
  await transaction
    .delete(snapshots)
    .where(and(eq(snapshots.projectId, projectId), not(hasHolder)));
  await transaction.delete(snapshotRows).where(and(isInProject, not(isInAnySnapshot)));
  for (const entity of SNAPSHOT_ENTITIES) {
    const table = ENTITY_TABLES[entity];
    const isPurged = sql`not exists (
      select from ${table}
      where ${table.id} = ${snapshotRows.rowId} and ${getScopeColumn(entity)} = ${projectId}
    )`;
    await transaction
      .delete(snapshotRows)
      .where(
        and(
          isInProject,
          eq(snapshotRows.entity, entity),
          isPurged,
          not(isInNamedVersion),
          not(isInPublishedTest),
        ),
      );
  }
}
