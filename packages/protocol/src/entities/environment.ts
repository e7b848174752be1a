import { z } from "zod";
import { createRequiredTextSchema, createTextSchema, idSchema, nameSchema } from "../fields";
import { ENDPOINT_LIMITS } from "./endpoint";
import { projectRowSchema } from "./row";

const editableFields = {
  name: nameSchema,
  variables: z.record(
    createRequiredTextSchema(ENDPOINT_LIMITS.keyLength, "Enter a name"),
    createTextSchema(ENDPOINT_LIMITS.valueLength),
  ),
};

export const environmentSchema = projectRowSchema.extend(editableFields);
export const environmentPatchSchema = z.object(editableFields).partial();
export const environmentCreateSchema = environmentPatchSchema.extend({
  projectId: idSchema,
  name: nameSchema,
});

export type Environment = z.infer<typeof environmentSchema>;
