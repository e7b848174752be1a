import { activityEventSchema } from "../activity";
import { createPageSchema, cursorQuerySchema, defineRoute, idParamsSchema } from "../route";

export const listActivityRoute = defineRoute({
  method: "GET",
  path: "/orgs/:id/activity",
  summary: "List an org's activity, newest first",
  params: idParamsSchema,
  query: cursorQuerySchema,
  response: createPageSchema(activityEventSchema),
});
