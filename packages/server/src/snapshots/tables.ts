import { SNAPSHOT_ENTITIES, type SnapshotEntity } from "@taptrail/core/versions/snapshot";
import type { Row } from "@taptrail/protocol/entities/registry";
import { sql } from "drizzle-orm";
import { bigserial, index, integer, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { projects } from "../content/tables";

const projectId = uuid()
  .notNull()
  .references(() => projects.id, { onDelete: "cascade" });

export const snapshots = pgTable(
  "snapshots",
  {
    id: uuid().primaryKey(),
    projectId,
    /** Negative for a migrated test, whose document version was not recorded. */
    documentVersion: integer().notNull(),
  },
  (table) => [index().on(table.projectId, table.documentVersion)],
);

/** One state of one row, stored once for all the snapshots in its range of document versions. */
export const snapshotRows = pgTable(
  "snapshot_rows",
  {
    sequence: bigserial({ mode: "number" }).primaryKey(),
    projectId,
    startVersion: integer().notNull(),
    /** Exclusive. Null until a snapshot is saved in which the row differs or is missing. */
    endVersion: integer(),
    entity: text({ enum: SNAPSHOT_ENTITIES }).notNull(),
    rowId: uuid().notNull(),
    /** A screen's own id, or a hotspot's `screenId`. */
    screenId: uuid(),
    /** A screen's image. The media purge spares it. */
    imageKey: text(),
    row: json().$type<Row<SnapshotEntity>>().notNull(),
  },
  (table) => [
    index().on(table.projectId, table.rowId),
    index()
      .on(table.imageKey)
      .where(sql`image_key is not null`),
  ],
);

/** The join condition of `snapshots` and `snapshotRows`. */
export const isRowInSnapshot = sql`(
  ${snapshotRows.projectId} = ${snapshots.projectId}
  and ${snapshotRows.startVersion} <= ${snapshots.documentVersion}
  and (${snapshotRows.endVersion} is null or ${snapshots.documentVersion} < ${snapshotRows.endVersion})
)`;
