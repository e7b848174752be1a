import type { PinPosition } from "@taptrail/core/comments/pin-position";
import {
  bigint,
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { projects, screens } from "../content/tables";
import { isoTimestamp } from "../database/columns";
import { shareLinks } from "../sharing/tables";

const CASCADE = { onDelete: "cascade" } as const;

export const commentThreads = pgTable(
  "comment_threads",
  {
    /** The id of the first comment. */
    id: uuid().primaryKey(),
    /** Drawn again by every change, under the project's lock, so it follows the order of commits. */
    revision: bigserial({ mode: "number" }).notNull(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, CASCADE),
    screenId: uuid()
      .notNull()
      .references(() => screens.id, CASCADE),
    /** Null for a thread that only the team reads. */
    linkId: uuid().references(() => shareLinks.id, CASCADE),
    number: integer().notNull(),
    /** With `x` and `y`, where the thread was written. Empty once its comments are all deleted. */
    imageKey: text().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    /** The pin on each later image of the screen, oldest first. */
    positions: jsonb().$type<PinPosition[]>().notNull().default([]),
    isResolved: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.projectId, table.revision),
    index().on(table.screenId),
    index().on(table.linkId),
    index().on(table.imageKey),
  ],
);

export type ThreadRow = typeof commentThreads.$inferSelect;

const threadId = uuid()
  .notNull()
  .references(() => commentThreads.id, CASCADE);

const userId = uuid()
  .notNull()
  .references(() => users.id, CASCADE);

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    sequence: bigserial({ mode: "number" }).notNull(),
    threadId,
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    visitorName: text(),
    visitorKeyHash: text(),
    /** Null, like the author, once deleted. The row stays, so that a late retry posts nothing. */
    text: text(),
    isEdited: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.threadId), index().on(table.authorId)],
);

export type CommentRow = typeof comments.$inferSelect;

export const commentReads = pgTable(
  "comment_reads",
  {
    userId,
    threadId,
    /** The `sequence` of the last comment that the user has seen. */
    sequence: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);

/** The comments that wait for a user's next mail. */
export const commentNotifications = pgTable(
  "comment_notifications",
  {
    userId,
    commentId: uuid()
      .notNull()
      .references(() => comments.id, CASCADE),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.userId] }), index().on(table.userId)],
);

export const commentMailOptOuts = pgTable("comment_mail_opt_outs", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
});
