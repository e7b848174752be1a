import * as z from "@taptrail/protocol/zod";
import {
  createLenientListSchema,
  lenientFlagSchema,
  lenientListSchema,
  lenientRecordSchema,
  lenientTextSchema,
} from "../lenient-schemas";

const textListSchema = createLenientListSchema(lenientTextSchema);

const locationSchema = lenientTextSchema.transform((text) => text.toLowerCase());

const serverSchema = z.object({
  url: z.string(),
  description: lenientTextSchema,
  variables: lenientRecordSchema,
});
const serverListSchema = createLenientListSchema(serverSchema);

/** Swagger 2.0 lists media types beside the schemas, on the document or on an operation. */
const swaggerMediaTypeFields = { consumes: textListSchema, produces: textListSchema };

/** OpenAPI 3.x or Swagger 2.0. */
export const documentSchema = z.object({
  info: lenientRecordSchema.pipe(z.object({ title: lenientTextSchema })),
  paths: z.record(z.string(), z.unknown()).nullish(),
  security: lenientListSchema,
  servers: serverListSchema,
  components: lenientRecordSchema,
  ...swaggerMediaTypeFields,
  schemes: textListSchema,
  host: lenientTextSchema,
  basePath: lenientTextSchema,
  securityDefinitions: z.unknown().optional(),
});

export const pathItemSchema = z.looseObject({
  summary: lenientTextSchema,
  description: lenientTextSchema,
  parameters: lenientListSchema,
  servers: serverListSchema,
  additionalOperations: lenientRecordSchema,
});

export const operationSchema = z.object({
  summary: lenientTextSchema,
  description: lenientTextSchema,
  deprecated: lenientFlagSchema,
  operationId: lenientTextSchema,
  tags: textListSchema,
  parameters: lenientListSchema,
  requestBody: z.unknown().optional(),
  responses: lenientRecordSchema,
  /** Absent inherits the document's requirements; an empty list removes them. */
  security: z.array(z.unknown()).optional().catch(undefined),
  servers: serverListSchema,
  ...swaggerMediaTypeFields,
});

/** Loose, because a Swagger 2.0 parameter carries its schema's keywords itself. */
export const parameterSchema = z.looseObject({
  name: lenientTextSchema,
  in: locationSchema,
  description: lenientTextSchema,
  required: lenientFlagSchema,
  deprecated: lenientFlagSchema,
});

export const securitySchemeSchema = z.object({
  type: lenientTextSchema,
  scheme: lenientTextSchema,
  name: lenientTextSchema,
  in: locationSchema,
});

export type OpenApiDocument = z.infer<typeof documentSchema>;
export type OpenApiOperation = z.infer<typeof operationSchema>;
export type OpenApiParameter = z.infer<typeof parameterSchema>;
export type OpenApiPathItem = z.infer<typeof pathItemSchema>;
export type OpenApiServer = z.infer<typeof serverSchema>;
