import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { z } from "zod";
import type { Database, Transaction } from "../database/connection";
import { unwrapQueryError } from "../database/errors";
import { withSchemaLock } from "../database/migrate";
import { createRetryingClient } from "./retrying-client";

const RETRY_POLICY = { retryLimit: 14, retryDelay: 2, retryBackoff: true };
const STOP_TIMEOUT_MS = 10_000;

/** Job data outlives the job in pg-boss's tables, so it holds ids and keys, never personal data. */
export interface Job<Data extends object> {
  name: string;
  dataSchema: z.ZodType<Data>;
  /** A cron expression. A scheduled run gets `{}` as its data. */
  schedule?: string;
  /** How many of these jobs one process runs at a time. Defaults to 1. */
  workerCount?: number;
  /** Defaults to 2. A job that a user waits for can lower it to 0.5. */
  pollingIntervalSeconds?: number;
  /** A higher integer runs first, and equal ones run oldest first. Defaults to 0. */
  getPriority?(data: Data): number;
}

export interface JobHandler extends Omit<Job<object>, "dataSchema" | "getPriority"> {
  run(data: unknown, isLastAttempt: boolean): Promise<void>;
}

export function handleJob<Data extends object>(
  job: Job<Data>,
  run: (data: Data, isLastAttempt: boolean) => Promise<void>,
): JobHandler {
  return { ...job, run: (data, isLastAttempt) => run(job.dataSchema.parse(data), isLastAttempt) };
}

export interface JobQueue {
  start(handlers: JobHandler[]): Promise<void>;
  /** The job exists only if `transaction` commits, and is retried with backoff when it throws. */
  enqueue<Data extends object>(transaction: Transaction, job: Job<Data>, data: Data): Promise<void>;
  stop(): Promise<void>;
}

function adaptClient({ $client }: Transaction): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}

export function createJobQueue(database: Database, logger: Logger): JobQueue {
  let isRunning = false;
  const activeOperations = new Set<Promise<unknown>>();
  const client = createRetryingClient(database, logger, () => isRunning);
  const boss = new PgBoss({
    db: { executeSql: (text, values) => trackOperation(client.executeSql(text, values)) },
  });
  boss.on("error", (error) => logger.warn({ err: error }, "job queue error"));

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    activeOperations.add(operation);
    return operation.finally(() => activeOperations.delete(operation));
  }

  /** pg-boss's `stop` awaits neither a job that is being fetched nor the recording of an outcome. */
  async function waitForOperations(): Promise<void> {
    do {
      await Promise.allSettled(activeOperations);
      // Lets pg-boss start the operation that follows.
      await setImmediate();
    } while (activeOperations.size > 0);
  }

  async function startWorker({ name, run, pollingIntervalSeconds = 2 }: JobHandler): Promise<void> {
    const options = { pollingIntervalSeconds, includeMetadata: true } as const;
    const workerId = await boss.work(name, options, async ([job]) => {
      // Skips the polling delay after this job, so a backlog drains without a pause per job.
      boss.notifyWorker(workerId);
      const isLastAttempt = job?.retryCount === job?.retryLimit;
      await trackOperation(run(job?.data, isLastAttempt)).catch((error: unknown) => {
        logger.warn({ err: error, job: name }, "job failed");
        throw unwrapQueryError(error);
      });
    });
  }

  async function registerHandler(handler: JobHandler): Promise<void> {
    const { name, schedule, workerCount = 1 } = handler;
    await boss.createQueue(name, { name, ...RETRY_POLICY });
    if (schedule) await boss.schedule(name, schedule, {});
    for (let index = 0; index < workerCount; index++) await startWorker(handler);
  }

  return {
    start: (handlers) =>
      withSchemaLock(database, async () => {
        await boss.start();
        for (const handler of handlers) await registerHandler(handler);
        isRunning = true;
      }),
    async enqueue(transaction, job, data) {
      const priority = job.getPriority?.(data) ?? 0;
      await boss.send(job.name, data, { db: adaptClient(transaction), priority });
    },
    async stop() {
      isRunning = false;
      const timeout = sleep(STOP_TIMEOUT_MS, undefined, { ref: false });
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
      await Promise.race([waitForOperations(), timeout]);
    },
  };
}
