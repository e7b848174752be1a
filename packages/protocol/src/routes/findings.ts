import { mediaKeySchema } from "../entities/screen";
import { idSchema } from "../fields";
import { noteSchema, noteTextSchema, quoteSchema } from "../findings";
import { stepIndexTextSchema } from "../results";
import { createPageSchema, defineRoute, idParamsSchema } from "../route";
import { ANSWER_KINDS, sessionTimeSchema } from "../sessions";
import * as z from "../zod";

const noteParamsSchema = idParamsSchema.extend({ noteId: idSchema });
const reportParamsSchema = z.object({ token: z.string().max(200) });

export const listQuotesRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/quotes",
  summary: "List what participants wrote at one step, oldest session first",
  params: idParamsSchema,
  query: z.object({
    stepIndex: stepIndexTextSchema,
    kind: z.enum(ANSWER_KINDS).default("question"),
    cursor: z
      .string()
      .regex(/^\d{1,9}$/)
      .optional(),
  }),
  response: createPageSchema(quoteSchema),
});

export const updateQuoteRoute = defineRoute({
  method: "PATCH",
  path: "/sessions/:id/answers",
  summary: "Add a written answer to the report, or take it out",
  params: idParamsSchema,
  body: quoteSchema.pick({ stepIndex: true, kind: true, isInReport: true }),
});

export const listNotesRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/notes",
  summary: "List all notes on a test's sessions, by participant and time",
  params: idParamsSchema,
  response: createPageSchema(noteSchema),
});

export const createNoteRoute = defineRoute({
  method: "POST",
  path: "/sessions/:id/notes",
  summary: "Add a note at a time of a session. Repeating an id replaces that note's text.",
  params: idParamsSchema,
  body: z.object({
    id: idSchema,
    t: sessionTimeSchema,
    text: noteTextSchema,
    isInReport: z.boolean().default(false),
  }),
});

export const updateNoteRoute = defineRoute({
  method: "PATCH",
  path: "/sessions/:id/notes/:noteId",
  summary: "Edit a note, add it to the report or take it out",
  params: noteParamsSchema,
  body: z.object({ text: noteTextSchema, isInReport: z.boolean() }).partial(),
});

export const deleteNoteRoute = defineRoute({
  method: "DELETE",
  path: "/sessions/:id/notes/:noteId",
  summary: "Delete a note",
  params: noteParamsSchema,
});

export const getReportLinkRoute = defineRoute({
  method: "GET",
  path: "/tests/:id/report",
  summary: "Get the address of a test's public report, or null while none is shared",
  params: idParamsSchema,
  response: z.object({ url: z.string().nullable() }),
});

export const shareReportRoute = defineRoute({
  method: "POST",
  path: "/tests/:id/report",
  summary: "Share a test's report. The address stays the same until it is revoked.",
  params: idParamsSchema,
  response: z.object({ url: z.string() }),
});

export const revokeReportRoute = defineRoute({
  method: "DELETE",
  path: "/tests/:id/report",
  summary: "Revoke a test's report",
  params: idParamsSchema,
});

export const getReportPageRoute = defineRoute({
  method: "GET",
  path: "/r/:token",
  summary: "Get a report's page",
  params: reportParamsSchema,
  responseType: "text/html",
});

export const getReportImageRoute = defineRoute({
  method: "GET",
  path: "/r/:token/media/:key/:name",
  summary: "Read a rendition of an image that a report shows",
  params: reportParamsSchema.extend({ key: mediaKeySchema, name: z.string() }),
  responseType: "image/webp",
});
