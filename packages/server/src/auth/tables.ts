import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../database/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  createdAt: isoTimestamp().notNull(),
});

const userId = uuid()
  .notNull()
  .references(() => users.id, { onDelete: "cascade" });

/** One row per signed-in device. */
export const authTokens = pgTable(
  "auth_tokens",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId,
    tokenHash: text().notNull().unique("auth_tokens_token_hash_unique"),
    deviceName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    lastUsedAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    /** A keyed hash of the network address that requested the code. */
    clientHash: text().notNull().default(""),
    /** The attempts from that network. */
    attemptCount: integer().notNull().default(0),
    /** The attempts from all other networks together. */
    foreignAttemptCount: integer().notNull().default(0),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.emailHash)],
);

export const socialIdentities = pgTable(
  "social_identities",
  { issuer: text().notNull(), subject: text().notNull(), userId },
  (table) => [primaryKey({ columns: [table.issuer, table.subject] }), index().on(table.userId)],
);

/** Provider sign-ins that wait for the provider's response. */
export const socialAttempts = pgTable("social_attempts", {
  tokenHash: text().primaryKey(),
  providerId: text().notNull(),
  state: text().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** Provider sign-ins that wait for the code that was mailed to the identity's address. */
export const unconfirmedIdentities = pgTable("unconfirmed_identities", {
  tokenHash: text().primaryKey(),
  issuer: text().notNull(),
  subject: text().notNull(),
  email: text().notNull(),
  displayName: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
