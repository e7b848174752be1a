import type { ResourceLimits } from "node:worker_threads";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import { getWorkerPath } from "./paths";

/** An idle worker exits, which returns its heap to the system. */
const IDLE_TIMEOUT_MS = 60_000;

/** Runs `<name>.worker.ts` on threads that start with the first task. */
export function createWorkerPool<Task, Result>(
  name: string,
  logger: Logger,
  limits: { maxThreads: number; resourceLimits?: ResourceLimits },
): Piscina<Task, Result> {
  const pool = new Piscina<Task, Result>({
    ...limits,
    filename: getWorkerPath(name),
    minThreads: 0,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A worker is a bundle, so it needs none of the parent's loader flags.
    execArgv: [],
  });
  // An "error" event with no listener ends the process.
  pool.on("error", (error) =>
    logger.error({ err: error, worker: name }, "worker failed between tasks"),
  );
  return pool;
}
