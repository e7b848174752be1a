import { changeSchema } from "../changes";
import { endpointFieldsSchema, endpointPatchSchema } from "../entities/endpoint";
import { idSchema } from "../fields";
import { defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

export const IMPORT_LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  timeoutMs: 60_000,
  apiFileCount: 100,
} as const;

export const UNREADABLE_FILE_MESSAGE = "Couldn't read this file";
export const OVERSIZE_FILE_DETAIL = "It is larger than 20 MB.";

const skippedOperationSchema = z.object({
  /** The method and path, with the request's name where those do not identify it. */
  label: z.string(),
  reason: z.enum(["exists", "repeated", "method", "no-url", "path-length"]),
});

const importSummarySchema = z.object({
  imported: z.int(),
  /** Operations skipped as `exists` or `repeated`. */
  duplicates: z.int(),
  /** Operations skipped for any other reason. */
  unsupported: z.int(),
  skipped: z.array(skippedOperationSchema),
  /** What the file has changed in existing endpoints, but for typed values. Not applied yet. */
  changed: z.array(z.object({ id: idSchema, patch: endpointPatchSchema })),
  /** The file's version of each row for which it offers changes, those to typed values included. */
  updates: z.object({
    endpoints: z.array(z.object({ id: idSchema, fields: endpointFieldsSchema })),
    environments: z.array(z.object({ id: idSchema, variables: z.record(z.string(), z.string()) })),
  }),
  /** Endpoints that an earlier version of the file had. They are not deleted. */
  missing: z.array(z.object({ id: idSchema, label: z.string() })),
  environments: z.array(
    z.object({ id: idSchema, name: z.string(), outcome: z.enum(["created", "extended", "kept"]) }),
  ),
  /** User-facing text about details that were left out. */
  warnings: z.array(z.string()),
});

export const importApiFileRoute = defineRoute({
  method: "POST",
  path: "/projects/:id/imports",
  summary:
    "Import an OpenAPI, Swagger or Postman file or a ZIP of them, sent as the multipart field `file`",
  params: idParamsSchema,
  requestType: "multipart/form-data",
  response: importSummarySchema.extend({ change: changeSchema.nullable() }),
});

export type ImportSummary = z.infer<typeof importSummarySchema>;
export type SkippedOperation = z.infer<typeof skippedOperationSchema>;
