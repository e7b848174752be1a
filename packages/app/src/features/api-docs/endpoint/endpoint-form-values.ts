import { buildParams } from "@taptrail/core/api-docs/request/params";
import {
  endpointFieldsSchema,
  keyValueSchema,
  type EndpointFields,
  type KeyValue,
  type Param,
} from "@taptrail/protocol/entities/endpoint";
import { z } from "zod";

/** The form edits path params and query params as two lists. */
export const endpointFormSchema = endpointFieldsSchema
  .omit({ params: true })
  .extend({ pathParams: z.array(keyValueSchema), queryParams: z.array(keyValueSchema) });

export type EndpointFormValues = z.infer<typeof endpointFormSchema>;

export function convertToFormValues({ params, ...fields }: EndpointFields): EndpointFormValues {
  const listEntries = (location: Param["in"]): KeyValue[] =>
    params.filter((param) => param.in === location).map(({ key, value }) => ({ key, value }));
  return { ...fields, pathParams: listEntries("path"), queryParams: listEntries("query") };
}

export function convertToFields({
  pathParams,
  queryParams,
  ...fields
}: EndpointFormValues): EndpointFields {
  return { ...fields, params: buildParams(fields.path, pathParams, queryParams) };
}
