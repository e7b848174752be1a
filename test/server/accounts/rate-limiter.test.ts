import { connectDatabase } from "@taptrail/server/database/connection";
import { createRateLimiter } from "@taptrail/server/rate-limits/rate-limiter";
import { expect, onTestFinished, test } from "vitest";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const LIMIT = { name: "test", maxCount: 5, windowSeconds: 60, message: "Wait" };

test("limiters that share only the database share one count", async () => {
  const secondDatabase = connectDatabase(server.databaseUrl, server.context.logger);
  onTestFinished(() => secondDatabase.$client.end());
  const limiters = [server.context.database, secondDatabase].map((database) =>
    createRateLimiter({ ...server.context, database }, LIMIT),
  );

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => limiters[index % 2].consumeAttempt("key")),
  );

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(5);
});
