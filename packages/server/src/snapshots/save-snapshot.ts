import { randomUUID } from "node:crypto";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { selectSnapshotRows, SNAPSHOT_ENTITIES } from "@taptrail/core/versions/snapshot";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Transaction } from "../database/connection";
import { snapshotRows, snapshots } from "./tables";

type RowEntry = Pick<typeof snapshotRows.$inferSelect, "entity" | "row">;

/** Passes `entries` as one JSON parameter, since a statement takes at most 65,535 parameters. */
async function insertRows(
  transaction: Transaction,
  { project }: ProjectView,
  entries: RowEntry[],
): Promise<void> {
  await transaction.execute(sql`
    insert into ${snapshotRows} (project_id, start_version, entity, row_id, screen_id, image_key, "row")
    select ${project.id}, ${project.version}, entity, ("row" ->> 'id')::uuid,
      ("row" ->> case entity when 'screen' then 'id' else 'screenId' end)::uuid,
      "row" ->> 'imageKey', "row"
    from json_to_recordset(${JSON.stringify(entries)}) as record(entity text, "row" json)`);
}

/**
 * Stores the rows of `view` that the previous snapshot lacks, and returns the new snapshot's id.
 * `view` must be the project's current state, and `transaction` must hold its document's lock.
 * Refer to the id in the same transaction: `pruneSnapshots` deletes a snapshot with no holder.
 */
export async function saveSnapshot(transaction: Transaction, view: ProjectView): Promise<string> {
  const { id: projectId, version: documentVersion } = view.project;
  const rows = selectSnapshotRows(view);
  const unsavedEntries = new Map<string, RowEntry>();
  for (const entity of SNAPSHOT_ENTITIES)
    for (const row of rows[entity]) unsavedEntries.set(`${entity}.${row.id}`, { entity, row });

  const { sequence, entity, rowId, startVersion } = snapshotRows;
  const openRows = await transaction
    .select({ sequence, entity, rowId, startVersion })
    .from(snapshotRows)
    .where(and(eq(snapshotRows.projectId, projectId), isNull(snapshotRows.endVersion)));
  const outdatedSequences: number[] = [];
  for (const openRow of openRows) {
    const key = `${openRow.entity}.${openRow.rowId}`;
    const entry = unsavedEntries.get(key);
    if (entry && entry.row.version <= openRow.startVersion) unsavedEntries.delete(key);
    else outdatedSequences.push(openRow.sequence);
  }

  await transaction
    .update(snapshotRows)
    .set({ endVersion: documentVersion })
    .where(sql`${sequence} = any(${sql.param(outdatedSequences)})`);
  await insertRows(transaction, view, [...unsavedEntries.values()]);
  const id = randomUUID();
  await transaction.insert(snapshots).values({ id, projectId, documentVersion });
  return id;
}
