import { createLogger } from "@taptrail/server/logger";
import { createWorkerPool } from "@taptrail/server/worker-pool";
import { expect, onTestFinished, test } from "vitest";

test("a task fails when its worker cannot be loaded", async () => {
  const pool = createWorkerPool("missing", createLogger("silent"), { maxThreads: 1 });
  onTestFinished(() => pool.destroy());
  await expect(pool.run({})).rejects.toThrow("missing.worker.js");
});
