import { VERSION_REASONS, type ScreenChangeCounts } from "@taptrail/protocol/versions";
import { bigserial, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { projects } from "../content/tables";
import { isoTimestamp } from "../database/columns";
import { snapshots } from "../snapshots/tables";

export const versions = pgTable(
  "versions",
  {
    id: uuid().primaryKey(),
    sequence: bigserial({ mode: "number" }).notNull(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    snapshotId: uuid()
      .notNull()
      .references(() => snapshots.id, { onDelete: "cascade" }),
    name: text(),
    reason: text({ enum: VERSION_REASONS }).notNull(),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: isoTimestamp().notNull(),
    screenCount: integer().notNull(),
    changes: jsonb().$type<ScreenChangeCounts>().notNull(),
    /** Ids only, so that no screen's name outlives its purge. */
    previewScreenIds: uuid().array().notNull(),
  },
  (table) => [
    index().on(table.projectId, table.sequence),
    index().on(table.snapshotId),
    index().on(table.authorId),
  ],
);
