import { ENTITY_NAMES, type EntityName } from "@taptrail/protocol/entities/registry";
import { and, eq, gt, isNotNull, ne, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { activityEvents as events } from "../activity/tables";
import { ENTITY_TABLES } from "../content/row-store";
import { fieldStamps } from "../content/tables";
import type { Executor } from "../database/connection";
import { FOLDER_PURGE_TIME } from "./purge-folders";

function matchPurgedRow(entity: EntityName, id: SQLWrapper): SQL {
  const table = ENTITY_TABLES[entity];
  return sql`not exists (select from ${table}
    where ${table.id} = ${id} and ${table.deletedAt} is distinct from ${FOLDER_PURGE_TIME})`;
}

function matchPurgedId(id: SQLWrapper): SQL | undefined {
  return and(...ENTITY_NAMES.map((entity) => matchPurgedRow(entity, id)));
}

const isProjectPurged = and(
  isNotNull(events.projectId),
  matchPurgedRow("project", events.projectId),
);

const isObjectPurged = or(
  ...ENTITY_NAMES.map((entity) =>
    and(sql`${events.objectType} = ${entity}`, matchPurgedRow(entity, events.objectId)),
  ),
);

const namesPurgedRow = sql`exists (
  select from jsonb_object_keys(${events.details} #> '{conflict,namesById}') as named_id
  where ${matchPurgedId(sql`named_id::uuid`)})`;

/** Deletes the activity and the field stamps of the org's purged rows, which no foreign key reaches. */
export async function purgeOrphans(executor: Executor, orgId: string): Promise<void> {
  const isInOrg = eq(events.orgId, orgId);
  const isOnlyObjectPurged = and(eq(events.objectCount, 1), isObjectPurged);
  await executor
    .delete(events)
    .where(and(isInOrg, or(isProjectPurged, isOnlyObjectPurged, namesPurgedRow)));
  // An event about several objects is shown by their count, and stays.
  await executor
    .update(events)
    .set({ objectName: "", details: sql`${events.details} - 'previousName'` })
    .where(and(isInOrg, gt(events.objectCount, 1), ne(events.objectName, ""), isObjectPurged));
  await executor
    .delete(fieldStamps)
    .where(and(eq(fieldStamps.orgId, orgId), matchPurgedId(fieldStamps.rowId)));
}
