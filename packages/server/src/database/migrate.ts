import { migrate } from "drizzle-orm/node-postgres/migrator";
import { backfillVariableRevisions, markStoredSecrets } from "../api-docs/migrate-environments";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { reclassifyGoalRoutes } from "../usability/reclassify-routes";
import { acquireLock, runTransaction, type Database } from "./connection";
import { dataMigrations } from "./tables";

/** Migrations that need the rules in `core`. Each runs once, after the schema is current. */
const DATA_MIGRATIONS = {
  "mark-stored-secrets": markStoredSecrets,
  "backfill-variable-revisions": backfillVariableRevisions,
  "reclassify-goal-routes": reclassifyGoalRoutes,
};

/** Runs `run` in one process at a time, for schema changes at start-up. */
export function withSchemaLock(database: Database, run: () => Promise<void>): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // Another process's migration may take any time.
    await transaction.$client.query("set local lock_timeout = 0");
    await acquireLock(transaction, "schema");
    await run();
  });
}

async function runDataMigrations(database: Database): Promise<void> {
  for (const [name, runMigration] of Object.entries(DATA_MIGRATIONS)) {
    await runTransaction(database, async (transaction) => {
      const insertedRows = await transaction
        .insert(dataMigrations)
        .values({ name })
        .onConflictDoNothing()
        .returning();
      if (insertedRows.length > 0) await runMigration(transaction);
    });
  }
}

export function migrateDatabase(database: Database): Promise<void> {
  return withSchemaLock(database, async () => {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runDataMigrations(database);
  });
}
