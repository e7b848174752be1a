import { beforeEach, expect, test, vi } from "vitest";
import { createUploadPool } from "./upload-pool";

const INTERVAL_MS = 1000;
const [SLOW_BYTES_PER_MS, FAST_BYTES_PER_MS] = [0.001, 10];

beforeEach(() => void vi.useFakeTimers());

/** Returns a function that adds an endless upload to a pool with two permits. */
function createUploadStarter() {
  const runUpload = createUploadPool({
    permitCount: 2,
    timeoutMs: 60_000,
    timeoutMessage: "Busy",
    preemptionIntervalMs: INTERVAL_MS,
    minBytesPerInterval: 1000,
  });
  return (senderKey, bytesPerMs) => {
    const upload = {
      senderKey,
      status: "queued",
      getReceivedByteCount: () => (upload.status === "receiving" ? Date.now() * bytesPerMs : null),
    };
    void runUpload(upload, async () => {
      upload.status = "receiving";
      await new Promise((resolve) => (upload.abort = resolve));
      upload.status = "aborted";
    });
    return upload;
  };
}

async function listStatusesAfter(durationMs, uploads) {
  await vi.advanceTimersByTimeAsync(durationMs);
  return uploads.map(({ status }) => status);
}

test("a queued upload preempts one upload that is too slow", async () => {
  const startUpload = createUploadStarter();
  const uploads = ["a", "b", "c"].map((senderKey) => startUpload(senderKey, SLOW_BYTES_PER_MS));

  expect(await listStatusesAfter(5 * INTERVAL_MS, uploads)).toEqual([
    "aborted",
    "receiving",
    "receiving",
  ]);
});

test("a queued upload preempts a sender that holds more than a fair share", async () => {
  const startUpload = createUploadStarter();
  const uploads = ["a", "a", "b"].map((senderKey) => startUpload(senderKey, FAST_BYTES_PER_MS));

  expect(await listStatusesAfter(INTERVAL_MS, uploads)).toEqual([
    "aborted",
    "receiving",
    "receiving",
  ]);
});

test("fast uploads within a fair share keep their permits", async () => {
  const startUpload = createUploadStarter();
  const uploads = ["a", "b", "c"].map((senderKey) => startUpload(senderKey, FAST_BYTES_PER_MS));

  expect(await listStatusesAfter(5 * INTERVAL_MS, uploads)).toEqual([
    "receiving",
    "receiving",
    "queued",
  ]);
});

test("an upload whose body has arrived is not preempted", async () => {
  const startUpload = createUploadStarter();
  const uploads = ["a", "a", "b"].map((senderKey) => startUpload(senderKey, SLOW_BYTES_PER_MS));

  for (const upload of uploads.slice(0, 2)) upload.status = "received";

  expect(await listStatusesAfter(5 * INTERVAL_MS, uploads)).toEqual([
    "received",
    "received",
    "queued",
  ]);
});
