import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { buildQuestion, buildTask } from "../../../../test/support/test-steps";
import {
  advanceTime,
  createDevice,
  startTask,
  tapLink,
  tapNothing,
} from "../../../../test/support/tester-device";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const STUDY = {
  steps: [
    buildQuestion("multiple"),
    buildTask({ id: "home" }, [{ id: "paid" }, { id: "basket" }], { asksEase: true }),
    buildTask({ id: "basket" }, []),
  ],
  finishUrl: "https://panel.test/done?id={participant}",
};

/** Each command takes one second, and together they complete the study. */
const COMMANDS = [
  (flow) => flow.submitAnswer(),
  (flow) => flow.startTask(),
  (flow) => flow.endTask("gave-up"),
  (flow) => flow.submitAnswer(),
  (flow) => flow.submitAnswer(),
  (flow) => flow.startTask(),
  (flow) => flow.endTask("finished"),
];
const PHASES = ["question", "brief", "task", "give-up", "ease", "brief", "task"];

async function runStudy(commandCount: number, testFields = {}) {
  const device = createDevice();
  const openPage = () => device.openPage({ ...STUDY, ...testFields }, "A&B");
  const study = await startTask("allowVoice", { ...device, openPage });
  for (const runCommand of COMMANDS.slice(0, commandCount)) {
    await advanceTime(1000);
    runCommand(study.flow);
  }
  await advanceTime();
  return study;
}

function reloadPage({ openPage }) {
  vi.clearAllTimers();
  return openPage();
}

test.each([...PHASES.entries()])(
  "after %i commands a reload resumes at %s",
  async (commandCount, step) => {
    const study = await runStudy(commandCount);
    const { stepIndex } = study.flow.getState();
    expect(reloadPage(study).getState()).toMatchObject({ step, stepIndex });
  },
);

test("a task's time runs from Start task to its end", async () => {
  const { server } = await runStudy(COMMANDS.length);
  expect(server.attempts).toMatchObject({
    1: { startT: 2000, endT: 3000, endReason: "gave-up" },
    2: { startT: 6000, endT: 7000, endReason: "finished" },
  });
});

test("voice runs across the steps without a gap", async () => {
  const { server } = await runStudy(COMMANDS.length);
  expect(server.clips).toMatchObject(
    COMMANDS.map((_, index) => ({ t: index * 1000, durationMs: 1000 })),
  );
});

test("each task starts on its own screen", async () => {
  const { flow, server } = await runStudy(6);
  tapNothing(flow);
  await advanceTime(2000);
  expect(server.events).toMatchObject([{ stepIndex: 2, screenId: "basket" }]);
});

test.each([true, false])(
  "with announcesSuccess %s, reaching any goal is shown so",
  async (announcesSuccess) => {
    const { flow } = await runStudy(2, { announcesSuccess });
    tapLink(flow);
    expect(flow.getState().hasReachedGoal).toBe(announcesSuccess);
  },
);

test.each([
  [true, 2500],
  [false, null],
])("with showHints %s, a missed tap gives the hint time %s", async (showHints, hintT) => {
  const { flow, server } = await runStudy(2, { showHints });
  await advanceTime(500);
  tapNothing(flow);
  await advanceTime(2000);
  expect(server.attempts[1].hintT).toBe(hintT);
});

describe("an answer", () => {
  test("survives a reload while it is being written", async () => {
    const study = await runStudy(4);
    study.flow.changeAnswer({ rating: 2, text: "Too small" });
    reloadPage(study).submitAnswer();
    await advanceTime();
    expect(study.server.answers.at(-1)).toMatchObject({
      kind: "ease",
      rating: 2,
      text: "Too small",
    });
  });

  test("is sent without the characters that the server cannot store", async () => {
    const { flow, server } = await runStudy(3);
    flow.changeAnswer({ text: "No\0 button \ud83d🙂" });
    flow.submitAnswer();
    await advanceTime();
    expect(server.answers.at(-1).text).toBe("No button 🙂");
  });
});

describe("the link's participant", () => {
  test("labels the session", async () => {
    expect((await runStudy(0)).server.starts).toMatchObject([{ testerLabel: "A&B" }]);
  });

  test("is passed to the redirect to the finishing address", async () => {
    const { flow } = await runStudy(COMMANDS.length);
    expect(flow.getState()).toMatchObject({
      step: "thanks",
      finishUrl: expect.stringContaining(`/sessions/${flow.sessionId}/finish?participant=A%26B`),
    });
  });
});

test("a tester who leaves early gets no finishing address", async () => {
  const { flow } = await runStudy(2);
  flow.leave();
  expect(flow.getState().finishUrl).toBeNull();
});

test("time with the page hidden is no task time", async () => {
  const { flow, server } = await startTask("declineVoice");
  await advanceTime(3000);
  flow.setHidden(true);
  await advanceTime(60_000);
  flow.setHidden(false);
  await advanceTime(2000);
  flow.endTask("finished");
  await advanceTime();
  expect(server).toMatchObject({
    attempts: { 0: { endT: 5000 } },
    endings: [{ t: 5000, hiddenMs: 60_000 }],
  });
});

test("a reload while starting repeats the same request", async () => {
  const device = createDevice();
  const startSession = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue("token");
  device.ports.transport.startSession = startSession;
  await startTask("declineVoice", device);

  const flow = reloadPage(device);
  await advanceTime();

  expect(startSession.mock.calls[1]).toEqual(startSession.mock.calls[0]);
  expect(flow.getState().step).toBe("task");
});

test("each lasting size of the prototype is recorded", async () => {
  const { flow, server } = await startTask("declineVoice");
  for (const [width, durationMs] of [
    [390, 3000],
    [600, 100],
    [844, 10_000],
  ]) {
    flow.setViewport({ width, height: 400 });
    await advanceTime(durationMs);
  }
  expect(server.viewports).toMatchObject([
    { t: 0, width: 390 },
    { t: 3000, width: 844 },
  ]);
});
