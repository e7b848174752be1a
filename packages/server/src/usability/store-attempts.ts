import type { Prototype } from "@taptrail/core/play/prototype";
import {
  appendAttemptEvents,
  applyAttemptReport,
  createAttempt,
  type AttemptContext,
} from "@taptrail/core/results/attempts";
import { findTask } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import type { AttemptReport, EndReason, SessionEvent } from "@taptrail/protocol/sessions";
import { and, eq, isNull } from "drizzle-orm";
import type { Transaction } from "../database/connection";
import { taskAttempts } from "./tables";

interface AttemptUpdate {
  test: Test;
  prototype: Prototype;
  sessionId: string;
  reports: AttemptReport[];
  events: SessionEvent[];
}

export function requireAttemptContext(
  test: Test,
  prototype: Prototype,
  stepIndex: number,
): AttemptContext {
  const task = findTask(test.steps, stepIndex);
  if (task) return { prototype, task, showHints: test.showHints };
  throw new ApiError("invalid", "That step isn't a task of this test", { field: "stepIndex" });
}

async function storeAttempt(
  transaction: Transaction,
  update: AttemptUpdate,
  stepIndex: number,
): Promise<Set<number>> {
  const { test, prototype, sessionId } = update;
  const context = requireAttemptContext(test, prototype, stepIndex);
  const reports = update.reports.filter((report) => report.stepIndex === stepIndex);
  const events = update.events.filter((event) => event.stepIndex === stepIndex);
  const [storedAttempt] = await transaction
    .select()
    .from(taskAttempts)
    .where(and(eq(taskAttempts.sessionId, sessionId), eq(taskAttempts.stepIndex, stepIndex)));
  const startT = reports[0]?.startT ?? events[0]?.t ?? 0;
  const startedAttempt = storedAttempt ?? createAttempt(context, stepIndex, startT);
  const reportedAttempt = reports.reduce(applyAttemptReport, startedAttempt);
  const { attempt, firstTapSeqs } = appendAttemptEvents(context, reportedAttempt, events);
  await transaction
    .insert(taskAttempts)
    .values({ ...attempt, sessionId, testId: test.id })
    .onConflictDoUpdate({ target: [taskAttempts.sessionId, taskAttempts.stepIndex], set: attempt });
  return firstTapSeqs;
}

/** Returns the `seq` of each tap that was its task's first on its screen. */
export async function storeAttempts(
  transaction: Transaction,
  update: AttemptUpdate,
): Promise<Set<number>> {
  const stepIndexes = new Set([...update.reports, ...update.events].map((item) => item.stepIndex));
  const firstTapSeqs: number[] = [];
  for (const stepIndex of stepIndexes)
    firstTapSeqs.push(...(await storeAttempt(transaction, update, stepIndex)));
  return new Set(firstTapSeqs);
}

export async function endOpenAttempts(
  transaction: Transaction,
  sessionId: string,
  ending: { endT: number; endReason: EndReason },
): Promise<void> {
  await transaction
    .update(taskAttempts)
    .set(ending)
    .where(and(eq(taskAttempts.sessionId, sessionId), isNull(taskAttempts.endT)));
}
