import { randomUUID } from "node:crypto";
import type { TestMember } from "./accounts";
import { buildNavigation, buildTap, createStudyProject, startTester } from "./usability";

/** Step `n` starts at `n` times this, and a task's follow-up question in its last quarter. */
export const STEP_DURATION_MS = 40_000;

/**
 * Records one finished session. A task's script is `{path, seconds, hasMiss, rating, reason}`, and a
 * question's holds the fields of its answer. A `reason` means that the tester gave up.
 */
export async function recordStudySession(round, scripts, batchFields = {}) {
  const tester = await startTester(round);
  for (const [stepIndex, script] of scripts.entries()) {
    const step = round.steps[stepIndex];
    const startT = stepIndex * STEP_DURATION_MS;
    if (step.type === "question") {
      const answer = { stepIndex, kind: "question", startT, endT: startT + 5000, ...script };
      await tester.sendEvents([], { answers: [answer] });
      continue;
    }
    const { path, seconds, hasMiss, rating, reason } = script;
    const events = [
      ...(hasMiss ? [buildTap({ id: step.startScreenId }, startT + 100)] : []),
      ...path.map((screen, index) =>
        buildNavigation(screen, startT + (1000 * seconds * (index + 1)) / path.length),
      ),
    ];
    const endT = startT + 30_000;
    const followUp = reason
      ? { kind: "give-up", text: reason }
      : rating && { kind: "ease", rating };
    await tester.sendEvents(
      events.map((event) => ({ ...event, stepIndex })),
      {
        attempts: [{ stepIndex, startT, endT, endReason: reason ? "gave-up" : "finished" }],
        answers: followUp ? [{ stepIndex, startT: endT, endT: endT + 5000, ...followUp }] : [],
        ...batchFields,
      },
    );
  }
  await tester.finish();
  return tester.id;
}

export async function publishRound(member: TestMember, { projectId, steps, testId: firstRoundId }) {
  const testId = randomUUID();
  await member.request("POST", "/tests", {
    id: testId,
    projectId,
    title: "Checkout",
    steps,
    firstRoundId,
  });
  const { linkToken } = (await member.request("POST", `/tests/${testId}/publish`)).body;
  return { projectId, testId, steps, linkToken, serverUrl: member.serverUrl };
}

/** Two tasks and two questions, taken by four people. The last of them left after the first task. */
export async function createFindingsStudy(member: TestMember) {
  const project = await createStudyProject(member);
  const { home, basket, paid, help } = project;
  const task = { type: "task", startScreenId: home.id };
  const steps = [
    { ...task, name: "Pay", text: "Pay for the plant.", goalScreenIds: [paid.id], asksEase: true },
    { ...task, text: "Find help.", goalScreenIds: [help.id] },
    {
      type: "question",
      text: "Where do you shop?",
      format: "multiple",
      choices: ["Online", "=Market"],
    },
    { type: "question", text: "What would you change?", format: "text" },
  ].map((step) => ({ id: randomUUID(), ...step }));
  const round = await publishRound(member, { ...project, steps });
  const sessionScripts = [
    [
      { path: [basket, paid], seconds: 4, rating: 7 },
      { path: [help], seconds: 3 },
      { choiceIndexes: [0, 1] },
      { text: "Bigger buttons" },
    ],
    [
      { path: [help, home, basket, paid], seconds: 20, rating: 4 },
      { path: [basket], seconds: 5, hasMiss: true, reason: "No help anywhere" },
      { choiceIndexes: [0] },
      { text: "</script><b>Fewer steps</b>" },
    ],
    [
      { path: [basket, paid], seconds: 8, hasMiss: true, rating: 6 },
      { path: [], seconds: 0, reason: "Lost" },
      {},
      {},
    ],
    [{ path: [basket], seconds: 6, reason: "Too dear" }],
  ];
  const sessionIds = [];
  for (const scripts of sessionScripts) sessionIds.push(await recordStudySession(round, scripts));
  return { ...project, ...round, sessionIds };
}
