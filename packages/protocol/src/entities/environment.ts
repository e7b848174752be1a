import { z } from "zod";
import { createDictionarySchema } from "../collections";
import { idSchema, nameSchema } from "../fields";
import { defineEntity } from "./descriptor";
import { keyValueSchema } from "./endpoint";
import { projectRowSchema } from "./row";

export const MAX_VARIABLE_COUNT = 500;

export const variableSchema = keyValueSchema.extend({
  key: keyValueSchema.shape.key
    .regex(/^[^{}"\n]*$/, "Leave out braces and quotes")
    // z.record drops this key without an error.
    .refine((name) => name !== "__proto__", "Choose another name"),
});

const editableFields = {
  name: nameSchema,
  variables: createDictionarySchema({
    keySchema: variableSchema.shape.key,
    valueSchema: variableSchema.shape.value,
    maxCount: MAX_VARIABLE_COUNT,
    invalidKeyMessage: "Check the variables' names",
    tooManyMessage: `Use ${MAX_VARIABLE_COUNT} variables or fewer`,
  }),
};

export const environmentSchema = projectRowSchema.extend(editableFields);
const environmentPatchSchema = z.object(editableFields).partial();
const environmentCreateSchema = environmentPatchSchema.extend({
  projectId: idSchema,
  name: nameSchema,
});

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentFields = Pick<Environment, keyof typeof editableFields>;
export type Variables = Environment["variables"];

export const environmentEntity = defineEntity({
  schemas: {
    row: environmentSchema,
    create: environmentCreateSchema,
    patch: environmentPatchSchema,
  },
  defaults: { variables: {} },
  references: {},
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 100,
});
