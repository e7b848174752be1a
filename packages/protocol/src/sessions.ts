import { createListSchema } from "./collections";
import { mediaKeySchema } from "./entities/screen";
import { createRequiredTextSchema, createTextSchema, idSchema, timestampSchema } from "./fields";
import { LEVEL_INTERVAL_MS, SESSION_LIMITS, STUDY_LIMITS } from "./session-limits";
import * as z from "./zod";

/** `input` says that typing began in a text field. No event holds the text or its length. */
export const SESSION_EVENT_TYPES = ["tap", "navigate", "scroll", "swipe", "input"] as const;
/** `dismiss` closes the toast or hovered overlay that the event's hotspot opened. */
export const NAVIGATION_CAUSES = [
  "hotspot",
  "back",
  "forward",
  "timer",
  "restart",
  "hover",
  "dismiss",
] as const;
export const END_REASONS = ["finished", "gave-up", "left"] as const;
export const GOAL_ROUTES = ["direct", "indirect"] as const;
/** `ease` and `give-up` follow a task, and have its `stepIndex`. */
export const ANSWER_KINDS = ["question", "ease", "give-up"] as const;

/** `completed` is Finish in a task with no goal; `elsewhere` is Finish before the goal. */
export const OUTCOMES = [
  ...GOAL_ROUTES,
  "completed",
  "elsewhere",
  "gave-up",
  "left",
  "active",
] as const;

/** Milliseconds from the start of the session, without the time for which its page was hidden. */
export const sessionTimeSchema = z
  .int()
  .min(0)
  .max(SESSION_LIMITS.durationMs, "A session can last 60 minutes at most");

const fractionSchema = z.number().min(0).max(1);
const stepIndexSchema = z.int().min(0).lt(STUDY_LIMITS.stepCount);

export const testerLabelSchema = createRequiredTextSchema(
  STUDY_LIMITS.testerLabelLength,
  "Enter a name",
);

export const sessionEventSchema = z.object({
  /** The event's index in its session. It makes a repeated batch idempotent. */
  seq: z.int().min(0).lt(SESSION_LIMITS.eventCount, "A session can hold 20,000 events at most"),
  t: sessionTimeSchema,
  /** The task during which it happened. */
  stepIndex: stepIndexSchema,
  type: z.enum(SESSION_EVENT_TYPES),
  /** For `navigate`, the destination. */
  screenId: idSchema,
  /** Fractions of the whole image. For `scroll`, `y` is the scroll offset. */
  x: fractionSchema.nullable().default(null),
  y: fractionSchema.nullable().default(null),
  /** The hotspot that a tap, swipe or input acted on, or that a navigation followed. */
  hotspotId: idSchema.nullable().default(null),
  /** True for a tap that did nothing. A tap that dismisses an overlay is no miss. */
  isMiss: z.boolean(),
  cause: z.enum(NAVIGATION_CAUSES).nullable().default(null),
});

/**
 * An event as a tester sends it: `seq` defaults to the next, `stepIndex` to the first task's, and
 * `isMiss` to a tap with no hotspot.
 */
export const sentEventSchema = sessionEventSchema
  .partial({ seq: true, stepIndex: true })
  .extend({ isMiss: z.boolean().default(true) })
  .refine(({ type, x, y }) => type !== "tap" || (x !== null && y !== null), "A tap needs x and y")
  .overwrite((event) => ({
    ...event,
    isMiss: event.isMiss && event.type === "tap" && event.hotspotId === null,
  }));

export const viewportSizeSchema = z.object({
  width: z.int().min(1).max(16_384),
  height: z.int().min(1).max(16_384),
});

export const timedViewportSchema = viewportSizeSchema.extend({ t: sessionTimeSchema });

/** What only the tester's device knows of one run of one task. */
export const attemptReportSchema = z
  .object({
    stepIndex: stepIndexSchema,
    startT: sessionTimeSchema,
    endT: sessionTimeSchema.nullable().default(null),
    endReason: z.enum(END_REASONS).nullable().default(null),
    /** When the hotspots were first revealed. */
    hintT: sessionTimeSchema.nullable().default(null),
  })
  .refine(
    ({ endT, endReason }) => (endT === null) === (endReason === null),
    "Send endT and endReason together",
  );

/** A skipped question has no rating, choice or text. */
export const answerSchema = z.object({
  stepIndex: stepIndexSchema,
  kind: z.enum(ANSWER_KINDS),
  startT: sessionTimeSchema,
  endT: sessionTimeSchema,
  rating: z.int().min(1).max(STUDY_LIMITS.maxRating).nullable().default(null),
  choiceIndexes: createListSchema(z.int().min(0), STUDY_LIMITS.choiceCount).default([]),
  text: createTextSchema(STUDY_LIMITS.answerLength).trim().default(""),
});

const measuresSchema = z.object({
  outcome: z.enum(OUTCOMES),
  /** True for a success that came before any hint was shown. */
  isUnaided: z.boolean(),
  /** This and the following fields stop at a goal screen, when one was reached. */
  durationMs: z.int(),
  tapCount: z.int(),
  missCount: z.int(),
  /** The first screen ids of a path of `pathLength` screens. */
  path: z.array(z.string()),
  pathLength: z.int(),
});

const attemptSchema = measuresSchema.extend({
  stepIndex: stepIndexSchema,
  startT: sessionTimeSchema,
  endT: sessionTimeSchema.nullable(),
});

/** Its own measures are those of the first task. */
export const sessionSchema = measuresSchema.extend({
  id: idSchema,
  testId: idSchema,
  testerLabel: z.string(),
  consentVoice: z.boolean(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** True when every task was completed. */
  completed: z.boolean(),
  /** The key of the session's first audio track. */
  audioKey: z.string().nullable(),
  isExcluded: z.boolean(),
  /** The tasks that were started, in order. */
  attempts: z.array(attemptSchema),
  answers: z.array(answerSchema),
});

export const levelsSchema = z
  .array(z.int().min(0).max(100))
  .max(SESSION_LIMITS.durationMs / LEVEL_INTERVAL_MS);

export const audioTrackSchema = z.object({
  audioKey: mediaKeySchema,
  t: sessionTimeSchema,
  durationMs: z.int(),
});

export type SessionEvent = z.infer<typeof sessionEventSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Measures = z.infer<typeof measuresSchema>;
export type AttemptReport = z.infer<typeof attemptReportSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type TimedViewport = z.infer<typeof timedViewportSchema>;
export type AudioTrack = z.infer<typeof audioTrackSchema>;
export type EndReason = (typeof END_REASONS)[number];
export type GoalRoute = (typeof GOAL_ROUTES)[number];
export type Outcome = (typeof OUTCOMES)[number];
