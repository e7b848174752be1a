import { runStatement } from "../../dev/database";
import { ADMIN_DATABASE_URL } from "./throwaway-database";

/** Disconnects a throwaway database's clients and refuses new ones, until the result is called. */
export async function startDatabaseOutage(databaseUrl: string) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runStatement(ADMIN_DATABASE_URL, `alter database ${name} allow_connections false`);
  await runStatement(
    ADMIN_DATABASE_URL,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  return () => runStatement(ADMIN_DATABASE_URL, `alter database ${name} allow_connections true`);
}
