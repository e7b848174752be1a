import { createRequiredTextSchema, createTextSchema, idSchema, timestampSchema } from "../fields";
import { LIMITS } from "../limits";
import { normalizeLinkUrl } from "../link-url";
import { stepEditListSchema, stepListSchema, taskStepSchema } from "../test-steps";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { projectRowSchema } from "./row";

const finishUrlSchema = createTextSchema(LIMITS.urlLength)
  .overwrite((text) => normalizeLinkUrl(text) ?? "")
  .regex(/^https?:/i, "Enter a web address, like https://example.com/done")
  .max(LIMITS.urlLength, `Use ${LIMITS.urlLength} characters or fewer`);

export const testSettingsSchema = z.object({
  title: createRequiredTextSchema(LIMITS.nameLength, "Enter a title"),
  voiceEnabled: z.boolean(),
  showHints: z.boolean(),
  announcesSuccess: z.boolean(),
  /** Where a tester goes after Thanks. `{participant}` stands for the link's `participant`. */
  finishUrl: finishUrlSchema.nullable(),
});

export const TEST_SETTING_FIELDS = Object.keys(testSettingsSchema.shape);

/** These are the first task's, and writing one writes that task. */
const firstTaskSchema = z.object({
  task: createRequiredTextSchema(LIMITS.taskLength, "Describe the task"),
  startScreenId: idSchema.nullable(),
  goalScreenId: idSchema.nullable(),
});

export const testSchema = projectRowSchema.extend({
  ...testSettingsSchema.shape,
  ...firstTaskSchema.shape,
  /** Empty until one is written. Publishing requires it. */
  task: createTextSchema(LIMITS.taskLength),
  steps: stepListSchema,
  status: z.enum(["draft", "live", "closed"]),
  linkToken: z.string().nullable(),
  /** Null in round 1. It groups the rounds even after that test is purged. */
  firstRoundId: idSchema.nullable(),
  round: z.int().min(1),
  createdAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
});

const testPatchSchema = testSettingsSchema
  .extend({
    ...firstTaskSchema.shape,
    /** Replaces every step. */
    steps: stepListSchema,
    /** Changes only what it names, so that concurrent editors keep their work. */
    stepEdits: stepEditListSchema,
  })
  .partial();
const testCreateSchema = testPatchSchema.extend({
  projectId: idSchema,
  title: testSettingsSchema.shape.title,
  firstRoundId: testSchema.shape.firstRoundId.optional(),
});

export type Test = z.infer<typeof testSchema>;
export type TestSettings = z.infer<typeof testSettingsSchema>;
export type FirstTaskFields = z.infer<typeof firstTaskSchema>;
export type TestPatch = z.input<typeof testPatchSchema>;
type TestCreate = z.input<typeof testCreateSchema>;

/** A row that release 1.0.0 cached or sent has one task and no `steps`. */
function addMissingSteps(test: Test): Test {
  if (test.steps.length > 0) return test;
  const { id, task: text, startScreenId, goalScreenId } = test;
  const goalScreenIds = goalScreenId ? [goalScreenId] : [];
  const step = taskStepSchema.parse({ id, type: "task", text, startScreenId, goalScreenIds });
  return { ...test, steps: [step] };
}

const create: z.ZodType<TestCreate, TestCreate> = testCreateSchema;
const patch: z.ZodType<TestPatch, TestPatch> = testPatchSchema;

export const testEntity = defineEntity({
  schemas: { row: testSchema.overwrite(addMissingSteps), create, patch },
  defaults: {
    task: "",
    goalScreenId: null,
    steps: [],
    voiceEnabled: false,
    showHints: true,
    announcesSuccess: true,
    finishUrl: null,
    status: "draft",
    linkToken: null,
    firstRoundId: null,
    round: 1,
    publishedAt: null,
  },
  references: {
    // A published test finds these screens in its own copy of the prototype.
    startScreenId: { entity: "screen", onPurge: "keep" },
    goalScreenId: { entity: "screen", onPurge: "keep" },
  },
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 500,
});
