import {
  DEFAULT_ENDPOINT_FIELDS,
  endpointFieldsSchema,
  type EndpointFields,
  type KeyValue,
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

/** Applies `mapTemplate` to each text of a request that can hold `{{variables}}`. */
export function mapRequestTemplates<Fields extends Omit<EndpointFields, "method">>(
  endpoint: Fields,
  mapTemplate: (template: string) => string,
): Fields {
  const mapEntry = <Entry extends KeyValue>(entry: Entry): Entry => ({
    ...entry,
    key: mapTemplate(entry.key),
    value: mapTemplate(entry.value),
  });
  return {
    ...endpoint,
    server: mapTemplate(endpoint.server),
    path: mapTemplate(endpoint.path),
    headers: endpoint.headers.map(mapEntry),
    params: endpoint.params.map(mapEntry),
    bodyExample: mapTemplate(endpoint.bodyExample),
  };
}

/**
 * `path` on at most two lines of `columnCount` characters. A longer one loses its middle, because
 * siblings differ at the end.
 */
export function fitPath(path: string, columnCount: number): string {
  if (path.length <= columnCount) return path;
  const tailIndex = path.length - columnCount;
  if (tailIndex > columnCount)
    return `${path.slice(0, columnCount - 1)}…\n${path.slice(tailIndex)}`;
  const slashIndex = path.lastIndexOf("/", columnCount);
  const breakIndex = slashIndex >= tailIndex ? slashIndex : columnCount;
  return `${path.slice(0, breakIndex)}\n${path.slice(breakIndex)}`;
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
