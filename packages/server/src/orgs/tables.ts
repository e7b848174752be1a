import { ROLES } from "@taptrail/protocol/roles";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { isoTimestamp } from "../database/columns";

export const orgs = pgTable("orgs", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  createdAt: isoTimestamp().notNull(),
  version: integer().notNull().default(1),
  /** The version of the org document, which holds the folders. */
  documentVersion: integer().notNull().default(0),
});

export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    /** Null until the invitation is accepted, so a join on `userId` yields active members only. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: ["invited", "active"] }).notNull(),
    invitedEmail: text(),
    version: integer().notNull().default(1),
  },
  (table) => [uniqueIndex().on(table.orgId, table.userId), index().on(table.userId)],
);
