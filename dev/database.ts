import { loadEnvFile } from "@taptrail/server/env-file";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/taptrail_dev";
const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_SQL_STATE = "3D000";

export function getDatabaseUrl(): string {
  loadEnvFile();
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== MISSING_DATABASE_SQL_STATE)
      throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

function describeConnectionError(databaseUrl: string, error: unknown): string[] {
  if (!URL.canParse(databaseUrl))
    return [`DATABASE_URL is not a URL. Expected one like ${DEFAULT_DATABASE_URL}`];
  const { host, username } = new URL(databaseUrl);
  const isLoginError =
    error instanceof pg.DatabaseError ||
    (error instanceof Error && error.message.startsWith("SASL"));
  if (!isLoginError)
    return [`PostgreSQL is not reachable at ${host}. Start it:`, "  sudo service postgresql start"];
  return [
    `PostgreSQL at ${host} refused the login "${username}": ${error.message}`,
    "On a stock install, set the default login's password:",
    `  sudo -u postgres psql -c "alter user postgres password 'postgres'"`,
  ];
}

/** Prints the cause and the fix, with no stack trace, and exits. */
export function exitWithConnectionError(databaseUrl: string, error: unknown): never {
  const lines = [
    ...describeConnectionError(databaseUrl, error),
    "To use another server or login, set DATABASE_URL in the environment or in .env.",
  ];
  console.error(`\n${lines.join("\n")}\n`);
  process.exit(1);
}
