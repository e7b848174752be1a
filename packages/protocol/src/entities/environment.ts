import { createDictionarySchema, createListSchema } from "../collections";
import { idSchema, nameSchema } from "../fields";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { keyValueSchema } from "./endpoint";
import { importStateSchema } from "./import-state";
import { projectRowSchema } from "./row";

export const MAX_VARIABLE_COUNT = 500;

export const variableSchema = keyValueSchema.extend({
  key: keyValueSchema.shape.key
    .regex(/^[^{}"\n]*$/, "Leave out braces and quotes")
    // z.record drops this key without an error.
    .refine((name) => name !== "__proto__", "Choose another name"),
});

/** Sets one variable's value, its mark or both. A null `value` deletes it. */
const variableChangeSchema = z.object({
  key: variableSchema.shape.key,
  value: variableSchema.shape.value.nullish(),
  isSecret: z.boolean().optional(),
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
  /** The variables whose values viewers receive as empty strings. */
  secretKeys: createListSchema(variableSchema.shape.key, MAX_VARIABLE_COUNT),
};
const importFields = { importState: importStateSchema.nullable() };

export const environmentSchema = projectRowSchema.extend({ ...editableFields, ...importFields });
const environmentPatchSchema = z
  .object({
    ...editableFields,
    ...importFields,
    variableChanges: createListSchema(variableChangeSchema, 2 * MAX_VARIABLE_COUNT),
  })
  .partial();
const environmentCreateSchema = environmentPatchSchema.extend({
  projectId: idSchema,
  name: nameSchema,
});

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentFields = Pick<Environment, keyof typeof editableFields>;
export type VariableChange = z.infer<typeof variableChangeSchema>;
export type Variables = Environment["variables"];

export const environmentEntity = defineEntity({
  schemas: {
    row: environmentSchema,
    create: environmentCreateSchema,
    patch: environmentPatchSchema,
  },
  defaults: { variables: {}, secretKeys: [], importState: null },
  references: {},
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 100,
});
