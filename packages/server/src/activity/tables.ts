import type {
  ActivityDetails,
  ActivityObjectType,
  ActivityVerb,
} from "@taptrail/protocol/activity";
import { bigserial, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { isoTimestamp } from "../database/columns";
import { orgs } from "../orgs/tables";

export const activityEvents = pgTable(
  "activity_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the events that share a timestamp. */
    sequence: bigserial({ mode: "number" }).notNull(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    actorId: uuid().references(() => users.id, { onDelete: "set null" }),
    verb: text().$type<ActivityVerb>().notNull(),
    objectType: text().$type<ActivityObjectType>().notNull(),
    objectId: uuid().notNull(),
    /** The object's name at the time. Never a person's name or address. */
    objectName: text().notNull(),
    objectCount: integer().notNull().default(1),
    /** The user whom a membership event is about. */
    memberUserId: uuid().references(() => users.id, { onDelete: "set null" }),
    projectId: uuid(),
    fields: text().array().notNull().default([]),
    details: jsonb().$type<ActivityDetails>().notNull().default({}),
    burstKey: text(),
    at: isoTimestamp().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.at, table.sequence),
    index().on(table.actorId, table.burstKey, table.at),
    index().on(table.memberUserId),
  ],
);
