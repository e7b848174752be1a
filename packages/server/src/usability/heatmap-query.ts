import { HEATMAP_GRID_SIZE, type Heatmap, type TapFilter } from "@taptrail/protocol/results";
import { and, count, eq, notInArray, sql, type Column, type SQL } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { sessionEvents, sessions } from "./tables";

const MAX_DOT_COUNT = 1000;

const FILTER_CONDITIONS: Record<TapFilter, SQL | undefined> = {
  all: undefined,
  first: eq(sessionEvents.isFirstTap, true),
  missed: eq(sessionEvents.isMiss, true),
};

/** A fraction of exactly 1 belongs to the last cell. */
function selectCellIndex(fraction: Column): SQL<number> {
  return sql<number>`least(floor(${fraction} * ${HEATMAP_GRID_SIZE}), ${HEATMAP_GRID_SIZE - 1})::int`;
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
  const column = selectCellIndex(sessionEvents.x).as("cell_column");
  const row = selectCellIndex(sessionEvents.y).as("cell_row");
  const [cells, dots] = await Promise.all([
    executor
      .select({ column, row, count: count() })
      .from(sessionEvents)
      .where(isCountedTap)
      .groupBy(row, column)
      .orderBy(row, column),
    executor
      .select({
        x: sql<number>`${sessionEvents.x}`,
        y: sql<number>`${sessionEvents.y}`,
        isMiss: sessionEvents.isMiss,
      })
      .from(sessionEvents)
      .where(isCountedTap)
      .limit(MAX_DOT_COUNT),
  ]);
  return { cells, dots };
}
