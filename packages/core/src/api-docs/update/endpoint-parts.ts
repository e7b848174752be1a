import type { DocumentedEntry, EndpointFields } from "@taptrail/protocol/entities/endpoint";
import { pickFields } from "../../edits/field-groups";
import { buildParams, listPathParamNames } from "../request/params";
import type { Parts } from "./three-way";

export const FIELD_LABELS = {
  path: "Path",
  server: "Server",
  summary: "Summary",
  description: "Description",
  isDeprecated: "Deprecated",
  tag: "Tag",
  bodyExample: "Body example",
  responseStatus: "Response status",
  responseExample: "Response example",
} satisfies Partial<Record<keyof EndpointFields, string>>;

const LOCATION_LABELS = { path: "Path param", query: "Query param", header: "Header" };

type Location = keyof typeof LOCATION_LABELS;

/** The headers or params of one name. Their docs are one part, and their values another. */
interface EntryGroup {
  location: Location;
  label: string;
  docs: Omit<DocumentedEntry, "value">;
  values: string[];
}

export const getDocsPartId = (groupId: string): string => `docs ${groupId}`;
export const getValuePartId = (groupId: string): string => `value ${groupId}`;
export const getResponsePartId = (status: string): string => `response ${status}`;

/** A path param is identified by its index, so that it keeps its value under a new name. */
export function groupEntries({ path, params, headers }: EndpointFields): Map<string, EntryGroup> {
  const groups = new Map<string, EntryGroup>();
  const pathParams = buildParams(
    path,
    params.filter((param) => param.in === "path"),
    [],
  );
  const entries: (DocumentedEntry & { in: Location })[] = [
    ...pathParams,
    ...params.filter((param) => param.in === "query"),
    ...headers.map((header) => ({ ...header, in: "header" as const })),
  ];
  for (const [index, { in: location, value, ...docs }] of entries.entries()) {
    const names = { path: index, query: docs.key, header: docs.key.toLowerCase() };
    const id = `${location} ${names[location]}`;
    const label = `${LOCATION_LABELS[location]} ${docs.key}`;
    const group = groups.get(id) ?? { location, label, docs, values: [] };
    group.values.push(value);
    groups.set(id, group);
  }
  return groups;
}

function formatDocs({ location, docs }: EntryGroup): string {
  const requirement = docs.isRequired || location === "path" ? "Required" : "Optional";
  return [requirement, docs.isDeprecated && "Deprecated", docs.description]
    .filter(Boolean)
    .join(". ");
}

export function listEndpointParts(endpoint: EndpointFields): Parts {
  const parts = new Map<string, string>();
  for (const [field, value] of Object.entries(pickFields(endpoint, Object.keys(FIELD_LABELS))))
    parts.set(field, value === true ? "Yes" : String(value || ""));
  for (const [id, group] of groupEntries(endpoint)) {
    parts.set(getDocsPartId(id), formatDocs(group));
    parts.set(getValuePartId(id), group.values.join("\n"));
  }
  for (const { status, description, example } of endpoint.otherResponses)
    parts.set(getResponsePartId(status), `${status} ${description}\n${example}`.trim());
  return parts;
}

/** `current`, with the parts `partIds` as `file` has them. */
export function takeEndpointParts(
  current: EndpointFields,
  file: EndpointFields,
  partIds: readonly string[],
): EndpointFields {
  const merged = { ...current, ...pickFields(file, partIds) };
  const currentGroups = groupEntries(current);
  const fileGroups = groupEntries(file);
  const entries: Record<Location, DocumentedEntry[]> = { path: [], query: [], header: [] };
  for (const id of new Set([...currentGroups.keys(), ...fileGroups.keys()])) {
    const selectGroup = (partId: string): EntryGroup | undefined =>
      (partIds.includes(partId) ? fileGroups : currentGroups).get(id);
    const group = selectGroup(getDocsPartId(id));
    const values = selectGroup(getValuePartId(id))?.values ?? [];
    if (group) entries[group.location].push(...values.map((value) => ({ ...group.docs, value })));
  }
  const pathEntries = listPathParamNames(merged.path).map((key, index) => ({
    value: "",
    ...entries.path[index],
    key,
  }));
  const isTaken = ({ status }: { status: string }): boolean =>
    partIds.includes(getResponsePartId(status));
  const takesPart = (pattern: RegExp): boolean => partIds.some((id) => pattern.test(id));
  // A list without a taken part keeps its order.
  if (takesPart(/^\w+ header /)) merged.headers = entries.header;
  if (takesPart(/^path$|^\w+ (?:path|query) /))
    merged.params = buildParams(merged.path, pathEntries, entries.query);
  if (takesPart(/^response /)) {
    merged.otherResponses = [
      ...current.otherResponses.filter((response) => !isTaken(response)),
      ...file.otherResponses.filter(isTaken),
    ].sort((first, second) => first.status.localeCompare(second.status));
  }
  return merged;
}
