import { expect, test } from "vitest";
import { createAnswerChart } from "./answers";
import { listOverviewFigures } from "./figures";
import { getStudyHeadline } from "./headlines";
import { createOutcomeCounts } from "./outcomes";
import { describeParticipation } from "./participation";
import { getTaskLabel } from "./task-findings";

function buildFindings(name, successCount, total) {
  return {
    task: { id: name, name, goalScreenIds: ["goal"] },
    results: {
      outcomeCounts: { ...createOutcomeCounts(), direct: successCount, left: total - successCount },
      duration: null,
      ease: { ratingCounts: [] },
    },
  };
}

test.each([
  ["9 of 12 completed “Buy”", [["Buy", 9, 12]]],
  [
    "“Buy” went well. “Move” stopped 5 of 12.",
    [
      ["Buy", 11, 12],
      ["Move", 7, 12],
    ],
  ],
  [
    "“Move” stopped 3 of 4.",
    [
      ["Buy", 6, 12],
      ["Move", 1, 4],
    ],
  ],
  [
    "Everyone completed the tasks that they started.",
    [
      ["Buy", 3, 3],
      ["Move", 0, 0],
    ],
  ],
  ["No answer yet", [["Buy", 0, 0]]],
])("a study's headline: %s", (expected, tasks) => {
  expect(getStudyHeadline(tasks.map((task) => buildFindings(...task)))).toBe(expected);
});

test("a task without a name is labelled by its text, cut at a word", () => {
  expect(getTaskLabel({ name: "", text: "Find a plant,\nand order it." }, 16)).toBe(
    "Find a plant…",
  );
});

test.each([
  ["was 75%; too few people to be sure", [buildFindings("Buy", 9, 12)]],
  ["was 30%; a clear change", [buildFindings("Buy", 3, 10)]],
  ["no change", [buildFindings("Buy", 22, 24)]],
  ["11 of 12; new task", []],
  ["11 of 12", [buildFindings("Buy", 0, 0)]],
  ["11 of 12", null],
])("11 successes of 12 read: %s", (detail, baselineTasks) => {
  const [figure] = listOverviewFigures(buildFindings("Buy", 11, 12), baselineTasks);
  expect(figure).toEqual({ label: "Success", value: "92%", detail });
});

test("a choice's share is of those who answered", () => {
  const steps = [{ type: "question", format: "multiple", choices: ["Web", "Shop"] }];
  const counts = { answerCount: 4, skipCount: 6, ratingCounts: [], choiceCounts: [4, 1] };
  expect(createAnswerChart(steps, { stepIndex: 0, kind: "question", ...counts }).bars).toEqual([
    { label: "Web", value: "4 (100%)", fraction: 1 },
    { label: "Shop", value: "1 (25%)", fraction: 0.25 },
  ]);
});

test.each([
  ["2027-01-06", "2027-01-06", "6 January 2027"],
  ["2027-01-06", "2027-01-08", "6 to 8 January 2027"],
  ["2027-01-30", "2027-02-02", "30 January to 2 February 2027"],
  ["2026-12-30", "2027-01-02", "30 December 2026 to 2 January 2027"],
])("sessions from %s to %s are dated %s", (startDay, endDay, expected) => {
  const period = { start: `${startDay}T12:00`, end: `${endDay}T12:00` };
  expect(describeParticipation({ sessionCount: 2, activeCount: 0, period })).toBe(
    `2 participants, ${expected}.`,
  );
});
