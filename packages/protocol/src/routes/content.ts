import { changeSchema, scopeSchema, type Change, type Scope } from "../changes";
import { createListSchema } from "../collections";
import { editSchema } from "../edits";
import {
  ENTITIES,
  type CreatePayload,
  type EntityName,
  type Patch,
  type Row,
} from "../entities/registry";
import { idSchema, versionSchema } from "../fields";
import { LIMITS } from "../limits";
import {
  createPageSchema,
  cursorQuerySchema,
  defineRoute,
  idParamsSchema,
  type Page,
  type Route,
} from "../route";
import * as z from "../zod";

export const getDocumentRoute = defineRoute({
  method: "GET",
  path: "/documents/:kind/:id",
  summary: "Get every row of an org or project document, tombstones included",
  params: scopeSchema,
  response: changeSchema,
});

export const applyEditsRoute = defineRoute({
  method: "POST",
  path: "/documents/:kind/:id/edits",
  summary: "Apply several edits to one document atomically",
  params: scopeSchema,
  body: z.object({
    edits: createListSchema(
      editSchema,
      LIMITS.editsPerBatch,
      "This is too many changes to make at once",
    ).refine((edits) => edits.length > 0, "Send at least one edit"),
  }),
  response: z.object({ change: changeSchema }),
  maxBodyBytes: LIMITS.batchBodyBytes,
  maxBodyValueCount: LIMITS.batchBodyValueCount,
});

export const getProjectRoute = defineRoute({
  method: "GET",
  path: "/projects/:id",
  summary: "Get a project with its sections, screens and hotspots",
  params: idParamsSchema,
  response: z.object({
    project: ENTITIES.project.schemas.row,
    sections: z.array(ENTITIES.section.schemas.row),
    screens: z.array(ENTITIES.screen.schemas.row),
    hotspots: z.array(ENTITIES.hotspot.schemas.row),
  }),
});

type IdParams = typeof idParamsSchema;
type Body<Value> = z.ZodType<Value, Value>;
type WriteResponse<E extends EntityName> = z.ZodType<Row<E> & { change: Change }>;

export interface EntityRoutes<E extends EntityName> {
  list: Route<IdParams, typeof cursorQuerySchema, z.ZodType, z.ZodType<Page<Row<E>>>>;
  create: Route<z.ZodType, z.ZodType, Body<CreatePayload<E> & { id: string }>, WriteResponse<E>>;
  update: Route<IdParams, z.ZodType, Body<Patch<E> & { version?: number }>, WriteResponse<E>>;
  delete: Route<IdParams, z.ZodType, z.ZodType, WriteResponse<E>>;
  restore: Route<IdParams, z.ZodType, z.ZodType, WriteResponse<E>>;
}

/** The kind of document that lists `entity`. */
export function getListScopeKind(entity: EntityName): Scope["kind"] {
  return entity === "project" ? "org" : ENTITIES[entity].scopeKind;
}

/** Defines the REST resource of a content entity. */
export function defineEntityRoutes<E extends EntityName>(entity: E): EntityRoutes<E> {
  const schemas = ENTITIES[entity].schemas;
  const collectionPath = `/${entity}s`;
  const response = z.intersection(schemas.row, z.object({ change: changeSchema }));
  const item = { path: `${collectionPath}/:id`, params: idParamsSchema, response };
  const noun = `${entity.startsWith("e") ? "an" : "a"} ${entity}`;
  return {
    list: defineRoute({
      method: "GET",
      path: `/${getListScopeKind(entity)}s/:id${collectionPath}`,
      summary: `List ${entity}s`,
      params: idParamsSchema,
      query: cursorQuerySchema,
      response: createPageSchema(schemas.row),
    }),
    create: defineRoute({
      method: "POST",
      path: collectionPath,
      summary: `Create ${noun}`,
      body: z.intersection(schemas.create, z.object({ id: idSchema })),
      response,
      status: 201,
    }),
    update: defineRoute({
      ...item,
      method: "PATCH",
      summary: `Update ${noun}`,
      body: z.intersection(schemas.patch, z.object({ version: versionSchema.optional() })),
    }),
    delete: defineRoute({ ...item, method: "DELETE", summary: `Delete ${noun}` }),
    restore: defineRoute({
      ...item,
      method: "POST",
      path: `${item.path}/restore`,
      summary: `Restore ${noun}`,
    }),
  };
}
