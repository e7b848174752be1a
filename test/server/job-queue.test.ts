import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { idParamsSchema } from "@taptrail/protocol/route";
import { runTransaction } from "@taptrail/server/database/connection";
import { createJobQueue, handleJob } from "@taptrail/server/jobs/queue";
import { expect, test, vi } from "vitest";
import { useTestServer } from "../support/use-test-server";

const JOB = { name: "late", dataSchema: idParamsSchema, pollingIntervalSeconds: 0.5 };

const { database, logger } = (await useTestServer()).context;

/** Resolves once the database has handed out `JOB`, whose row then reaches the worker late. */
function delayJobFetch() {
  const query = database.$client.query.bind(database.$client);
  return new Promise((resolve) => {
    vi.spyOn(database.$client, "query").mockImplementation(async (text, values) => {
      const result = await query(text, values);
      if (/SKIP LOCKED/.test(text) && result.rows[0]?.name === JOB.name) {
        resolve();
        await sleep(200);
      }
      return result;
    });
  });
}

test("stopping the queue finishes a job that was being fetched", async () => {
  const queue = createJobQueue(database, logger);
  await queue.start([handleJob(JOB, () => sleep(50))]);
  const jobFetched = delayJobFetch();
  await runTransaction(database, (transaction) =>
    queue.enqueue(transaction, JOB, { id: randomUUID() }),
  );
  await jobFetched;

  await queue.stop();

  const { rows } = await database.$client.query("select state from pgboss.job where name = 'late'");
  expect(rows).toEqual([{ state: "completed" }]);
});
