import { availableParallelism } from "node:os";

/** Each worker runs its own server, and a stock PostgreSQL allows 100 connections. */
const MAX_WORKER_COUNT = 4;

export const BROWSER_WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);

/** The extra worker uses the time that the others wait for jobs and for PostgreSQL's checkpoints. */
export const VITEST_WORKER_COUNT = Math.min(availableParallelism() + 1, MAX_WORKER_COUNT);
