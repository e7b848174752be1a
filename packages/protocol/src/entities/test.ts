import { z } from "zod";
import { createRequiredTextSchema, createTextSchema, idSchema, timestampSchema } from "../fields";
import { LIMITS } from "../limits";
import { defineEntity } from "./descriptor";
import { projectRowSchema } from "./row";

export const testFormSchema = z.object({
  title: createRequiredTextSchema(LIMITS.nameLength, "Enter a title"),
  task: createRequiredTextSchema(LIMITS.taskLength, "Describe the task"),
  startScreenId: idSchema.nullable(),
  goalScreenId: idSchema.nullable(),
  voiceEnabled: z.boolean(),
  showHints: z.boolean(),
});

export const testSchema = projectRowSchema.extend({
  ...testFormSchema.shape,
  /** Empty until one is written. Publishing requires it. */
  task: createTextSchema(LIMITS.taskLength),
  status: z.enum(["draft", "live", "closed"]),
  linkToken: z.string().nullable(),
  createdAt: timestampSchema,
});
const testPatchSchema = testFormSchema.partial();
const testCreateSchema = testPatchSchema.extend({
  projectId: idSchema,
  title: testFormSchema.shape.title,
});

export type Test = z.infer<typeof testSchema>;

export const testEntity = defineEntity({
  schemas: { row: testSchema, create: testCreateSchema, patch: testPatchSchema },
  defaults: {
    task: "",
    goalScreenId: null,
    voiceEnabled: false,
    showHints: true,
    status: "draft",
    linkToken: null,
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
