import { buildHeatmap } from "@taptrail/core/results/heatmap";
import type { Heatmap, TapFilter } from "@taptrail/protocol/results";
import { and, eq, notInArray, sql, type Column, type SQL } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { sessionEvents, sessions } from "./tables";

const FILTER_CONDITIONS: Record<TapFilter, SQL | undefined> = {
  all: undefined,
  first: eq(sessionEvents.isFirstTap, true),
  missed: eq(sessionEvents.isMiss, true),
};

/** One row of JSON arrays reaches Node much faster than one row per tap. */
function aggregateColumn<Value>(column: Column): SQL<Value[]> {
  return sql<Value[]>`coalesce(json_agg(${column}), '[]')`;
}

interface HeatmapRequest {
  testId: string;
  screenId: string;
  filter: TapFilter;
}

export async function readHeatmap(
  executor: Executor,
  { testId, screenId, filter }: HeatmapRequest,
): Promise<Heatmap> {
  const excludedSessionIds = executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.testId, testId), eq(sessions.isExcluded, true)));
  const isCountedTap = and(
    eq(sessionEvents.testId, testId),
    eq(sessionEvents.screenId, screenId),
    eq(sessionEvents.type, "tap"),
    notInArray(sessionEvents.sessionId, excludedSessionIds),
    FILTER_CONDITIONS[filter],
  );
  const [taps] = await executor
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
