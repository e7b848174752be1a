import { listGoalIndexes, measureAttempt } from "@taptrail/core/results/attempts";
import { isCompleted, OUTCOME_LABELS } from "@taptrail/core/results/outcomes";
import { findTask } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { stringify } from "csv-stringify/sync";
import { eq } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { readFrozenPrototype, readTestScreenIds } from "./frozen-prototypes";
import { sessions, taskAttempts } from "./tables";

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
];

export async function createResultsCsv(
  { database, clock }: ServerContext,
  test: Test,
): Promise<string> {
  const prototype = await readFrozenPrototype(database, test);
  const screenIds = await readTestScreenIds(database, test);
  const now = getTimestamp(clock);
  const rows = await database
    .select({ row: sessions, attempt: taskAttempts })
    .from(sessions)
    .innerJoin(taskAttempts, eq(taskAttempts.sessionId, sessions.id))
    .where(eq(sessions.testId, test.id))
    .orderBy(sessions.participantNumber, taskAttempts.stepIndex);
  const records = rows.map(({ row, attempt }) => {
    const participant = measureAttempt(
      { ...attempt, elapsedMs: row.elapsedMs, isPresent: row.presentUntil > now },
      listGoalIndexes(screenIds, findTask(test.steps, attempt.stepIndex)),
    );
    const path = participant.visits.screenIndexes.map((index) => prototype.screens[index]?.name);
    return [
      row.testerLabel,
      row.startedAt.slice(0, 19).replace("T", " "),
      OUTCOME_LABELS[participant.outcome],
      isCompleted(participant.outcome),
      participant.durationMs / 1000,
      participant.tapCount,
      participant.missCount,
      path.length,
      path.join(" > ").slice(0, MAX_CELL_LENGTH),
      row.audioKey !== null,
      row.viewport && `${row.viewport.width}x${row.viewport.height}`,
      row.isExcluded,
    ];
  });
  // Quoting all text keeps a formula after ";" inert where ";" is the list separator.
  return stringify([COLUMN_NAMES, ...records], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
    cast: { boolean: (value) => (value ? "Yes" : "No") },
  });
}
