import { createListSchema } from "../collections";
import { createRequiredTextSchema, createTextSchema, idSchema } from "../fields";
import { LIMITS } from "../limits";
import * as z from "../zod";
import { defineEntity } from "./descriptor";
import { importStateSchema } from "./import-state";
import { projectRowSchema } from "./row";

export const HTTP_METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"] as const;

export const ENDPOINT_LIMITS = {
  summaryLength: 1000,
  keyLength: 256,
  valueLength: 8192,
  entryCount: 200,
  exampleLength: 200_000,
  descriptionLength: 50_000,
  entryDescriptionLength: 8192,
  statusLength: 16,
  responseCount: 30,
} as const;

/** An RFC 9110 token, which may contain `{{variables}}`. */
const HEADER_NAME_PATTERN = /^(?:[\w!#$%&'*+.^`|~-]|\{\{[^{}]+\}\})*$/;

export const keyValueSchema = z.object({
  key: createRequiredTextSchema(ENDPOINT_LIMITS.keyLength, "Enter a name"),
  value: createTextSchema(ENDPOINT_LIMITS.valueLength),
});

/** A header or a param. */
export const documentedEntrySchema = keyValueSchema.extend({
  description: createTextSchema(ENDPOINT_LIMITS.entryDescriptionLength).optional(),
  isRequired: z.boolean().optional(),
  isDeprecated: z.boolean().optional(),
});

export const headerSchema = documentedEntrySchema.extend({
  key: keyValueSchema.shape.key.regex(HEADER_NAME_PATTERN, "Use letters, digits and hyphens"),
});

export const paramSchema = documentedEntrySchema.extend({ in: z.enum(["path", "query"]) });

const responseSchema = z.object({
  /** Such as "404", "5XX" or "default". */
  status: createRequiredTextSchema(ENDPOINT_LIMITS.statusLength, "Enter a status"),
  description: createTextSchema(ENDPOINT_LIMITS.entryDescriptionLength),
  example: createTextSchema(ENDPOINT_LIMITS.exampleLength),
});

const editableFields = {
  method: z.enum(HTTP_METHODS, "Choose GET, POST, PUT, PATCH or DELETE"),
  path: createRequiredTextSchema(LIMITS.urlLength, "Enter a path"),
  /** Replaces `{{base}}` as the prefix of `path`, unless it is empty. */
  server: createTextSchema(LIMITS.urlLength).trim(),
  summary: createTextSchema(ENDPOINT_LIMITS.summaryLength),
  tag: createTextSchema(LIMITS.nameLength).trim(),
  headers: z.array(headerSchema).max(ENDPOINT_LIMITS.entryCount),
  params: z.array(paramSchema).max(ENDPOINT_LIMITS.entryCount),
  bodyExample: createTextSchema(ENDPOINT_LIMITS.exampleLength),
  responseExample: createTextSchema(ENDPOINT_LIMITS.exampleLength),
  /** The status that `responseExample` belongs to, or empty. */
  responseStatus: createTextSchema(ENDPOINT_LIMITS.statusLength).trim(),
  otherResponses: z.array(responseSchema).max(ENDPOINT_LIMITS.responseCount),
  /** Markdown. */
  description: createTextSchema(ENDPOINT_LIMITS.descriptionLength),
  isDeprecated: z.boolean(),
};
const importFields = { importState: importStateSchema.nullable() };

function convertObjectToEntries(input: unknown): unknown {
  if (typeof input !== "object" || input === null || Array.isArray(input)) return input;
  return Object.entries(input).map(([key, value]) => ({
    key,
    value: typeof value === "string" ? value : JSON.stringify(value),
  }));
}

/** A write may give the list as an object, such as `{"Accept": "text/csv"}`. */
function createEntriesSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[], Entry[]> {
  return z.preprocess<unknown, z.ZodType<Entry[]>, Entry[]>(
    convertObjectToEntries,
    createListSchema(entrySchema, ENDPOINT_LIMITS.entryCount),
  );
}

export const endpointFieldsSchema = z.object(editableFields);
export const endpointSchema = projectRowSchema.extend({ ...editableFields, ...importFields });
export const endpointPatchSchema = endpointFieldsSchema
  .extend({
    ...importFields,
    otherResponses: createListSchema(responseSchema, ENDPOINT_LIMITS.responseCount),
    headers: createEntriesSchema(headerSchema),
    params: createEntriesSchema(paramSchema.extend({ in: paramSchema.shape.in.default("query") })),
  })
  .partial();
const endpointCreateSchema = endpointPatchSchema.extend({
  projectId: idSchema,
  method: editableFields.method,
  path: editableFields.path,
});

export type Endpoint = z.infer<typeof endpointSchema>;
export type EndpointFields = z.infer<typeof endpointFieldsSchema>;
export type HttpMethod = Endpoint["method"];
export type KeyValue = z.infer<typeof keyValueSchema>;
export type DocumentedEntry = z.infer<typeof documentedEntrySchema>;
export type EndpointResponse = z.infer<typeof responseSchema>;
export type Param = z.infer<typeof paramSchema>;

export const DEFAULT_ENDPOINT_FIELDS: EndpointFields = {
  method: "GET",
  path: "",
  server: "",
  summary: "",
  tag: "",
  headers: [],
  params: [],
  bodyExample: "",
  responseExample: "",
  responseStatus: "",
  otherResponses: [],
  description: "",
  isDeprecated: false,
};

export const endpointEntity = defineEntity({
  schemas: { row: endpointSchema, create: endpointCreateSchema, patch: endpointPatchSchema },
  defaults: { ...DEFAULT_ENDPOINT_FIELDS, importState: null },
  references: {},
  mergeGroups: {},
  scopeKind: "project",
  writePermission: "content.write",
  retention: "restore-window",
  maxRowCount: 10_000,
});
