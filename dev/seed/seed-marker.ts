import type { Database } from "@taptrail/server/database/connection";
import { SAMPLE_ACCOUNTS } from "../sample-accounts";

async function hasRows(database: Database, query: string, values?: unknown[]): Promise<boolean> {
  return Boolean((await database.$client.query(query, values)).rowCount);
}

/** An empty schema marks a seeded database, so deleting the sample data does not bring it back. */
export function isSeeded(database: Database): Promise<boolean> {
  return hasRows(database, "select from pg_namespace where nspname = 'dev_seeded'");
}

export async function markSeeded(database: Database): Promise<void> {
  await database.$client.query("create schema dev_seeded");
}

/** True when `database` was never seeded, and has accounts other than the sample ones. */
export async function isProductionDatabase(database: Database): Promise<boolean> {
  if (await isSeeded(database)) return false;
  if (await hasRows(database, "select where to_regclass('users') is null")) return false;
  const sampleEmails = Object.values(SAMPLE_ACCOUNTS).map(({ email }) => email);
  return hasRows(database, "select from users where email <> all($1) limit 1", [sampleEmails]);
}
