import { changeSchema } from "../changes";
import { createListSchema } from "../collections";
import { ENTITIES } from "../entities/registry";
import { idSchema, nameSchema } from "../fields";
import { createPageSchema, cursorQuerySchema, defineRoute, idParamsSchema } from "../route";
import { projectVersionSchema } from "../versions";
import * as z from "../zod";
import { getProjectRoute } from "./content";

export const listVersionsRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/versions",
  summary: "List a project's versions, newest first",
  params: idParamsSchema,
  query: cursorQuerySchema,
  response: createPageSchema(projectVersionSchema),
});

export const createVersionRoute = defineRoute({
  method: "POST",
  path: "/versions",
  summary: "Save a project's sections, screens and hotspots as a named version",
  body: z.object({ id: idSchema, projectId: idSchema, name: nameSchema }),
  response: projectVersionSchema,
  status: 201,
});

export const getVersionRoute = defineRoute({
  method: "GET",
  path: "/versions/:id",
  summary: "Get a version with its sections, screens and hotspots",
  params: idParamsSchema,
  response: projectVersionSchema.extend(getProjectRoute.response.shape),
});

export const nameVersionRoute = defineRoute({
  method: "PATCH",
  path: "/versions/:id",
  summary: "Name a version, which keeps it until it is deleted",
  params: idParamsSchema,
  body: z.object({ name: nameSchema }),
  response: projectVersionSchema,
});

export const deleteVersionRoute = defineRoute({
  method: "DELETE",
  path: "/versions/:id",
  summary: "Delete a version permanently",
  params: idParamsSchema,
});

export const restoreVersionRoute = defineRoute({
  method: "POST",
  path: "/versions/:id/restore",
  summary: "Restore a version, or only its screens with the given ids",
  params: idParamsSchema,
  body: z.object({
    screenIds: createListSchema(idSchema, ENTITIES.screen.maxRowCount)
      .refine((screenIds) => screenIds.length > 0, "Choose a screen to restore")
      .optional(),
  }),
  response: z.object({ change: changeSchema }),
});
