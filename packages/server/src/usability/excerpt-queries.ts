import type { Note, Quote } from "@taptrail/protocol/findings";
import type { Page } from "@taptrail/protocol/route";
import { and, eq, getTableColumns, gt, ne, type SQL } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { sessionAnswers, sessionNotes, sessions } from "./tables";

const QUOTE_PAGE_SIZE = 20;

export function listNotes(executor: Executor, testId: string): Promise<Note[]> {
  const { testerLabel, isExcluded } = sessions;
  return executor
    .select({ ...getTableColumns(sessionNotes), testerLabel, isExcluded })
    .from(sessionNotes)
    .innerJoin(sessions, eq(sessions.id, sessionNotes.sessionId))
    .where(eq(sessions.testId, testId))
    .orderBy(sessions.participantNumber, sessionNotes.t, sessionNotes.id);
}

function selectQuotes(executor: Executor, testId: string, ...conditions: SQL[]) {
  const { sessionId, stepIndex, kind, startT, text, isInReport } = sessionAnswers;
  const { testerLabel, participantNumber } = sessions;
  const isQuote = and(
    eq(sessionAnswers.testId, testId),
    ne(text, ""),
    eq(sessions.isExcluded, false),
  );
  const quote = { sessionId, testerLabel, stepIndex, kind, t: startT, text, isInReport };
  return executor
    .select({ quote, participantNumber })
    .from(sessionAnswers)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(isQuote, ...conditions))
    .orderBy(participantNumber);
}

/** `cursor` is the participant number after which the page starts. */
export async function listQuotes(
  executor: Executor,
  testId: string,
  { stepIndex, kind, cursor = "0" }: Pick<Quote, "stepIndex" | "kind"> & { cursor?: string },
): Promise<Page<Quote>> {
  const rows = await selectQuotes(
    executor,
    testId,
    eq(sessionAnswers.stepIndex, stepIndex),
    eq(sessionAnswers.kind, kind),
    gt(sessions.participantNumber, Number(cursor)),
  ).limit(QUOTE_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, QUOTE_PAGE_SIZE);
  return {
    items: pageRows.map(({ quote }) => quote),
    nextCursor: rows.length > QUOTE_PAGE_SIZE ? String(pageRows.at(-1)?.participantNumber) : null,
  };
}

export async function listReportQuotes(executor: Executor, testId: string): Promise<Quote[]> {
  const rows = await selectQuotes(executor, testId, eq(sessionAnswers.isInReport, true));
  return rows.map(({ quote }) => quote);
}
