import { changeSchema } from "../changes";
import { mediaKeySchema } from "../entities/screen";
import { testSchema } from "../entities/test";
import { idSchema } from "../fields";
import { prototypeSchema } from "../prototype";
import {
  heatmapSchema,
  outcomeCountsSchema,
  stepIndexTextSchema,
  tapFilterSchema,
  testResultsSchema,
} from "../results";
import { createPageSchema, cursorQuerySchema, defineRoute, idParamsSchema } from "../route";
import {
  audioTrackSchema,
  levelsSchema,
  sessionEventSchema,
  sessionSchema,
  testerLabelSchema,
  timedViewportSchema,
  viewportSizeSchema,
} from "../sessions";
import * as z from "../zod";

const testWriteSchema = testSchema.extend({ change: changeSchema });

export const publishTestRoute = defineRoute({
  method: "POST",
  path: "/tests/:id/publish",
  summary: "Freeze a draft's prototype and give the test a link",
  params: idParamsSchema,
  response: testWriteSchema,
});

export const closeTestRoute = defineRoute({
  method: "POST",
  path: "/tests/:id/close",
  summary: "Stop new sessions. Running ones may finish.",
  params: idParamsSchema,
  response: testWriteSchema,
});

export const listTestOutcomesRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/test-outcomes",
  summary: "Count the outcomes of each test that has sessions",
  params: idParamsSchema,
  response: createPageSchema(z.object({ testId: idSchema, outcomeCounts: outcomeCountsSchema })),
});

export const getTestPrototypeRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/prototype",
  summary: "Get the prototype as it was when the test was published",
  params: idParamsSchema,
  response: prototypeSchema,
});

export const getResultsRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/results",
  summary: "Get each task's outcomes, times, problem screens and paths, and the answers' counts",
  params: idParamsSchema,
  response: testResultsSchema,
});

export const getResultsCsvRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/results.csv",
  summary: "Export one row per participant and task, with the answers",
  params: idParamsSchema,
  responseType: "text/csv",
});

export const getHeatmapRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/heatmaps/:screenId",
  summary: "Count one screen's taps in one task, by default the first, on a 40 by 40 grid",
  params: idParamsSchema.extend({ screenId: idSchema }),
  query: z.object({
    filter: tapFilterSchema.default("all"),
    stepIndex: stepIndexTextSchema.optional(),
  }),
  response: heatmapSchema,
});

export const listSessionsRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/sessions",
  summary: "List a test's sessions, oldest first",
  params: idParamsSchema,
  query: cursorQuerySchema,
  response: createPageSchema(sessionSchema),
});

export const getSessionRoute = defineRoute({
  method: "GET",
  path: "/sessions/:id",
  summary: "Get a session with what its replay needs. A viewer gets no audio tracks or levels.",
  params: idParamsSchema,
  response: sessionSchema.extend({
    elapsedMs: z.int(),
    viewport: viewportSizeSchema.nullable(),
    viewports: z.array(timedViewportSchema),
    audioTracks: z.array(audioTrackSchema),
    levels: levelsSchema,
    previousSessionId: idSchema.nullable(),
    nextSessionId: idSchema.nullable(),
  }),
});

export const listEventsRoute = defineRoute({
  method: "GET",
  path: "/sessions/:id/events",
  summary: "List all events of a session, in order",
  params: idParamsSchema,
  response: createPageSchema(sessionEventSchema),
});

export const getAudioRoute = defineRoute({
  method: "GET",
  path: "/sessions/:id/audio",
  summary: "Read an audio track as WAV or M4A, with Range. Defaults to the first track.",
  params: idParamsSchema,
  query: z.object({ key: mediaKeySchema.optional() }),
  responseType: "audio/*",
});

export const updateSessionRoute = defineRoute({
  method: "PATCH",
  path: "/sessions/:id",
  summary: "Rename a session, exclude it from the results, or include it again",
  params: idParamsSchema,
  body: z.object({ isExcluded: z.boolean(), testerLabel: testerLabelSchema }).partial(),
  response: sessionSchema,
});

export const deleteSessionRoute = defineRoute({
  method: "DELETE",
  path: "/sessions/:id",
  summary: "Delete a session with its events and audio",
  params: idParamsSchema,
});

export const deleteAudioRoute = defineRoute({
  method: "DELETE",
  path: "/sessions/:id/audio",
  summary: "Delete a session's audio, and refuse any more",
  params: idParamsSchema,
});
