import { z } from "zod";
import { idSchema, nameSchema } from "../fields";
import { moveFields, projectRowSchema } from "./row";

export const sectionSchema = projectRowSchema.extend({ name: nameSchema, order: z.int() });
export const sectionPatchSchema = z.object({ name: nameSchema, ...moveFields }).partial();
export const sectionCreateSchema = sectionPatchSchema.extend({
  projectId: idSchema,
  name: nameSchema,
});

export type Section = z.infer<typeof sectionSchema>;
