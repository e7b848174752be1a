import { z } from "zod";
import { mediaKeySchema } from "./entities/screen";
import { idSchema, timestampSchema } from "./fields";
import { LEVEL_INTERVAL_MS, SESSION_LIMITS } from "./session-limits";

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

/** `completed` is Finish in a test with no goal; `elsewhere` is Finish before the goal. */
export const OUTCOMES = [
  ...GOAL_ROUTES,
  "completed",
  "elsewhere",
  "gave-up",
  "left",
  "active",
] as const;

/** Milliseconds from the start of the session. */
export const sessionTimeSchema = z
  .int()
  .min(0)
  .max(SESSION_LIMITS.durationMs, "A session can last 60 minutes at most");

const fractionSchema = z.number().min(0).max(1);

export const sessionEventSchema = z.object({
  /** The event's index in its session. It makes a repeated batch idempotent. */
  seq: z.int().min(0).lt(SESSION_LIMITS.eventCount, "A session can hold 20,000 events at most"),
  t: sessionTimeSchema,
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

/** An event as a tester sends it: `seq` defaults to the next, and `isMiss` to a tap with no hotspot. */
export const sentEventSchema = sessionEventSchema
  .partial({ seq: true })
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

export const sessionSchema = z.object({
  id: idSchema,
  testId: idSchema,
  testerLabel: z.string(),
  consentVoice: z.boolean(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  completed: z.boolean(),
  /** The key of the session's first audio track. */
  audioKey: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  isExcluded: z.boolean(),
  /** This and the following fields stop at the goal screen, when it was reached. */
  durationMs: z.int(),
  tapCount: z.int(),
  missCount: z.int(),
  /** The first screen ids of a path of `pathLength` screens. */
  path: z.array(z.string()),
  pathLength: z.int(),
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
export type AudioTrack = z.infer<typeof audioTrackSchema>;
export type EndReason = (typeof END_REASONS)[number];
export type GoalRoute = (typeof GOAL_ROUTES)[number];
export type Outcome = (typeof OUTCOMES)[number];
