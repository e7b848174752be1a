import { endpointFieldsSchema, type EndpointFields } from "@taptrail/protocol/entities/endpoint";
import { dequal } from "dequal";
import { pickFields } from "../edits/field-groups";

const FIELD_NAMES = endpointFieldsSchema.keyof().options;

/** "GET /cabins/{id}". Two endpoints with the same text are duplicates. */
export function formatEndpoint({ method, path }: { method: string; path: string }): string {
  return `${method} ${path}`;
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
