import { createListSchema } from "../collections";
import { mediaKeySchema } from "../entities/screen";
import { testSchema, testSettingsSchema } from "../entities/test";
import { idSchema } from "../fields";
import { prototypeSchema } from "../prototype";
import { defineRoute, idParamsSchema } from "../route";
import { SESSION_LIMITS, STUDY_LIMITS } from "../session-limits";
import {
  answerSchema,
  attemptReportSchema,
  END_REASONS,
  levelsSchema,
  sentEventSchema,
  sessionSchema,
  sessionTimeSchema,
  testerLabelSchema,
  timedViewportSchema,
  viewportSizeSchema,
} from "../sessions";
import * as z from "../zod";

const linkTokenSchema = z.string().max(200);

const linkParamsSchema = z.object({ token: linkTokenSchema });

const sessionTimeTextSchema = z.coerce.number<number | string>().pipe(sessionTimeSchema);

export const getTesterPageRoute = defineRoute({
  method: "GET",
  path: "/t/:token",
  summary: "Get the tester page",
  params: linkParamsSchema,
  responseType: "text/html",
});

export const getTesterTestRoute = defineRoute({
  method: "GET",
  path: "/t/:token/test",
  summary: "Get a test's steps and its frozen prototype, without screen names",
  params: linkParamsSchema,
  response: testSchema
    .pick({ task: true, goalScreenId: true, steps: true })
    .extend(testSettingsSchema.shape)
    .extend({ orgName: z.string(), isOpen: z.boolean(), prototype: prototypeSchema }),
});

export const getTesterImageRoute = defineRoute({
  method: "GET",
  path: "/t/:token/media/:key/:name",
  summary: "Read a rendition of one of a test's frozen images",
  params: linkParamsSchema.extend({ key: mediaKeySchema, name: z.string() }),
  responseType: "image/webp",
});

export const startSessionRoute = defineRoute({
  method: "POST",
  path: "/sessions",
  summary: "Start a session, and get the append-only token for its other calls",
  body: z.object({
    id: idSchema,
    linkToken: linkTokenSchema,
    consentVoice: z.boolean(),
    testerLabel: testerLabelSchema.optional(),
  }),
  response: sessionSchema.extend({ token: z.string() }),
  status: 201,
});

export const appendEventsRoute = defineRoute({
  method: "POST",
  path: "/sessions/:id/events",
  summary: "Append events, tasks' progress and answers. An empty batch only reports presence.",
  params: idParamsSchema,
  body: z.object({
    events: createListSchema(sentEventSchema, SESSION_LIMITS.eventsPerBatch),
    attempts: createListSchema(attemptReportSchema, STUDY_LIMITS.stepCount).default([]),
    answers: createListSchema(answerSchema, 2 * STUDY_LIMITS.stepCount).default([]),
    /** Every size that the prototype has had so far. */
    viewports: createListSchema(timedViewportSchema, SESSION_LIMITS.viewportCount).default([]),
    t: sessionTimeSchema.default(0),
    isHidden: z.boolean().default(false),
    viewport: viewportSizeSchema.nullable().default(null),
  }),
  response: z.object({ eventCount: z.int() }),
  maxBodyBytes: 640 * 1024,
});

export const appendAudioRoute = defineRoute({
  method: "POST",
  path: "/sessions/:id/audio",
  summary: "Append 16 kHz mono 16-bit PCM that was captured at the session time t",
  params: idParamsSchema,
  query: z.object({ t: sessionTimeTextSchema }),
  requestType: "application/octet-stream",
  response: z.object({ audioKey: mediaKeySchema }),
});

export const finishSessionRoute = defineRoute({
  method: "POST",
  path: "/sessions/:id/finish",
  summary: "End a session. The server derives its outcome from its events.",
  params: idParamsSchema,
  body: z.object({
    reason: z.enum(END_REASONS).default("finished"),
    /** Defaults to the time since the session started. */
    t: sessionTimeSchema.optional(),
    /** The time that `t` leaves out. It counts only towards `endedAt`. */
    hiddenMs: sessionTimeSchema.default(0),
  }),
  response: sessionSchema,
});

export const openFinishUrlRoute = defineRoute({
  method: "GET",
  path: "/sessions/:id/finish",
  summary: "Redirect a session that has finished to its test's finishing address",
  params: idParamsSchema,
  query: z.object({ participant: z.string().default("") }),
  status: 303,
});

/** The text fields of a tester's `POST /media`, whose `file` is an M4A recording. */
export const recordingFieldsSchema = z.object({
  key: mediaKeySchema.optional(),
  t: sessionTimeTextSchema.default(0),
  durationMs: sessionTimeTextSchema.optional(),
  /** Comma-separated waveform levels. */
  levels: z
    .string()
    .transform((text) => (text === "" ? [] : text.split(",").map(Number)))
    .pipe(levelsSchema)
    .default([]),
});
