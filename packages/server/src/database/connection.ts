import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import { createKeyedSemaphore } from "../concurrency/keyed-semaphore";
import { enableLibpqSslModes } from "./connection-url";

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 15_000;
const LOCK_TIMEOUT_MS = 10_000;
/** Writers can wait for locks, so they leave these connections to reads and the health check. */
const RESERVED_CONNECTION_COUNT = 4;

/** A pool or an open transaction. */
export type Executor = NodePgDatabase;
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: enableLibpqSslModes(connectionString),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (error: Error): void => logger.warn({ err: error }, "database connection lost");
  // An "error" event with no listener ends the process, on an idle client and a borrowed one alike.
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return drizzle({ client: pool, casing: "snake_case" });
}

const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

const BEGIN_STATEMENTS = {
  write: `begin; set local lock_timeout = ${LOCK_TIMEOUT_MS}`,
  snapshot: "begin isolation level repeatable read read only",
};

const limitWriters = createKeyedSemaphore<Database>({
  permitCount: POOL_SIZE - RESERVED_CONNECTION_COUNT,
  timeoutMs: CONNECTION_TIMEOUT_MS,
  timeoutMessage: "The server is busy. Try again in a moment.",
});

async function executeTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = transactionsByClient.get(client) ?? drizzle({ client, casing: "snake_case" });
  transactionsByClient.set(client, transaction);
  let isBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await run(transaction);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Unlike Drizzle's `transaction`, this exposes the client, so a job can join the transaction. */
export function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = "write",
): Promise<Result> {
  const execute = (): Promise<Result> => executeTransaction(database, run, mode);
  return mode === "write" ? limitWriters(database, execute) : execute();
}

/** Takes an exclusive advisory lock on `key` until the transaction ends. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Takes an advisory lock on `key` that blocks only `acquireLock`. */
export async function acquireSharedLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${key}, 0))`);
}
