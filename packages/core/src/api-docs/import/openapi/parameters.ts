import type {
  DocumentedEntry,
  EndpointFields,
  KeyValue,
} from "@taptrail/protocol/entities/endpoint";
import { flattenDeepValue, flattenFormValue } from "../../request/form-fields";
import { buildParams } from "../../request/params";
import { createEntryDocs } from "../api-description";
import { isRecord } from "../lenient-schemas";
import type { ExampleReader } from "./examples";
import type { ReferenceResolver } from "./references";
import { parameterSchema, type OpenApiParameter } from "./schemas";

const SEPARATORS_BY_STYLE = new Map<unknown, string>([
  ["spaceDelimited", " "],
  ["pipeDelimited", "|"],
]);

/** A later parameter replaces an earlier one of the same name and location. */
export function mergeParameters(
  nodes: readonly unknown[],
  references: ReferenceResolver,
): OpenApiParameter[] {
  const parameters = nodes.map((node) => parameterSchema.parse(references.resolveRecord(node)));
  return [
    ...new Map(
      parameters.map((parameter) => [`${parameter.in} ${parameter.name}`, parameter]),
    ).values(),
  ];
}

/** A value is built only where the request needs one. A path param keeps its `{placeholder}`. */
function readParameterValue(parameter: OpenApiParameter, examples: ExampleReader): unknown {
  if (!parameter.required || parameter.in === "path") return examples.findDeclaredValue(parameter);
  return (
    examples.readValue(parameter, "request") ??
    examples.readBody(parameter.content, "request")?.text
  );
}

function serializeParameter(parameter: OpenApiParameter, value: unknown): KeyValue[] {
  const { name, style = "form", explode = style === "form" } = parameter;
  if (value === undefined) return [{ key: name, value: "" }];
  if (style === "deepObject") return flattenDeepValue(value, name);
  const fields = Object.entries(isRecord(value) ? value : { [name]: value }).flatMap(
    ([key, child]) => flattenFormValue(child, key),
  );
  if (parameter.in === "query" && explode && fields.length > 0) return fields;
  const items = fields.flatMap((field) =>
    isRecord(value) ? [field.key, field.value] : field.value,
  );
  return [{ key: name, value: items.join(SEPARATORS_BY_STYLE.get(style) ?? ",") }];
}

/** An object in the query, such as Spring's `pageable`, is sent as its properties. */
function expandParameter(parameter: OpenApiParameter, examples: ExampleReader): OpenApiParameter[] {
  const { name, style = "form", explode = true, required } = parameter;
  const isExpandable = style === "deepObject" ? required : style === "form" && explode;
  const properties =
    parameter.in === "query" && isExpandable ? examples.listProperties(parameter) : [];
  if (properties.length === 0) return [parameter];
  return properties
    .map((property) => parameterSchema.parse(property))
    .map((property) =>
      style === "form" ? property : { ...property, style, name: `${name}[${property.name}]` },
    );
}

function readEntries(parameter: OpenApiParameter, examples: ExampleReader): DocumentedEntry[] {
  const docs = createEntryDocs({
    description: parameter.description,
    isRequired: parameter.required && parameter.in !== "path",
    isDeprecated: parameter.deprecated,
  });
  const entries = serializeParameter(parameter, readParameterValue(parameter, examples));
  return entries.map((entry) => ({ ...entry, ...docs }));
}

export function readParameters(
  path: string,
  parameters: readonly OpenApiParameter[],
  examples: ExampleReader,
): Pick<EndpointFields, "headers" | "params"> {
  const listEntries = (location: string): DocumentedEntry[] =>
    parameters
      .filter((parameter) => parameter.in === location && parameter.name !== "")
      .flatMap((parameter) => expandParameter(parameter, examples))
      .flatMap((parameter) => readEntries(parameter, examples));

  const cookieHeaders = listEntries("cookie").map((entry) => ({
    ...entry,
    key: "Cookie",
    value: `${entry.key}=${entry.value}`,
  }));
  return {
    params: buildParams(path, listEntries("path"), listEntries("query")),
    headers: [...listEntries("header"), ...cookieHeaders],
  };
}
