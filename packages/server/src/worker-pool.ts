import type { ResourceLimits } from "node:worker_threads";
import type { Logger } from "pino";
import { Piscina } from "piscina";
import { getWorkerPath } from "./paths";

/** An idle worker exits, which returns its heap to the system. */
const IDLE_TIMEOUT_MS = 60_000;

interface WorkerPool<Task, Result> {
  run(task: Task, options?: { signal: AbortSignal }): Promise<Result>;
  destroy(): Promise<void>;
}

/** Runs `<name>.worker.ts` on threads that start with the first task. */
export function createWorkerPool<Task, Result>(
  name: string,
  logger: Logger,
  limits: { maxThreads: number; resourceLimits?: ResourceLimits },
): WorkerPool<Task, Result> {
  const pool = new Piscina<Task, Result>({
    ...limits,
    minThreads: 0,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A worker is a bundle, so it needs none of the parent's loader flags.
    execArgv: [],
  });
  // An "error" event with no listener ends the process.
  pool.on("error", (error) =>
    logger.error({ err: error, worker: name }, "worker failed between tasks"),
  );
  return {
    // Given to the constructor, a `filename` that cannot be loaded would leave tasks queued for ever.
    run: (task, options) => pool.run(task, { ...options, filename: getWorkerPath(name) }),
    destroy: () => pool.destroy(),
  };
}
