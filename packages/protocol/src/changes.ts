import { z } from "zod";
import { ENTITY_SCHEMAS, type EntityName, type Row } from "./entities/registry";
import { idSchema, versionSchema } from "./fields";

/**
 * Identifies a document: a set of rows with one lock and one version counter.
 * An org document holds the folders; a project document holds all other content.
 */
export const scopeSchema = z.object({ kind: z.enum(["org", "project"]), id: idSchema });

export type Scope = z.infer<typeof scopeSchema>;

export type Rows = { [E in EntityName]?: Row<E>[] };

export const rowsSchema: z.ZodType<Rows> = z
  .object({
    folder: z.array(ENTITY_SCHEMAS.folder.row),
    project: z.array(ENTITY_SCHEMAS.project.row),
    section: z.array(ENTITY_SCHEMAS.section.row),
    screen: z.array(ENTITY_SCHEMAS.screen.row),
    hotspot: z.array(ENTITY_SCHEMAS.hotspot.row),
    test: z.array(ENTITY_SCHEMAS.test.row),
    endpoint: z.array(ENTITY_SCHEMAS.endpoint.row),
    pin: z.array(ENTITY_SCHEMAS.pin.row),
    environment: z.array(ENTITY_SCHEMAS.environment.row),
  })
  .partial();

/** The rows that one commit wrote. A snapshot has the same shape and lists every row. */
export const changeSchema = z.object({
  scope: scopeSchema,
  version: versionSchema,
  rows: rowsSchema,
});

export type Change = z.infer<typeof changeSchema>;
