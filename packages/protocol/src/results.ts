import { idSchema, timestampSchema } from "./fields";
import { answerSchema, OUTCOMES, sessionSchema } from "./sessions";
import * as z from "./zod";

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

/** Covers a task's attempts that are neither excluded nor, except in `outcomeCounts`, active. */
const taskSummarySchema = z.object({
  outcomeCounts: outcomeCountsSchema,
  /** Over the completed sessions; null when there is none. */
  duration: z.object({ medianMs: z.int(), minMs: z.int(), maxMs: z.int() }).nullable(),
  tapCount: z.int(),
  missCount: z.int(),
  /** Every visited screen, by descending severity. */
  screens: z.array(screenResultSchema),
  /** The commonest paths first. */
  paths: z.array(pathResultSchema),
});

/** One screen of a task's main route. */
const flowStageSchema = z.object({
  screenId: idSchema,
  /** Participants who came at least this far. */
  reachedCount: z.int(),
  /** Those of them who never saw this screen, since they went another way. */
  bypassCount: z.int(),
  /** Those of them who came no further, and did not complete the task. */
  dropOffCount: z.int(),
});

const answerResultSchema = answerSchema.pick({ stepIndex: true, kind: true }).extend({
  answerCount: z.int(),
  skipCount: z.int(),
  /** The answers that have text. */
  quoteCount: z.int(),
  /** How many gave each rating, from 1. */
  ratingCounts: z.array(z.int()),
  choiceCounts: z.array(z.int()),
});

const taskResultsSchema = taskSummarySchema.extend({
  stepIndex: z.int(),
  /** Participants who completed the task before any hint was shown. */
  unaidedCount: z.int(),
  /** Of the completed attempts. */
  durationsMs: z.array(z.int()),
  flow: z.array(flowStageSchema),
  ease: answerResultSchema,
  giveUp: answerResultSchema,
});

/** Its own summary is that of the first task. */
export const testResultsSchema = taskSummarySchema.extend({
  /** The sessions that are not excluded. `activeCount` of them are in progress. */
  sessionCount: z.int(),
  activeCount: z.int(),
  excludedCount: z.int(),
  /** When the first and the last of the counted sessions started. */
  period: z.object({ start: timestampSchema, end: timestampSchema }).nullable(),
  tasks: z.array(taskResultsSchema),
  questions: z.array(answerResultSchema),
});

export const stepIndexTextSchema = z.coerce
  .number<number | string>()
  .pipe(answerSchema.shape.stepIndex);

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
export type FlowStage = z.infer<typeof flowStageSchema>;
export type AnswerResult = z.infer<typeof answerResultSchema>;
export type TaskSummary = z.infer<typeof taskSummarySchema>;
export type TaskResults = z.infer<typeof taskResultsSchema>;
export type TestResults = z.infer<typeof testResultsSchema>;
export type TapFilter = z.infer<typeof tapFilterSchema>;
export type Heatmap = z.infer<typeof heatmapSchema>;

/** The prefix of every live results query of a project, as `invalidated` events name it. */
export function getResultsQueryKey(projectId: string): string[] {
  return ["results", projectId];
}
