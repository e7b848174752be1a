import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { isoTimestamp } from "../database/columns";
import { orgs } from "../orgs/tables";

export const activityEvents = pgTable(
  "activity_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    actorId: uuid().references(() => users.id, { onDelete: "set null" }),
    verb: text().notNull(),
    objectType: text().notNull(),
    objectId: uuid().notNull(),
    /** The object's name at the time. Never a person's name or address. */
    objectName: text().notNull(),
    projectId: uuid(),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    at: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.orgId, table.at), index().on(table.actorId)],
);
