import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import { runTransaction } from "@taptrail/server/database/connection";
import { enqueueTestAudioDeletion } from "@taptrail/server/usability/deletion";
import { sessions } from "@taptrail/server/usability/tables";
import { eq } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createAdmin, createMember } from "../../support/accounts";
import { buildUploadForm } from "../../support/images";
import { createStudy, readWavSamples, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const study = await createStudy(admin);

const M4A_BYTES = Buffer.from("\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom", "latin1");

const createSecond = (value: number) => new Int16Array(16_000).fill(value);
const readAudio = ({ id }, headers = {}) =>
  admin.request("GET", `/sessions/${id}/audio`, undefined, headers);
const uploadRecording = (tester, fields = {}, bytes = M4A_BYTES) =>
  tester.request("POST", "/media", buildUploadForm(fields, bytes, "voice.m4a"));
const hasStoredAudio = (testId: string, sessionId: string) =>
  existsSync(join(server.mediaDirectory, admin.orgId, "tests", testId, sessionId));

/** The value and the length in milliseconds of each run of equal samples. */
function listRuns(samples: Int16Array) {
  const runs: [value: number, sampleCount: number][] = [];
  for (const sample of samples) {
    if (runs.at(-1)?.[0] !== sample) runs.push([sample, 0]);
    runs.at(-1)![1] += 1;
  }
  return runs.map(([value, sampleCount]) => `${value} for ${sampleCount / 16}`);
}

async function recordClips(stamps: number[], target = study) {
  const tester = await startTester(target, true);
  for (const [index, t] of stamps.entries()) await tester.sendPcm(t, createSecond(index + 1));
  return tester;
}

describe("without consent", () => {
  test("PCM is refused", async () => {
    const tester = await startTester(study, false);
    expect((await tester.sendPcm(0, createSecond(1))).status).toBe(403);
  });

  test("a recording is refused", async () => {
    expect((await uploadRecording(await startTester(study, false))).status).toBe(403);
  });

  test("a test with voice off takes no audio, whatever the tester claims", async () => {
    const tester = await startTester(await createStudy(admin, { voiceEnabled: false }), true);
    expect((await tester.sendPcm(0, createSecond(1))).status).toBe(403);
  });
});

describe("PCM", () => {
  test.each([
    [
      "fills gaps with silence",
      [500, 3000],
      ["0 for 500", "1 for 1000", "0 for 1500", "2 for 1000"],
    ],
    ["is ordered by its stamps", [1000, 0], ["2 for 1000", "1 for 1000"]],
    ["joins clips across jitter", [0, 1012, 1991], ["1 for 1000", "2 for 1000", "3 for 1000"]],
    ["cuts an overlap", [0, 600], ["1 for 1000", "2 for 600"]],
    ["keeps the first of a repeated clip", [0, 0], ["1 for 1000"]],
  ])("%s", async (_description, stamps, expectedRuns) => {
    const { bytes } = await readAudio(await recordClips(stamps));
    expect(listRuns(readWavSamples(bytes))).toEqual(expectedRuns);
  });

  test("is served with a 16 kHz mono WAV header", async () => {
    const { bytes, headers } = await readAudio(await recordClips([0]));
    expect(headers.get("Content-Type")).toBe("audio/wav");
    expect(bytes.toString("hex", 0, 44)).toBe(
      "52494646247d000057415645666d74201000000001000100803e0000007d00000200100064617461007d0000",
    );
  });

  test("answers a Range that spans clips and silence", async () => {
    const tester = await recordClips([0, 2000]);
    const { bytes } = await readAudio(tester);
    const partial = await readAudio(tester, { Range: "bytes=30001-70000" });
    expect(partial.status).toBe(206);
    expect(partial.headers.get("Content-Range")).toBe("bytes 30001-70000/96044");
    expect(partial.bytes.equals(bytes.subarray(30_001, 70_001))).toBe(true);
  });

  test("answers 416 for a Range past the end", async () => {
    expect((await readAudio(await recordClips([0]), { Range: "bytes=99999-" })).status).toBe(416);
  });

  test("is refused past the session's limit", async () => {
    const tester = await startTester(study, true);
    await server.context.database
      .update(sessions)
      .set({ audioByteCount: SESSION_LIMITS.audioBytes })
      .where(eq(sessions.id, tester.id));
    expect((await tester.sendPcm(0, createSecond(1))).status).toBe(422);
  });
});

describe("the time that a session lasted", () => {
  async function startFinishedTester(durationMs: number) {
    const tester = await startTester(study, true);
    server.clock.advance(SESSION_LIMITS.durationMs);
    await tester.finish({ t: durationMs });
    return tester;
  }

  test("is measured by the server", async () => {
    const tester = await startTester(study, true);
    await tester.finish({ t: 600_000 });
    expect((await tester.sendPcm(599_000, createSecond(1))).status).toBe(422);
  });

  test.each([
    ["admits a late clip from before the finish", 9000, 200],
    ["excludes a clip from after the finish", 20_000, 422],
  ])("%s", async (_description, t, expectedStatus) => {
    const tester = await startFinishedTester(10_000);
    expect((await tester.sendPcm(t, createSecond(1))).status).toBe(expectedStatus);
  });

  test("bounds the sum of overlapping clips", async () => {
    const tester = await startFinishedTester(1000);
    const statuses = [];
    for (const t of [0, 1, 2, 3]) statuses.push((await tester.sendPcm(t, createSecond(1))).status);
    expect(statuses).toEqual([200, 200, 200, 422]);
  });

  test("bounds the size of a recording", async () => {
    const paddedBytes = Buffer.concat([M4A_BYTES, Buffer.alloc(1_000_000)]);
    const tester = await startFinishedTester(10_000);
    expect((await uploadRecording(tester, {}, paddedBytes)).status).toBe(422);
  });
});

describe("an app recording", () => {
  test("becomes a track at its offset on the session clock", async () => {
    const [tester, key] = [await startTester(study, true), randomUUID()];
    await uploadRecording(tester, { key, t: "200", durationMs: "300", levels: "10,90,40" });
    expect((await admin.request("GET", `/sessions/${tester.id}`)).body).toMatchObject({
      audioKey: key,
      audioTracks: [{ audioKey: key, t: 200, durationMs: 300 }],
      levels: [0, 0, 10, 90, 40],
    });
  });

  test("is served unchanged", async () => {
    const tester = await startTester(study, true);
    await uploadRecording(tester);
    expect((await readAudio(tester)).bytes).toEqual(M4A_BYTES);
  });

  test("must be M4A", async () => {
    const tester = await startTester(study, true);
    expect((await uploadRecording(tester, {}, Buffer.from("<html></html>"))).status).toBe(422);
  });
});

test("a viewer gets neither tracks nor a waveform", async () => {
  const viewer = await createMember(server, admin.orgId, "viewer");
  const { id } = await recordClips([0]);
  expect((await viewer.request("GET", `/sessions/${id}`)).body).toMatchObject({
    audioTracks: [],
    levels: [],
  });
});

describe("deletion", () => {
  test.each(["/audio", ""])("of /sessions/:id%s removes the stored audio", async (suffix) => {
    const tester = await recordClips([0]);
    expect(hasStoredAudio(study.testId, tester.id)).toBe(true);
    await admin.request("DELETE", `/sessions/${tester.id}${suffix}`);
    expect((await readAudio(tester)).status).toBe(404);
    await expect.poll(() => hasStoredAudio(study.testId, tester.id)).toBe(false);
  });

  test("of the audio refuses clips that arrive later", async () => {
    const tester = await recordClips([0]);
    await admin.request("DELETE", `/sessions/${tester.id}/audio`);
    expect((await tester.sendPcm(1000, createSecond(1))).status).toBe(403);
  });

  test("of a purged test removes its stored audio", async () => {
    const purgedStudy = await createStudy(admin);
    const tester = await recordClips([0], purgedStudy);
    await runTransaction(server.context.database, (transaction) =>
      enqueueTestAudioDeletion(server.context, transaction, [purgedStudy.testId]),
    );
    await expect.poll(() => hasStoredAudio(purgedStudy.testId, tester.id)).toBe(false);
  });
});

test("a stalled media store leaves database connections for other requests", async () => {
  const { database, mediaStore } = server.context;
  const testers = await Promise.all(
    Array.from({ length: 2 * database.$client.options.max }, () => startTester(study, true)),
  );
  let resumeWrites;
  const stall = new Promise<void>((resolve) => (resumeWrites = resolve));
  const writeObject = vi.spyOn(mediaStore, "writeObject").mockReturnValue(stall);
  const uploads = testers.map((tester) => tester.sendPcm(0, createSecond(1)));
  onTestFinished(async () => {
    resumeWrites();
    await Promise.all(uploads);
    writeObject.mockRestore();
  });
  await expect.poll(() => writeObject.mock.calls.length).toBeGreaterThan(4);

  expect((await startTester(study)).started.status).toBe(201);
});
