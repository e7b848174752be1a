import { randomUUID } from "node:crypto";
import { NOTE_LIMITS } from "@taptrail/protocol/findings";
import { publications, sessionNotes } from "@taptrail/server/usability/tables";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import {
  createFindingsStudy,
  publishRound,
  recordStudySession,
  STEP_DURATION_MS,
} from "../../support/findings";
import { buildTap, createDraft, createStudy, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const study = await createFindingsStudy(admin);
const { testId, home, basket, paid } = study;

const readBody = async (path: string) => (await admin.request("GET", path)).body;

describe("a study's results", async () => {
  const results = await readBody(`/tests/${testId}/results`);
  const [payTask, helpTask] = results.tasks;

  test("count and date the sessions", async () => {
    const { items } = await readBody(`/tests/${testId}/sessions`);
    expect(results).toMatchObject({
      sessionCount: 4,
      activeCount: 0,
      period: { start: items[0].startedAt, end: items[3].startedAt },
    });
  });

  test("count each task among those who started it", () => {
    expect(results.tasks.map((task) => task.outcomeCounts)).toMatchObject([
      { direct: 2, indirect: 1, "gave-up": 1, left: 0 },
      { direct: 1, indirect: 0, "gave-up": 2, left: 0 },
    ]);
  });

  test("time each task from its own start", () => {
    expect(payTask.duration).toEqual({ minMs: 4000, medianMs: 8000, maxMs: 20_000 });
    expect(helpTask.durationsMs).toEqual([3000]);
  });

  test("count the successes that came before any hint", () => {
    expect([payTask.unaidedCount, helpTask.unaidedCount]).toEqual([2, 1]);
  });

  test("follow the main route, with its drop-offs", () => {
    expect(payTask.flow).toEqual([
      { screenId: home.id, reachedCount: 4, bypassCount: 0, dropOffCount: 0 },
      { screenId: basket.id, reachedCount: 4, bypassCount: 0, dropOffCount: 1 },
      { screenId: paid.id, reachedCount: 3, bypassCount: 0, dropOffCount: 0 },
    ]);
  });

  test("count the ease ratings", () => {
    expect(payTask.ease.ratingCounts).toEqual([0, 0, 0, 1, 0, 1, 1]);
  });

  test("count choices, written answers and skips", () => {
    expect(results.questions).toMatchObject([
      { answerCount: 2, skipCount: 1, quoteCount: 0, choiceCounts: [2, 1] },
      { answerCount: 2, skipCount: 1, quoteCount: 2, choiceCounts: [] },
    ]);
  });
});

test("a draft has empty results", async () => {
  const draftId = await createDraft(admin, study.projectId);
  expect(await readBody(`/tests/${draftId}/results`)).toMatchObject({
    sessionCount: 0,
    screens: [],
  });
});

describe("a study's CSV", async () => {
  const csv = await readBody(`/tests/${testId}/results.csv`);
  const [header, ...rows] = csv
    .replace(/"[\d-]+ [\d:]+",/g, "")
    .trimEnd()
    .split("\r\n");

  test("ends its header with the questions", () => {
    expect(header).toMatch(/,"Q1: Where do you shop\?","Q2: What would you change\?"$/);
  });

  test("has a row per task, with the participant's answers", () => {
    expect(rows.slice(0, 2)).toEqual([
      `"Participant 1","Direct",Yes,4,0,0,3,"Home > Basket > Paid",No,,No,1,"Pay",Yes,7,"",,"Online; =Market","Bigger buttons"`,
      `"Participant 1","Direct",Yes,3,0,0,2,"Home > Help",No,,No,2,"Find help.",Yes,,,,"Online; =Market","Bigger buttons"`,
    ]);
  });

  test("gives the reason for giving up, and marks a task that was not started", () => {
    expect(rows.slice(6)).toEqual([
      `"Participant 4","Gave up",No,30,0,0,2,"Home > Basket",No,,No,1,"Pay",No,,,"Too dear",,`,
      `"Participant 4","Not started",,,,,,,No,,No,2,"Find help.",,,,,,`,
    ]);
  });
});

describe("a heatmap", () => {
  test("counts only the taps of its task", async () => {
    const { cells } = await readBody(`/tests/${testId}/heatmaps/${home.id}?stepIndex=1`);
    expect(cells).toEqual([{ column: 20, row: 20, count: 1 }]);
  });

  test("leaves out a session until it has ended", async () => {
    const target = await createStudy(admin);
    const readDots = async () =>
      (await readBody(`/tests/${target.testId}/heatmaps/${target.home.id}`)).dots;
    const tester = await startTester(target);
    await tester.sendEvents([buildTap(target.home, 100)]);
    expect(await readDots()).toHaveLength(0);
    await tester.finish();
    expect(await readDots()).toHaveLength(1);
  });

  test("keeps a dismissing tap where it fell, and not one that was stored on an edge", async () => {
    const target = await createStudy(admin);
    const tester = await startTester(target);
    await tester.sendEvents([0, 0.25].map((y) => buildTap(target.home, 100, { y, isMiss: false })));
    await tester.finish();
    const { dots } = await readBody(`/tests/${target.testId}/heatmaps/${target.home.id}`);
    expect(dots).toEqual([{ x: 0.5, y: 0.25, isMiss: false }]);
  });
});

test("quotes are listed in pages", async () => {
  const target = await createFindingsStudy(admin);
  const scripts = [{ path: [], reason: "Stuck" }];
  await Promise.all(Array.from({ length: 20 }, () => recordStudySession(target, scripts)));
  const path = `/tests/${target.testId}/quotes?stepIndex=0&kind=give-up`;
  const firstPage = await readBody(path);
  expect(firstPage.items).toHaveLength(20);
  expect(await readBody(`${path}&cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ testerLabel: "Participant 24", text: "Stuck", t: 30_000 }],
    nextCursor: null,
  });
});

test("an editor renames a participant", async () => {
  const { id } = await startTester(await createStudy(admin));
  await admin.request("PATCH", `/sessions/${id}`, { testerLabel: " P7 " });
  expect(await readBody(`/sessions/${id}`)).toMatchObject({ testerLabel: "P7", isExcluded: false });
});

describe("a note", () => {
  const notesPath = `/sessions/${study.sessionIds[0]}/notes`;

  async function createNote(t: number, id = randomUUID()) {
    await admin.request("POST", notesPath, { id, t, text: "Hesitates" });
    return id;
  }

  async function findNotes(id: string) {
    return (await readBody(`/tests/${testId}/notes`)).items.filter((note) => note.id === id);
  }

  test.each([
    ["before any navigation", 1999, 0, home.id],
    ["after a navigation", 2000, 0, basket.id],
    ["at the start of a later task", STEP_DURATION_MS, 1, home.id],
    ["during a question", 2 * STEP_DURATION_MS, 2, null],
  ])("%s has that moment's step and screen", async (_, t, stepIndex, screenId) => {
    expect(await findNotes(await createNote(t))).toMatchObject([{ t, stepIndex, screenId }]);
  });

  test("that is sent twice is stored once", async () => {
    expect(await findNotes(await createNote(0, await createNote(0)))).toHaveLength(1);
  });

  test("past the limit is refused", async () => {
    const { id: sessionId } = await startTester(await createStudy(admin));
    const buildNote = () => ({
      id: randomUUID(),
      sessionId,
      t: 0,
      stepIndex: 0,
      text: "Note",
      isInReport: false,
    });
    await server.context.database
      .insert(sessionNotes)
      .values(Array.from({ length: NOTE_LIMITS.countPerTest }, buildNote));
    expect(await admin.request("POST", `/sessions/${sessionId}/notes`, buildNote())).toMatchObject({
      status: 422,
      body: { message: "A test can have 1,000 notes at most" },
    });
  });

  test("can be edited", async () => {
    const id = await createNote(0);
    await admin.request("PATCH", `${notesPath}/${id}`, { text: "Reads twice" });
    expect(await findNotes(id)).toMatchObject([{ text: "Reads twice", isInReport: false }]);
  });

  test("can be deleted", async () => {
    const id = await createNote(0);
    await admin.request("DELETE", `${notesPath}/${id}`);
    expect(await findNotes(id)).toEqual([]);
  });

  test("is not found through another session", async () => {
    const path = `/sessions/${study.sessionIds[1]}/notes/${await createNote(0)}`;
    expect((await admin.request("PATCH", path, { text: "Other" })).status).toBe(404);
  });
});

test("results keep the participants' order across the batches in which they are read", async () => {
  const round = await publishRound(admin, study);
  await server.context.database
    .update(publications)
    .set({ startedSessionCount: 198 })
    .where(eq(publications.testId, round.testId));
  for (const seconds of [9, 3, 6])
    await recordStudySession(round, [{ path: [basket, paid], seconds }]);

  const { tasks } = await readBody(`/tests/${round.testId}/results`);

  expect(tasks[0].durationsMs).toEqual([9000, 3000, 6000]);
});

test.each([
  ["excluded", "PATCH", { isExcluded: true }],
  ["deleted", "DELETE", undefined],
])("an ended session that is %s leaves results that were read before", async (_, method, body) => {
  const round = await publishRound(admin, study);
  const resultsPath = `/tests/${round.testId}/results`;
  const sessionId = await recordStudySession(round, [{ path: [basket, paid], seconds: 9 }]);
  await recordStudySession(round, [{ path: [basket, paid], seconds: 3 }]);
  await readBody(resultsPath);

  await admin.request(method, `/sessions/${sessionId}`, body);

  expect((await readBody(resultsPath)).tasks[0].durationsMs).toEqual([3000]);
});

test("results that were read before follow a session that had not ended", async () => {
  const round = await publishRound(admin, study);
  const resultsPath = `/tests/${round.testId}/results`;
  const tester = await startTester(round);
  await tester.sendEvents([buildTap(home, 100)], { isHidden: true });
  await readBody(resultsPath);

  await tester.sendEvents([buildTap(home, 200)], { isHidden: true });

  expect((await readBody(resultsPath)).tapCount).toBe(2);
});
