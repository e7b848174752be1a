import { ENTITIES, ENTITY_NAMES, type EntityName, type Row } from "./entities/registry";
import { idSchema, versionSchema } from "./fields";
import * as z from "./zod";

/**
 * Identifies a document: a set of rows with one lock and one version counter.
 * An org document holds the folders; a project document holds all other content.
 */
export const scopeSchema = z.object({ kind: z.enum(["org", "project"]), id: idSchema });

export type Scope = z.infer<typeof scopeSchema>;

export type Rows = { [E in EntityName]?: Row<E>[] };

function createRowsSchema(): z.ZodType<Rows>;
function createRowsSchema(): z.ZodType {
  const entries = ENTITY_NAMES.map((entity) => [entity, z.array(ENTITIES[entity].schemas.row)]);
  return z.object(Object.fromEntries(entries)).partial();
}

export const rowsSchema = createRowsSchema();

/** The rows that one commit wrote. A snapshot has the same shape and lists every row. */
export const changeSchema = z.object({
  scope: scopeSchema,
  version: versionSchema,
  rows: rowsSchema,
});

export type Change = z.infer<typeof changeSchema>;
