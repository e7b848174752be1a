import { z } from "zod";
import { idSchema } from "./fields";
import { OUTCOMES, sessionSchema } from "./sessions";

export const outcomeCountsSchema = z.record(z.enum(OUTCOMES), z.int());

const screenResultSchema = z.object({
  screenId: idSchema,
  tapCount: z.int(),
  missCount: z.int(),
  /** This and the next three count participants. */
  visitorCount: z.int(),
  missedTapVisitorCount: z.int(),
  backtrackCount: z.int(),
  dropOffCount: z.int(),
  medianDurationMs: z.int(),
});

const pathResultSchema = sessionSchema
  .pick({ path: true, pathLength: true })
  .extend({ participantCount: z.int(), lastScreenId: idSchema, reachesGoal: z.boolean() });

/** Covers the sessions that are neither excluded nor, except in `outcomeCounts`, active. */
export const testResultsSchema = z.object({
  outcomeCounts: outcomeCountsSchema,
  excludedCount: z.int(),
  /** Over the completed sessions; null when there is none. */
  duration: z.object({ medianMs: z.int(), minMs: z.int(), maxMs: z.int() }).nullable(),
  tapCount: z.int(),
  missCount: z.int(),
  /** Every visited screen, the one with most trouble first. */
  screens: z.array(screenResultSchema),
  /** The commonest paths first. */
  paths: z.array(pathResultSchema),
});

export const tapFilterSchema = z.enum(["all", "first", "missed"]);

export const heatmapSchema = z.object({
  /** The non-empty cells of the grid. */
  cells: z.array(z.object({ column: z.int(), row: z.int(), count: z.int() })),
  /** Exact positions in image fractions, up to a limit. */
  dots: z.array(z.object({ x: z.number(), y: z.number(), isMiss: z.boolean() })),
});

export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;
export type ScreenResult = z.infer<typeof screenResultSchema>;
export type PathResult = z.infer<typeof pathResultSchema>;
export type TestResults = z.infer<typeof testResultsSchema>;
export type TapFilter = z.infer<typeof tapFilterSchema>;
export type Heatmap = z.infer<typeof heatmapSchema>;

/** The prefix of every live results query of a project, as `invalidated` events name it. */
export function getResultsQueryKey(projectId: string): string[] {
  return ["results", projectId];
}
