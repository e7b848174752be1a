import { createRequiredTextSchema, idSchema } from "./fields";
import { answerSchema, sessionTimeSchema } from "./sessions";
import * as z from "./zod";

export const NOTE_LIMITS = { textLength: 500, countPerTest: 1000 } as const;

export const noteTextSchema = createRequiredTextSchema(NOTE_LIMITS.textLength, "Write a note");

/** A piece of text from one moment of one session, which an editor can add to the report. */
const excerptSchema = z.object({
  sessionId: idSchema,
  testerLabel: z.string(),
  t: sessionTimeSchema,
  stepIndex: answerSchema.shape.stepIndex,
  text: z.string(),
  isInReport: z.boolean(),
});

export const noteSchema = excerptSchema.extend({
  id: idSchema,
  /** Null during a question. */
  screenId: idSchema.nullable(),
  /** The report leaves out the notes of an excluded session. */
  isExcluded: z.boolean(),
});

/** What a participant wrote. */
export const quoteSchema = excerptSchema.extend({ kind: answerSchema.shape.kind });

export type Note = z.infer<typeof noteSchema>;
export type Quote = z.infer<typeof quoteSchema>;
