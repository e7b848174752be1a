import { idSchema, nameSchema } from "../fields";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { moveFields, projectRowSchema } from "./row";

export const sectionSchema = projectRowSchema.extend({ name: nameSchema, order: z.int() });
const sectionPatchSchema = z.object({ name: nameSchema, ...moveFields }).partial();
const sectionCreateSchema = sectionPatchSchema.extend({
  projectId: idSchema,
  name: nameSchema,
});

export type Section = z.infer<typeof sectionSchema>;

export const sectionEntity = defineEntity({
  schemas: { row: sectionSchema, create: sectionCreateSchema, patch: sectionPatchSchema },
  defaults: {},
  references: {},
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 200,
});
