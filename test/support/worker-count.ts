import { availableParallelism } from "node:os";

/** Each worker runs its own server, and a stock PostgreSQL allows 100 connections. */
export const WORKER_COUNT = Math.min(availableParallelism(), 4);
