import { pickEndpointFields } from "@taptrail/core/api-docs/endpoint";
import { buildParams } from "@taptrail/core/api-docs/request/params";
import {
  endpointFieldsSchema,
  documentedEntrySchema,
  type EndpointFields,
  type DocumentedEntry,
  type Param,
} from "@taptrail/protocol/entities/endpoint";
import * as z from "@taptrail/protocol/zod";

/** The form edits path params and query params as two lists. */
export const endpointFormSchema = endpointFieldsSchema.omit({ params: true }).extend({
  pathParams: z.array(documentedEntrySchema),
  queryParams: z.array(documentedEntrySchema),
});

export type EndpointFormValues = z.infer<typeof endpointFormSchema>;

const FIELD_LABELS: Record<keyof EndpointFormValues, string> = {
  method: "Method",
  path: "Path",
  server: "Server",
  summary: "Summary",
  description: "Description",
  isDeprecated: "Deprecated",
  tag: "Tag",
  pathParams: "Path params",
  queryParams: "Query params",
  headers: "Headers",
  bodyExample: "Body example",
  responseStatus: "Response status",
  responseExample: "Response example",
  otherResponses: "Other responses",
};

function formatValue(value: EndpointFormValues[keyof EndpointFormValues]): string {
  if (typeof value === "boolean") return value ? "on" : "off";
  if (typeof value === "string") return value;
  return value
    .map((item) => ("key" in item ? `${item.key}=${item.value}` : item.status))
    .join(", ");
}

/** One line of user-facing text for each field of `values`. */
export function describeFormValues(values: Partial<EndpointFormValues>): string[] {
  return endpointFormSchema.keyof().options.flatMap((name) => {
    const value = values[name];
    return value === undefined ? [] : `${FIELD_LABELS[name]}: ${formatValue(value) || "cleared"}`;
  });
}

export function convertToFormValues(endpoint: EndpointFields): EndpointFormValues {
  const { params, ...fields } = pickEndpointFields(endpoint);
  const listEntries = (location: Param["in"]): DocumentedEntry[] =>
    params.filter((param) => param.in === location).map(({ in: _location, ...entry }) => entry);
  return { ...fields, pathParams: listEntries("path"), queryParams: listEntries("query") };
}

export function convertToFields({
  pathParams,
  queryParams,
  ...fields
}: EndpointFormValues): EndpointFields {
  return { ...fields, params: buildParams(fields.path, pathParams, queryParams) };
}
