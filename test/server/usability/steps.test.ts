import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createAdmin, sendRequest } from "../../support/accounts";
import {
  buildNavigation,
  buildTap,
  createDraft,
  createStudyProject,
  publishTest,
  startTester,
} from "../../support/usability";
import { buildQuestion, buildTask } from "../../support/test-steps";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const { projectId, home, basket, paid, help } = await createStudyProject(admin);

const read = async (path: string) => (await admin.request("GET", path)).body;
const patchTest = (testId: string, body) => admin.request("PATCH", `/tests/${testId}`, body);
const readTest = async (testId: string) =>
  (await read(`/projects/${projectId}/tests`)).items.find(({ id }) => id === testId);

describe("a test's steps", () => {
  test("start as one task, which the test's own fields write", async () => {
    const testId = await createDraft(admin, projectId, { task: "Pay", goalScreenId: paid.id });
    expect((await readTest(testId)).steps).toMatchObject([
      { type: "task", text: "Pay", startScreenId: home.id, goalScreenIds: [paid.id] },
    ]);
  });

  test("give the test the fields of their first task", async () => {
    const steps = [buildQuestion("scale"), buildTask(basket, [paid], { text: "Pay" })];
    expect(
      await readTest(await createDraft(admin, projectId, { steps, task: undefined })),
    ).toMatchObject({
      task: "Pay",
      startScreenId: basket.id,
      goalScreenId: paid.id,
    });
  });

  test("keep the work of two editors who began from the same version", async () => {
    const steps = [buildTask(home, [paid]), buildQuestion("text")];
    const testId = await createDraft(admin, projectId, { steps });
    const { version } = await readTest(testId);
    await Promise.all(
      steps.map(({ id }, index) =>
        patchTest(testId, {
          version,
          stepEdits: [{ op: "update", id, fields: { text: `Text ${index}` } }],
        }),
      ),
    );
    expect((await readTest(testId)).steps).toMatchObject([{ text: "Text 0" }, { text: "Text 1" }]);
  });

  test.each([
    ["no task", [buildQuestion("text")]],
    ["21 steps", Array.from({ length: 21 }, () => buildTask(home, []))],
    ["a repeated id", Array(2).fill(buildTask(home, []))],
  ])("cannot have %s", async (_description, steps) => {
    expect((await patchTest(await createDraft(admin, projectId), { steps })).status).toBe(422);
  });
});

test.each([
  ["example.com/done?id={participant}", "https://example.com/done?id={participant}"],
  ["javascript:alert(1)", undefined],
  ["mailto:panel@example.com", undefined],
])("the finishing address %s is stored as %s", async (finishUrl, expectedUrl) => {
  const { body } = await patchTest(await createDraft(admin, projectId), { finishUrl });
  expect(body.finishUrl).toBe(expectedUrl);
});

test("rounds are numbered in their series, and dated by publishing", async () => {
  const { testId: firstRoundId } = await publishTest(admin, projectId);
  const secondRoundId = await createDraft(admin, projectId, { firstRoundId });
  expect([await readTest(firstRoundId), await readTest(secondRoundId)]).toMatchObject([
    { round: 1, firstRoundId: null, publishedAt: expect.any(String) },
    { round: 2, firstRoundId, publishedAt: null },
  ]);
});

describe("a session of several steps", async () => {
  const steps = [
    buildQuestion("single"),
    buildTask(home, [paid, help], { asksEase: true, name: "Secret name" }),
    buildTask(basket, [paid]),
  ];
  const study = await publishTest(admin, projectId, { steps });
  const readSession = ({ id }) => read(`/sessions/${id}`);

  test("measures each task from its own start to any of its goals", async () => {
    const tester = await startTester(study);
    const attempts = [
      { stepIndex: 1, startT: 5000, endT: 9000, endReason: "finished" },
      { stepIndex: 2, startT: 12_000 },
    ];
    const events = [
      buildNavigation(help, 7000, { stepIndex: 1 }),
      buildTap(basket, 13_000, { stepIndex: 2 }),
    ];
    await tester.sendEvents(events, { attempts });
    await tester.finish({ reason: "gave-up", t: 20_000 });

    expect(await readSession(tester)).toMatchObject({
      completed: false,
      attempts: [
        { stepIndex: 1, outcome: "direct", durationMs: 2000, path: [home.id, help.id] },
        { stepIndex: 2, outcome: "gave-up", durationMs: 8000, path: [basket.id], missCount: 1 },
      ],
    });
  });

  test.each([
    ["no hint", [], null, true],
    ["a missed tap before the goal", [buildTap(home, 500)], null, false],
    ["a hint before the goal", [], 500, false],
    ["a hint after the goal", [], 1500, true],
  ])(
    "knows whether a success with %s was unaided",
    async (_description, taps, hintT, isUnaided) => {
      const tester = await startTester(study);
      const attempts = [{ stepIndex: 1, startT: 0, hintT }];
      await tester.sendEvents([...taps, buildNavigation(help, 1000)], { attempts });
      expect((await readSession(tester)).attempts).toMatchObject([{ isUnaided }]);
    },
  );

  test("stores a repeated answer once", async () => {
    const tester = await startTester(study);
    const answers = [
      { stepIndex: 0, kind: "question", startT: 0, endT: 900, choiceIndexes: [1] },
      { stepIndex: 1, kind: "ease", startT: 2000, endT: 3000, rating: 6, text: "Clear" },
    ];
    await tester.sendEvents([], { answers });
    await tester.sendEvents([], { answers });
    expect((await readSession(tester)).answers).toMatchObject(answers);
  });

  test.each([
    ["a choice that does not exist", { stepIndex: 0, kind: "question", choiceIndexes: [3] }],
    [
      "two choices where one is asked for",
      { stepIndex: 0, kind: "question", choiceIndexes: [0, 1] },
    ],
    ["an ease that was not asked for", { stepIndex: 2, kind: "ease", rating: 4 }],
    ["a rating of 8", { stepIndex: 1, kind: "ease", rating: 8 }],
  ])("refuses %s", async (_description, answer) => {
    const tester = await startTester(study);
    const answers = [{ ...answer, startT: 0, endT: 1 }];
    expect((await tester.sendEvents([], { answers })).status).toBe(422);
  });

  test("refuses an event during a question", async () => {
    const tester = await startTester(study);
    expect((await tester.sendEvents([buildTap(home, 1, { stepIndex: 0 })])).status).toBe(422);
  });

  test("takes its label from the link's participant", async () => {
    const start = { id: randomUUID(), linkToken: study.linkToken, consentVoice: false };
    const { body } = await sendRequest(server.url, "POST", "/sessions", {
      ...start,
      testerLabel: "P7",
    });
    expect(body.testerLabel).toBe("P7");
  });

  test("is not told the tasks' short names", async () => {
    expect(await (await fetch(study.link)).text()).not.toContain("Secret name");
  });
});
