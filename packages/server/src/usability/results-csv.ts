import { groupBy } from "@taptrail/core/collections/group-by";
import type { Prototype } from "@taptrail/core/play/prototype";
import { listChosenLabels } from "@taptrail/core/results/answers";
import {
  listGoalIndexes,
  measureAttempt,
  type MeasuredAttempt,
} from "@taptrail/core/results/attempts";
import { isCompleted, OUTCOME_LABELS } from "@taptrail/core/results/outcomes";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Answer } from "@taptrail/protocol/sessions";
import { stringify } from "csv-stringify/sync";
import { eq } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { readFrozenPrototype, readTestScreenIds } from "./frozen-prototypes";
import { sessionAnswers, sessions, taskAttempts } from "./tables";

/** Excel splits a longer cell over several rows. */
const MAX_CELL_LENGTH = 32_000;

const COLUMN_NAMES = [
  "Participant",
  "Started (UTC)",
  "Outcome",
  "Completed",
  "Duration (s)",
  "Taps",
  "Missed taps",
  "Screens visited",
  "Path",
  "Voice",
  "Viewport",
  "Excluded",
  "Task number",
  "Task",
  "Completed before any hint",
  "Ease (1-7)",
  "Ease comment",
  "Reason for giving up",
];

type Cell = string | number | boolean | null | undefined;

/** The columns from Outcome to Path. */
function listAttemptCells({ screens }: Prototype, attempt: MeasuredAttempt | undefined): Cell[] {
  if (!attempt) return ["Not started", null, null, null, null, null, null];
  const path = attempt.visits.screenIndexes.map((index) => screens[index]?.name);
  return [
    OUTCOME_LABELS[attempt.outcome],
    isCompleted(attempt.outcome),
    attempt.durationMs / 1000,
    attempt.tapCount,
    attempt.missCount,
    path.length,
    path.join(" > ").slice(0, MAX_CELL_LENGTH),
  ];
}

function findAnswer(
  answers: Answer[],
  stepIndex: number,
  kind: Answer["kind"],
): Answer | undefined {
  return answers.find((answer) => answer.stepIndex === stepIndex && answer.kind === kind);
}

function listQuestionCells({ steps }: Test, answers: Answer[]): Cell[] {
  return steps.flatMap((step, stepIndex): Cell[] => {
    if (step.type === "task") return [];
    const answer = findAnswer(answers, stepIndex, "question");
    if (!answer) return [null];
    return [answer.rating ?? (answer.text || listChosenLabels(steps, answer).join("; "))];
  });
}

/** One row per participant and task. Each row repeats its participant's answers to the questions. */
export async function createResultsCsv(
  { database, clock }: ServerContext,
  test: Test,
): Promise<string> {
  const prototype = await readFrozenPrototype(database, test);
  const screenIds = await readTestScreenIds(database, test);
  const now = getTimestamp(clock);
  const tasks = listTasks(test.steps);
  const [sessionRows, attemptRows, answerRows] = await Promise.all([
    database
      .select()
      .from(sessions)
      .where(eq(sessions.testId, test.id))
      .orderBy(sessions.participantNumber),
    database.select().from(taskAttempts).where(eq(taskAttempts.testId, test.id)),
    database.select().from(sessionAnswers).where(eq(sessionAnswers.testId, test.id)),
  ]);
  const attemptsBySessionId = groupBy(attemptRows, (row) => row.sessionId);
  const answersBySessionId = groupBy(answerRows, (row) => row.sessionId);

  const records = sessionRows.flatMap((session) => {
    const answers = answersBySessionId.get(session.id) ?? [];
    const questionCells = listQuestionCells(test, answers);
    const progress = { elapsedMs: session.elapsedMs, isPresent: session.presentUntil > now };
    return tasks.map((task) => {
      const row = attemptsBySessionId
        .get(session.id)
        ?.find(({ stepIndex }) => stepIndex === task.stepIndex);
      const attempt =
        row && measureAttempt({ ...row, ...progress }, listGoalIndexes(screenIds, task));
      const ease = findAnswer(answers, task.stepIndex, "ease");
      return [
        session.testerLabel,
        session.startedAt.slice(0, 19).replace("T", " "),
        ...listAttemptCells(prototype, attempt),
        session.audioKey !== null,
        session.viewport && `${session.viewport.width}x${session.viewport.height}`,
        session.isExcluded,
        task.taskNumber,
        task.name || task.text,
        attempt?.isUnaided,
        ease?.rating,
        ease?.text,
        findAnswer(answers, task.stepIndex, "give-up")?.text,
        ...questionCells,
      ];
    });
  });
  const questionNames = test.steps
    .filter((step) => step.type === "question")
    .map((step, index) => `Q${index + 1}: ${step.text}`);
  // Quoting all text keeps a formula after ";" inert where ";" is the list separator.
  return stringify([[...COLUMN_NAMES, ...questionNames], ...records], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
    cast: { boolean: (value) => (value ? "Yes" : "No") },
  });
}
