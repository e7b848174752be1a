import { defineConfig } from "vitest/config";
import { VITEST_WORKER_COUNT } from "./test/support/worker-count.ts";

const DATABASE_SETUP = { globalSetup: "test/support/template-database.ts" };

function defineProject(name: string, include: string[], timeoutMs: number, options = {}) {
  return {
    test: {
      name,
      include,
      // A worker imports each module once for all of its files.
      isolate: false,
      setupFiles: "test/support/restore-process.ts",
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      expect: { poll: { timeout: 15_000 } },
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    maxWorkers: VITEST_WORKER_COUNT,
    projects: [
      defineProject("unit", ["packages/*/src/**/*.test.ts", "test/client/**/*.test.ts"], 60_000),
      defineProject("server", ["test/server/**/*.test.ts"], 60_000, DATABASE_SETUP),
      defineProject("extended", ["test/extended/**/*.test.ts"], 600_000, {
        ...DATABASE_SETUP,
        isolate: true,
      }),
    ],
  },
});
