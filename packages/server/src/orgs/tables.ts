import { ROLES } from "@taptrail/protocol/roles";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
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

/** Org ids are client-made. Reusing one would expose the files and caches that outlive its org. */
export const deletedOrgs = pgTable("deleted_orgs", { id: uuid().primaryKey() });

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
    /** Null once the invitation is accepted. */
    invitedEmail: text(),
    inviterId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** When the invitation was last sent. */
    invitedAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
    hasDeliveryFailed: boolean().notNull().default(false),
    version: integer().notNull().default(1),
  },
  (table) => [
    uniqueIndex().on(table.orgId, table.userId),
    uniqueIndex().on(table.invitedEmail, table.orgId),
    index().on(table.userId),
  ],
);
