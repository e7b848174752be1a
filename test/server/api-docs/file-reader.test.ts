import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createApiFileReader } from "@taptrail/server/api-docs/file-reader";
import { createLogger } from "@taptrail/server/logger";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { encodeFile, SHOP_API } from "../../support/api-files";

const NO_CANCELLATION = new AbortController().signal;

const directory = await mkdtemp(join(tmpdir(), "taptrail-api-files-"));
const smallPath = join(directory, "small.json");
const largePath = join(directory, "large.yaml");
await writeFile(smallPath, encodeFile(SHOP_API));
await writeFile(largePath, `openapi: 3.0.0\nx-list:\n${"- {a: 1}\n".repeat(1_000_000)}`);
afterAll(() => rm(directory, { recursive: true }));

function createReader(limits = {}) {
  const reader = createApiFileReader(createLogger("silent"), {
    timeoutMs: 50_000,
    maxHeapMb: 1024,
    ...limits,
  });
  onTestFinished(reader.close);
  return reader;
}

test("refuses a file that passes the time cap", async () => {
  const reading = createReader({ timeoutMs: 100 }).readFile(largePath, NO_CANCELLATION);

  await expect(reading).rejects.toMatchObject({
    status: 422,
    body: { detail: expect.stringContaining("took too long") },
  });
});

test("refuses a file that passes the memory cap, and reads the next one", async () => {
  const reader = createReader({ maxHeapMb: 48 });

  const outcomes = await Promise.allSettled(
    [largePath, smallPath].map((path) => reader.readFile(path, NO_CANCELLATION)),
  );

  expect(outcomes).toMatchObject([
    { reason: { status: 422, body: { detail: expect.stringContaining("too complex") } } },
    { value: [{ endpoints: { length: 4 } }] },
  ]);
});

test("a cancelled file frees the worker for the next one", async () => {
  const reader = createReader();

  const outcomes = await Promise.allSettled([
    reader.readFile(largePath, AbortSignal.timeout(100)),
    reader.readFile(smallPath, NO_CANCELLATION),
  ]);

  expect(outcomes).toMatchObject([
    { reason: { body: { detail: "The import was cancelled." } } },
    { value: [{ endpoints: { length: 4 } }] },
  ]);
});
