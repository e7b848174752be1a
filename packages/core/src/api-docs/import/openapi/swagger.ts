import { getMediaTypeFormat, MEDIA_TYPES } from "../../request/media-type";
import { lenientRecordSchema } from "../lenient-schemas";
import type { OpenApiDocument, OpenApiParameter, OpenApiServer } from "./schemas";

// Each function rewrites one Swagger 2.0 construct as its OpenAPI 3 equivalent.

const STYLES_BY_COLLECTION_FORMAT = new Map<unknown, string>([
  ["ssv", "spaceDelimited"],
  ["pipes", "pipeDelimited"],
]);

export function convertSwaggerServers({
  schemes,
  host,
  basePath,
}: OpenApiDocument): OpenApiServer[] {
  const scheme = schemes.includes("http") && !schemes.includes("https") ? "http" : "https";
  return [{ url: (host && `${scheme}://${host}`) + basePath, description: "", variables: {} }];
}

export function convertSwaggerParameter(parameter: OpenApiParameter): OpenApiParameter {
  return {
    ...parameter,
    schema: parameter.schema ?? parameter,
    example: parameter.example ?? parameter["x-example"],
    style: STYLES_BY_COLLECTION_FORMAT.get(parameter.collectionFormat),
    explode: parameter.collectionFormat === "multi",
  };
}

/** The `content` map of a body parameter or a response. */
export function convertSwaggerContent(
  { schema, examples }: Record<string, unknown>,
  mediaTypes: readonly string[],
): unknown {
  const examplesByType = lenientRecordSchema.parse(examples);
  const declaredTypes = mediaTypes.length > 0 ? mediaTypes : [MEDIA_TYPES.json];
  return Object.fromEntries(
    declaredTypes.map((type) => [type, { schema, example: examplesByType[type] }]),
  );
}

export function convertSwaggerRequest(
  parameters: readonly OpenApiParameter[],
  mediaTypes: readonly string[],
): unknown {
  const bodyParameter = parameters.find((parameter) => parameter.in === "body");
  if (bodyParameter) return convertSwaggerContent(bodyParameter, mediaTypes);
  const fields = parameters.filter((parameter) => parameter.in === "formdata");
  const isMultipart =
    fields.some((field) => field.type === "file") ||
    mediaTypes.some((type) => getMediaTypeFormat(type) === "multipart");
  const properties = Object.fromEntries(fields.map((field) => [field.name, field]));
  return { [isMultipart ? MEDIA_TYPES.multipart : MEDIA_TYPES.form]: { schema: { properties } } };
}
