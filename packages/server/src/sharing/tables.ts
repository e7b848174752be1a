import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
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
    creatorId: uuid().references(() => users.id, { onDelete: "set null" }),
    name: text(),
    // These three have no foreign key: clearing one would widen what the link serves.
    startScreenId: uuid(),
    sectionIds: uuid().array(),
    versionId: uuid(),
    expiresAt: isoTimestamp(),
    commentsEnabled: boolean().notNull().default(false),
  },
  (table) => [index().on(table.projectId), index().on(table.creatorId)],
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
