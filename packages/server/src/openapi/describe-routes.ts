import { errorBodySchema, isAbsentSchema, type Route } from "@taptrail/protocol/route";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };
import type { RouteHandler } from "../http/route-handler";

function convertSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  // An output schema forbids additional properties, which would make every intersection empty.
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io: "input",
    unrepresentable: "any",
  });
  return jsonSchema;
}

function describeParameters(schema: z.ZodType, location: "path" | "query"): object[] {
  const { properties = {}, required = [] } = convertSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeContent(mediaType: string | undefined, schema: z.ZodType): object | undefined {
  if (mediaType) return { [mediaType]: {} };
  return isAbsentSchema(schema)
    ? undefined
    : { "application/json": { schema: convertSchema(schema) } };
}

function describeRequestContent({ requestType, body, formFields }: Route): object | undefined {
  if (requestType !== "multipart/form-data") return describeContent(requestType, body);
  const { properties, required = [] } = convertSchema(formFields ?? z.object({}));
  const file = { type: "string", contentMediaType: "application/octet-stream" };
  const schema = {
    type: "object",
    properties: { ...properties, file },
    required: [...required, "file"],
  };
  return { [requestType]: { schema } };
}

function describeOperation(route: Route, requiresUser: boolean): object {
  const requestContent = describeRequestContent(route);
  const responseContent = describeContent(route.responseType, route.response);
  return {
    summary: route.summary,
    tags: [route.path.split("/")[1]],
    security: requiresUser ? [{ token: [] }] : [],
    parameters: [
      ...describeParameters(route.params, "path"),
      ...describeParameters(route.query, "query"),
    ],
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [route.status ?? (responseContent ? 200 : 204)]: {
        description: "Success",
        content: responseContent,
      },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

export function describeRoutes(
  handlers: RouteHandler[],
  publicUrl: string,
): { openapi: string; [key: string]: unknown } {
  const paths: Record<string, Record<string, object>> = {};
  for (const { route, requiresUser } of handlers) {
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] =
      describeOperation(route, requiresUser);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Taptrail", version: manifest.version },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: {
        Error: { description: "An error", content: describeContent(undefined, errorBodySchema) },
      },
    },
  };
}
