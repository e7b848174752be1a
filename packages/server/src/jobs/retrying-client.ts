import { setTimeout as sleep } from "node:timers/promises";
import type PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { Database } from "../database/connection";
import { isStatementError } from "../database/errors";

const RETRY_DELAY_MS = 1000;

/**
 * Repeats pg-boss's statements through a database outage, while `isRetryEnabled` is true.
 * pg-boss does not await the statement that records a job's outcome. Its failure would be an
 * unhandled rejection, and a job that had succeeded would expire and run again.
 */
export function createRetryingClient(
  { $client }: Database,
  logger: Logger,
  isRetryEnabled: () => boolean,
): PgBoss.Db {
  return {
    async executeSql(text, values) {
      for (let failureCount = 0; ; failureCount++) {
        try {
          return await $client.query(text, values);
        } catch (error) {
          if (isStatementError(error) || !isRetryEnabled()) throw error;
          if (failureCount === 0) logger.warn({ err: error }, "job queue awaits the database");
          await sleep(RETRY_DELAY_MS);
        }
      }
    },
  };
}
