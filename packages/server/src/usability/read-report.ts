import {
  createReport,
  listHeatmapScreens,
  listReportImageKeys,
  type Report,
  type ReportSource,
} from "@taptrail/core/results/report";
import { listRounds } from "@taptrail/core/studies/rounds";
import type { Test } from "@taptrail/protocol/entities/test";
import { and, eq, isNull, lt, ne } from "drizzle-orm";
import { tests } from "../content/tables";
import type { ServerContext } from "../context";
import { listNotes, listReportQuotes } from "./excerpt-queries";
import { readFrozenPrototype } from "./frozen-prototypes";
import { readHeatmap } from "./heatmap-query";
import { readResults } from "./results-queries";

/** The published round before `test`, if anyone took it. */
async function readBaseline(context: ServerContext, test: Test): Promise<ReportSource["baseline"]> {
  const candidates = await context.database
    .select()
    .from(tests)
    .where(
      and(
        eq(tests.projectId, test.projectId),
        lt(tests.round, test.round),
        ne(tests.status, "draft"),
        isNull(tests.deletedAt),
      ),
    );
  const previousRound = listRounds(candidates, test).at(-1);
  if (!previousRound) return null;
  const results = await readResults(context, previousRound);
  return results.sessionCount > 0 ? { test: previousRound, results } : null;
}

export async function readReport(context: ServerContext, test: Test): Promise<Report> {
  const { database } = context;
  const testId = test.id;
  const results = await readResults(context, test);
  const heatmaps: ReportSource["heatmaps"] = [];
  // One query at a time, so that a public page cannot take the whole connection pool.
  for (const task of results.tasks) {
    for (const result of listHeatmapScreens(task)) {
      const request = { testId, stepIndex: task.stepIndex, screenId: result.screenId };
      const { cells } = await readHeatmap(context, { ...request, filter: "all" });
      heatmaps.push({ stepIndex: task.stepIndex, result, cells });
    }
  }
  const notes = await listNotes(database, testId);
  return createReport({
    test,
    results,
    heatmaps,
    prototype: await readFrozenPrototype(database, test),
    baseline: await readBaseline(context, test),
    notes: notes.filter(({ isInReport, isExcluded }) => isInReport && !isExcluded),
    quotes: await listReportQuotes(database, testId),
  });
}

export async function readReportImageKeys(context: ServerContext, test: Test): Promise<string[]> {
  const prototype = await readFrozenPrototype(context.database, test);
  return listReportImageKeys(prototype, await readResults(context, test));
}
