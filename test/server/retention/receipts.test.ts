import { receipts } from "@taptrail/server/content/tables";
import { purgeReceipts } from "@taptrail/server/retention/purge-receipts";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject } from "../../support/content";
import { useTestServer } from "../../support/use-test-server";

const DAY_MS = 24 * 60 * 60_000;
const KEYS = ["laptop-1", "laptop-2", "phone-1"];

const server = await useTestServer();

async function createReceipts() {
  const admin = await createAdmin(server);
  const path = `/projects/${await createProject(admin)}`;
  for (const key of KEYS) {
    const headers = { "Idempotency-Key": key, "Client-Id": key.split("-")[0] };
    await admin.request("PATCH", path, { name: key }, headers);
  }
  return { admin, path };
}

async function listKeysAfterPurge({ user }, dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  // PostgreSQL stamps a receipt with the real time.
  onTestFinished(() => server.clock.advance(-dayCount * DAY_MS));
  await purgeTombstones(server.context);
  await purgeReceipts(server.context);
  const rows = await server.context.database
    .select()
    .from(receipts)
    .where(eq(receipts.userId, user.id));
  return rows.map(({ idempotencyKey }) => idempotencyKey).sort();
}

test("every receipt is kept for 90 days", async () => {
  const { admin } = await createReceipts();
  expect(await listKeysAfterPurge(admin, 89)).toEqual(KEYS);
});

test("only each client's latest receipt is kept for longer", async () => {
  const { admin } = await createReceipts();
  expect(await listKeysAfterPurge(admin, 91)).toEqual(["laptop-2", "phone-1"]);
});

test("no receipt of a purged project is kept for longer", async () => {
  const { admin, path } = await createReceipts();
  await admin.request("DELETE", path);
  expect(await listKeysAfterPurge(admin, 91)).toEqual([]);
});
