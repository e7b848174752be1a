import type { Logger } from "pino";
import { SettingsError } from "../settings";
import { connectDatabase, type Database } from "./connection";

/** A host name with several addresses fails with an AggregateError, whose message is empty. */
function describeConnectionError(error: unknown): string {
  return String(error instanceof AggregateError ? error.errors[0] : error);
}

/** Connects, and throws a `SettingsError` unless the database is usable. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  const database = connectDatabase(url, logger);
  const problem = await findEncodingProblem(database).catch(
    (error: unknown) => `cannot connect (${describeConnectionError(error)})`,
  );
  if (!problem) return database;
  await database.$client.end();
  throw new SettingsError([`DATABASE_URL: ${problem}`]);
}

/** SQL_ASCII stores any bytes unchanged. A database that already holds data always opens. */
async function findEncodingProblem(database: Database): Promise<string | null> {
  const { rows } = await database.$client.query<{ encoding: string }>(
    `select encoding from current_setting('server_encoding') as encoding
      where encoding not in ('UTF8', 'SQL_ASCII') and to_regclass('users') is null`,
  );
  return rows[0] ? `the database's encoding is ${rows[0].encoding}, and must be UTF8` : null;
}
