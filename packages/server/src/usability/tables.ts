import type { Size } from "@taptrail/core/geometry/rect";
import type { Viewport } from "@taptrail/core/play/viewport";
import type { Visits } from "@taptrail/core/results/visits";
import {
  ANSWER_KINDS,
  END_REASONS,
  GOAL_ROUTES,
  NAVIGATION_CAUSES,
  SESSION_EVENT_TYPES,
  type TimedViewport,
} from "@taptrail/protocol/sessions";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { tests } from "../content/tables";
import { isoTimestamp } from "../database/columns";
import { snapshots } from "../snapshots/tables";

const testId = uuid()
  .notNull()
  .references(() => tests.id, { onDelete: "cascade" });

export const publications = pgTable(
  "publications",
  {
    testId,
    snapshotId: uuid()
      .notNull()
      .references(() => snapshots.id, { onDelete: "cascade" }),
    /** The snapshot's screens that the test shows. An attempt's visits index into this list. */
    screenIds: uuid().array().notNull(),
    /** The sections of `screenIds`. */
    sectionIds: uuid().array().notNull(),
    /** Inferred from screens that the test may not show. */
    viewport: json().$type<Viewport>().notNull(),
    /** Numbers the participants. Deleting a session does not lower it. */
    startedSessionCount: integer().notNull().default(0),
    /** Names the public report. Null while none is shared. */
    reportToken: text().unique("publications_report_token_unique"),
  },
  (table) => [primaryKey({ columns: [table.testId] }), index().on(table.snapshotId)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    testId,
    participantNumber: integer().notNull(),
    testerLabel: text().notNull(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    consentVoice: boolean().notNull(),
    viewport: json().$type<Size>(),
    viewports: json().$type<TimedViewport[]>().notNull().default([]),
    startedAt: isoTimestamp().notNull(),
    /** Until this time the tester counts as still taking the test. */
    presentUntil: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    endReason: text({ enum: END_REASONS }),
    elapsedMs: integer().notNull().default(0),
    eventCount: integer().notNull().default(0),
    audioKey: text(),
    audioByteCount: integer().notNull().default(0),
    audioClipCount: integer().notNull().default(0),
    isAudioDeleted: boolean().notNull().default(false),
    isExcluded: boolean().notNull().default(false),
  },
  (table) => [index().on(table.testId, table.participantNumber)],
);

const sessionId = uuid()
  .notNull()
  .references(() => sessions.id, { onDelete: "cascade" });

/** One participant's run of one task. It exists from the start of that task. */
export const taskAttempts = pgTable(
  "task_attempts",
  {
    sessionId,
    /** A copy of the session's, for the results index. */
    testId: uuid().notNull(),
    stepIndex: integer().notNull(),
    startT: integer().notNull(),
    endT: integer(),
    endReason: text({ enum: END_REASONS }),
    hintT: integer(),
    /** This and `goalRoute` are derived as events arrive, so that results read no events. */
    visits: json().$type<Visits>().notNull(),
    goalRoute: text({ enum: GOAL_ROUTES }),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.stepIndex] }),
    index().on(table.testId, table.stepIndex),
  ],
);

export const sessionAnswers = pgTable(
  "session_answers",
  {
    sessionId,
    /** A copy of the session's, for the results index. */
    testId: uuid().notNull(),
    stepIndex: integer().notNull(),
    kind: text({ enum: ANSWER_KINDS }).notNull(),
    startT: integer().notNull(),
    endT: integer().notNull(),
    rating: integer(),
    choiceIndexes: integer().array().notNull(),
    text: text().notNull(),
    isInReport: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.stepIndex, table.kind] }),
    index().on(table.testId, table.stepIndex),
  ],
);

/** What a member wrote at one moment of a replay. */
export const sessionNotes = pgTable(
  "session_notes",
  {
    id: uuid().notNull(),
    sessionId,
    t: integer().notNull(),
    /** The step and the screen at `t`. A question has no screen. */
    stepIndex: integer().notNull(),
    screenId: uuid(),
    text: text().notNull(),
    isInReport: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);

export const sessionEvents = pgTable(
  "session_events",
  {
    sessionId,
    /** A copy of the session's, for the heatmap index. */
    testId: uuid().notNull(),
    seq: integer().notNull(),
    t: integer().notNull(),
    stepIndex: integer().notNull().default(0),
    type: text({ enum: SESSION_EVENT_TYPES }).notNull(),
    screenId: uuid().notNull(),
    x: doublePrecision(),
    y: doublePrecision(),
    hotspotId: uuid(),
    cause: text({ enum: NAVIGATION_CAUSES }),
    isMiss: boolean().notNull(),
    isFirstTap: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.seq] }),
    index()
      .on(table.testId, table.screenId)
      .where(sql`type = 'tap'`),
  ],
);

/** An M4A clip is a track of its own. All PCM clips of a session form one WAV track. */
export const audioClips = pgTable(
  "audio_clips",
  {
    sessionId,
    key: text().notNull(),
    format: text({ enum: ["pcm", "m4a"] }).notNull(),
    t: integer().notNull(),
    durationMs: integer().notNull(),
    byteCount: integer().notNull(),
    levels: json().$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.key] })],
);

export type SessionRow = typeof sessions.$inferSelect;
export type AttemptRow = typeof taskAttempts.$inferSelect;
export type AnswerRow = typeof sessionAnswers.$inferSelect;
export type AudioClipRow = typeof audioClips.$inferSelect;
