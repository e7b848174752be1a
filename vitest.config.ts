import { defineConfig } from "vitest/config";
import { WORKER_COUNT } from "./test/support/worker-count.ts";

function defineProject(name: string, include: string[], timeoutMs: number) {
  return {
    test: {
      name,
      include,
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      expect: { poll: { timeout: 15_000 } },
    },
  };
}

export default defineConfig({
  test: {
    globalSetup: "test/support/template-database.ts",
    maxWorkers: WORKER_COUNT,
    projects: [
      defineProject("unit", ["packages/*/src/**/*.test.ts", "test/client/**/*.test.ts"], 60_000),
      defineProject("server", ["test/server/**/*.test.ts"], 60_000),
      defineProject("extended", ["test/extended/**/*.test.ts"], 600_000),
    ],
  },
});
