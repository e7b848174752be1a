import { createOutcomeCounts, getOutcome } from "@taptrail/core/results/outcomes";
import { summarizeResults } from "@taptrail/core/results/summarize";
import type { Test } from "@taptrail/protocol/entities/test";
import type { OutcomeCounts, TestResults } from "@taptrail/protocol/results";
import type { Page } from "@taptrail/protocol/route";
import type { Session } from "@taptrail/protocol/sessions";
import { and, count, eq, gt, isNull, sql, type SQL } from "drizzle-orm";
import { tests } from "../content/tables";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import { readTestScreens } from "./frozen-prototypes";
import { createParticipant, serializeSession } from "./session-rows";
import { sessions } from "./tables";

const SESSION_PAGE_SIZE = 100;

function selectIsPresent(clock: Clock): SQL.Aliased<boolean> {
  return sql<boolean>`${sessions.presentUntil} > ${getTimestamp(clock)}`.as("is_present");
}

export async function readResults(
  { database, clock }: ServerContext,
  test: Test,
): Promise<TestResults> {
  const screens = await readTestScreens(database, test);
  const { visits, elapsedMs, goalRoute, endReason, isExcluded } = sessions;
  const isPresent = selectIsPresent(clock);
  const rows = await database
    .select({ visits, elapsedMs, goalRoute, endReason, isExcluded, isPresent })
    .from(sessions)
    .where(eq(sessions.testId, test.id))
    .orderBy(sessions.participantNumber);
  const participants = rows.map((row) => createParticipant(row, screens));
  return summarizeResults(participants, screens.screenIds);
}

/** `cursor` is the participant number after which the page starts. */
export async function listSessions(
  { database, clock }: ServerContext,
  test: Test,
  cursor = "0",
): Promise<Page<Session>> {
  const screens = await readTestScreens(database, test);
  const rows = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.testId, test.id), gt(sessions.participantNumber, Number(cursor))))
    .orderBy(sessions.participantNumber)
    .limit(SESSION_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, SESSION_PAGE_SIZE);
  const now = getTimestamp(clock);
  return {
    items: pageRows.map((row) => serializeSession(row, screens, now)),
    nextCursor: rows.length > SESSION_PAGE_SIZE ? String(pageRows.at(-1)?.participantNumber) : null,
  };
}

export async function listTestOutcomes(
  { database, clock }: ServerContext,
  projectId: string,
): Promise<{ testId: string; outcomeCounts: OutcomeCounts }[]> {
  const { testId, goalRoute, endReason } = sessions;
  const { goalScreenId } = tests;
  const isPresent = selectIsPresent(clock);
  const groups = await database
    .select({ testId, goalScreenId, goalRoute, endReason, isPresent, sessionCount: count() })
    .from(sessions)
    .innerJoin(tests, eq(tests.id, testId))
    .where(
      and(eq(tests.projectId, projectId), isNull(tests.deletedAt), eq(sessions.isExcluded, false)),
    )
    .groupBy(testId, goalScreenId, goalRoute, endReason, isPresent);
  const countsByTestId = new Map<string, OutcomeCounts>();
  for (const group of groups) {
    const counts = countsByTestId.get(group.testId) ?? createOutcomeCounts();
    counts[getOutcome(group, group.goalScreenId !== null)] += group.sessionCount;
    countsByTestId.set(group.testId, counts);
  }
  return [...countsByTestId].map(([id, outcomeCounts]) => ({ testId: id, outcomeCounts }));
}
