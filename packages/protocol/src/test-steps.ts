import { createListSchema } from "./collections";
import { createTextSchema, idSchema } from "./fields";
import { LIMITS } from "./limits";
import { STUDY_LIMITS } from "./session-limits";
import * as z from "./zod";

export const QUESTION_FORMATS = ["scale", "single", "multiple", "text"] as const;
export const TOO_MANY_STEPS_MESSAGE = `A test can have ${STUDY_LIMITS.stepCount} steps at most`;

const MAX_GOAL_COUNT = 5000;
const MAX_STEP_EDIT_COUNT = 100;

/** Empty until it is written. Publishing requires it. */
const stepTextSchema = createTextSchema(LIMITS.taskLength).trim();
const labelSchema = createTextSchema(STUDY_LIMITS.labelLength).trim();

const taskFields = {
  text: stepTextSchema,
  /** Names the task in the results, when it is not empty. Testers never get it. */
  name: labelSchema,
  startScreenId: idSchema.nullable(),
  /** Reaching any one of them is success. */
  goalScreenIds: createListSchema(idSchema, MAX_GOAL_COUNT),
  asksEase: z.boolean(),
};

const questionFields = {
  text: stepTextSchema,
  format: z.enum(QUESTION_FORMATS),
  choices: createListSchema(
    createTextSchema(STUDY_LIMITS.choiceLength).trim(),
    STUDY_LIMITS.choiceCount,
    `Use ${STUDY_LIMITS.choiceCount} choices or fewer`,
  ),
  /** The captions of a scale's ends. */
  minLabel: labelSchema,
  maxLabel: labelSchema,
};

export const taskStepSchema = z.object({
  id: idSchema,
  type: z.literal("task"),
  text: taskFields.text.default(""),
  name: taskFields.name.default(""),
  startScreenId: taskFields.startScreenId.default(null),
  goalScreenIds: taskFields.goalScreenIds.default([]),
  asksEase: taskFields.asksEase.default(false),
});

export const questionStepSchema = z.object({
  id: idSchema,
  type: z.literal("question"),
  text: questionFields.text.default(""),
  format: questionFields.format.default("scale"),
  choices: questionFields.choices.default([]),
  minLabel: questionFields.minLabel.default(""),
  maxLabel: questionFields.maxLabel.default(""),
});

export const stepSchema = z.discriminatedUnion("type", [taskStepSchema, questionStepSchema]);

export const stepListSchema = createListSchema(
  stepSchema,
  STUDY_LIMITS.stepCount,
  TOO_MANY_STEPS_MESSAGE,
);

const stepFieldsSchema = z.object({ ...taskFields, ...questionFields }).partial();

/** `afterId` null is the front. An id that is no longer in the test is the end. */
const stepEditSchema = z.discriminatedUnion("op", [
  z.object({ op: z.literal("insert"), step: stepSchema, afterId: idSchema.nullable() }),
  z.object({ op: z.literal("update"), id: idSchema, fields: stepFieldsSchema }),
  z.object({ op: z.literal("move"), id: idSchema, afterId: idSchema.nullable() }),
  z.object({ op: z.literal("remove"), id: idSchema }),
]);

export const stepEditListSchema = createListSchema(stepEditSchema, MAX_STEP_EDIT_COUNT);

export type TaskStep = z.infer<typeof taskStepSchema>;
export type QuestionStep = z.infer<typeof questionStepSchema>;
export type TestStep = z.infer<typeof stepSchema>;
export type StepFields = z.infer<typeof stepFieldsSchema>;
export type StepEdit = z.input<typeof stepEditSchema>;
