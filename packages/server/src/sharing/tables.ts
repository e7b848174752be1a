import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { projects } from "../content/tables";
import { isoTimestamp } from "../database/columns";

export const shareLinks = pgTable(
  "share_links",
  {
    id: uuid().primaryKey(),
    version: integer().notNull().default(1),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    token: text().notNull().unique(),
    passwordHash: text(),
    revoked: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.projectId)],
);

export type ShareLinkRow = typeof shareLinks.$inferSelect;

/** The passwords that one address has tried on one link since it last gave the right one. */
export const passwordAttempts = pgTable(
  "password_attempts",
  {
    linkId: uuid()
      .notNull()
      .references(() => shareLinks.id, { onDelete: "cascade" }),
    addressHash: text().notNull(),
    attemptCount: integer().notNull(),
    lastAttemptAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.linkId, table.addressHash] })],
);
