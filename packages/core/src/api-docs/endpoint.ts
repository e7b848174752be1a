import {
  DEFAULT_ENDPOINT_FIELDS,
  endpointFieldsSchema,
  type EndpointFields,
} from "@taptrail/protocol/entities/endpoint";
import { dequal } from "dequal";
import { pickFields } from "../edits/field-groups";
import { replacePathParams } from "./request/params";

const FIELD_NAMES = endpointFieldsSchema.keyof().options;

/** "GET /cabins/{id}". */
export function formatEndpoint({ method, path }: { method: string; path: string }): string {
  return `${method} ${path}`;
}

/** Two endpoints with the same key are duplicates, whatever their path params are called. */
export function getRouteKey({ method, path }: { method: string; path: string }): string {
  return formatEndpoint({ method, path: replacePathParams(path, () => "{}") });
}

/** Leaves out what a row has besides its editable fields. */
export function pickEndpointFields(endpoint: EndpointFields): EndpointFields {
  return { ...DEFAULT_ENDPOINT_FIELDS, ...pickFields(endpoint, FIELD_NAMES) };
}

/** The fields of `next` that differ from those of `previous`. */
export function diffEndpoints(
  previous: EndpointFields,
  next: EndpointFields,
): Partial<EndpointFields> {
  return pickFields(
    next,
    FIELD_NAMES.filter((field) => !dequal(previous[field], next[field])),
  );
}
