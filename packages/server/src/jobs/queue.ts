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
}

export interface JobHandler {
  name: string;
  schedule?: string;
  run(data: unknown): Promise<void>;
}

export function handleJob<Data extends object>(
  job: Job<Data>,
  run: (data: Data) => Promise<void>,
): JobHandler {
  return { name: job.name, schedule: job.schedule, run: (data) => run(job.dataSchema.parse(data)) };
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
  const boss = new PgBoss({ db: createRetryingClient(database, logger, () => isRunning) });
  boss.on("error", (error) => logger.warn({ err: error }, "job queue error"));

  async function registerHandler({ name, schedule, run }: JobHandler): Promise<void> {
    await boss.createQueue(name, { name, ...RETRY_POLICY });
    if (schedule) await boss.schedule(name, schedule, {});
    const workerId = await boss.work(name, async ([job]) => {
      // Skips the polling delay after this job, so a backlog drains without a pause per job.
      boss.notifyWorker(workerId);
      await run(job?.data).catch((error: unknown) => {
        logger.warn({ err: error, job: name }, "job failed");
        throw unwrapQueryError(error);
      });
    });
  }

  return {
    start: (handlers) =>
      withSchemaLock(database, async () => {
        await boss.start();
        for (const handler of handlers) await registerHandler(handler);
        isRunning = true;
      }),
    async enqueue(transaction, job, data) {
      await boss.send(job.name, data, { db: adaptClient(transaction) });
    },
    stop() {
      isRunning = false;
      return boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
