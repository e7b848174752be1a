import { randomUUID } from "node:crypto";
import { idParamsSchema } from "@taptrail/protocol/route";
import { runTransaction } from "@taptrail/server/database/connection";
import { createJobQueue, handleJob } from "@taptrail/server/jobs/queue";
import { createLogger } from "@taptrail/server/logger";
import { expect, onTestFinished, test, vi } from "vitest";
import { sendRequest } from "../../support/accounts";
import { startDatabaseOutage } from "../../support/database-outage";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer({ logger: createLogger("silent") });

test("a job that ends during an outage is recorded as completed afterwards", async () => {
  const { database, logger } = server.context;
  const job = { name: "outage", dataSchema: idParamsSchema };
  const queue = createJobQueue(database, logger);
  const query = vi.spyOn(database.$client, "query");
  const countCompletionAttempts = () =>
    query.mock.calls.filter(
      ([text, values]) => /SET completed_on/.test(text) && values[0] === job.name,
    ).length;
  let endOutage;
  await queue.start([
    handleJob(job, async () => {
      endOutage = await startDatabaseOutage(server.databaseUrl);
    }),
  ]);
  onTestFinished(() => queue.stop());
  await runTransaction(database, (transaction) =>
    queue.enqueue(transaction, job, { id: randomUUID() }),
  );
  await expect.poll(countCompletionAttempts).toBeGreaterThan(1);

  await endOutage();

  await expect
    .poll(() => database.$client.query("select state from pgboss.job where name = 'outage'"))
    .toMatchObject({ rows: [{ state: "completed" }] });
});

test("during an outage, pages are answered with a page and calls with JSON", async () => {
  onTestFinished(await startDatabaseOutage(server.databaseUrl));

  const responses = await Promise.all(
    ["/s/token", "/t/token", "/s/token/prototype"].map((path) =>
      sendRequest(server.url, "GET", path),
    ),
  );

  expect(responses.map(({ status, headers }) => [status, headers.get("Content-Type")])).toEqual([
    [503, "text/html; charset=utf-8"],
    [503, "text/html; charset=utf-8"],
    [500, "application/json; charset=utf-8"],
  ]);
});
