import { migrate } from "drizzle-orm/node-postgres/migrator";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { acquireLock, runTransaction, type Database } from "./connection";

/** Runs `run` in one process at a time, for schema changes at start-up. */
export function withSchemaLock(database: Database, run: () => Promise<void>): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // Another process's migration may take any time.
    await transaction.$client.query("set local lock_timeout = 0");
    await acquireLock(transaction, "schema");
    await run();
  });
}

export function migrateDatabase(database: Database): Promise<void> {
  return withSchemaLock(database, () =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
