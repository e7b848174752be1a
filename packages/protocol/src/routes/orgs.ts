import { orgNameSchema, orgSchema } from "../accounts";
import { idSchema } from "../fields";
import { createPageSchema, defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

export const listOrgsRoute = defineRoute({
  method: "GET",
  path: "/orgs",
  summary: "List the user's orgs",
  response: createPageSchema(orgSchema),
});

export const createOrgRoute = defineRoute({
  method: "POST",
  path: "/orgs",
  summary: "Create an org, with the user as its admin",
  body: z.object({ id: idSchema, name: orgNameSchema }),
  response: orgSchema,
  status: 201,
});

export const renameOrgRoute = defineRoute({
  method: "PATCH",
  path: "/orgs/:id",
  summary: "Rename an org",
  params: idParamsSchema,
  body: z.object({ name: orgNameSchema }),
  response: orgSchema,
});

export const deleteOrgRoute = defineRoute({
  method: "DELETE",
  path: "/orgs/:id",
  summary: "Delete an org with all of its projects and media. This cannot be undone.",
  params: idParamsSchema,
});
