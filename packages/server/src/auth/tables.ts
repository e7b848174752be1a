import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../database/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  createdAt: isoTimestamp().notNull(),
});

/** One row per signed-in device. */
export const authTokens = pgTable(
  "auth_tokens",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("auth_tokens_token_hash_unique"),
    deviceName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
