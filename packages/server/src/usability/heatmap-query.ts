import { buildHeatmap } from "@taptrail/core/results/heatmap";
import type { Heatmap, TapFilter } from "@taptrail/protocol/results";
import { and, eq, gt, isNull, notInArray, or, sql, type SQL } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { aggregateColumn } from "../database/queries";
import { sessionEvents, sessions, taskAttempts } from "./tables";

const FILTER_CONDITIONS: Record<TapFilter, SQL | undefined> = {
  all: undefined,
  first: eq(sessionEvents.isFirstTap, true),
  missed: eq(sessionEvents.isMiss, true),
};

/** Release 1.0.0 stored a tap that dismissed an overlay on that overlay's edge, where nobody tapped. */
const HAS_TRUE_POSITION = sql`(${sessionEvents.isMiss} or ${sessionEvents.hotspotId} is not null
  or (${sessionEvents.x} not in (0, 1) and ${sessionEvents.y} not in (0, 1)))`;

interface HeatmapRequest {
  testId: string;
  stepIndex: number;
  screenId: string;
  filter: TapFilter;
}

/** Counts the same attempts as the task's summary: none that is excluded or in progress. */
export async function readHeatmap(
  { database, clock }: ServerContext,
  { testId, stepIndex, screenId, filter }: HeatmapRequest,
): Promise<Heatmap> {
  const isInProgress = and(
    isNull(taskAttempts.goalRoute),
    isNull(taskAttempts.endReason),
    gt(sessions.presentUntil, getTimestamp(clock)),
  );
  const uncountedSessionIds = database
    .select({ id: sessions.id })
    .from(taskAttempts)
    .innerJoin(sessions, and(eq(sessions.id, taskAttempts.sessionId), eq(sessions.testId, testId)))
    .where(
      and(
        eq(taskAttempts.testId, testId),
        eq(taskAttempts.stepIndex, stepIndex),
        or(eq(sessions.isExcluded, true), isInProgress),
      ),
    );
  const isCountedTap = and(
    eq(sessionEvents.testId, testId),
    eq(sessionEvents.screenId, screenId),
    eq(sessionEvents.stepIndex, stepIndex),
    eq(sessionEvents.type, "tap"),
    notInArray(sessionEvents.sessionId, uncountedSessionIds),
    HAS_TRUE_POSITION,
    FILTER_CONDITIONS[filter],
  );
  const [taps] = await database
    .select({
      xs: aggregateColumn<number>(sessionEvents.x),
      ys: aggregateColumn<number>(sessionEvents.y),
      misses: aggregateColumn<boolean>(sessionEvents.isMiss),
    })
    .from(sessionEvents)
    .where(isCountedTap);
  return buildHeatmap(
    taps?.xs.map((x, index) => ({
      x,
      y: taps.ys[index] ?? 0,
      isMiss: taps.misses[index] ?? false,
    })) ?? [],
  );
}
