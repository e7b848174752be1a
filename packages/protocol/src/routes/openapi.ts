import { defineRoute } from "../route";
import * as z from "../zod";

export const getOpenApiRoute = defineRoute({
  method: "GET",
  path: "/openapi.json",
  summary: "Get the OpenAPI description of this API",
  response: z.looseObject({ openapi: z.string() }),
});
