import { HTTP_METHODS, type Endpoint } from "@taptrail/protocol/entities/endpoint";
import { createTextMatcher } from "../text/search";
import { formatEndpoint } from "./endpoint";

const tagCollator = new Intl.Collator("en", { numeric: true });

export interface EndpointGroup {
  /** Empty for the last group, which holds the endpoints that have no tag. */
  tag: string;
  endpoints: Endpoint[];
}

function compareEndpoints(first: Endpoint, second: Endpoint): number {
  if (first.path !== second.path) return first.path < second.path ? -1 : 1;
  return HTTP_METHODS.indexOf(first.method) - HTTP_METHODS.indexOf(second.method);
}

function compareGroups(first: EndpointGroup, second: EndpointGroup): number {
  const untaggedLast = Number(first.tag === "") - Number(second.tag === "");
  return untaggedLast || tagCollator.compare(first.tag, second.tag);
}

/** Groups by tag, ignoring its case, and sorts each group by path and method. */
export function groupEndpoints(endpoints: readonly Endpoint[]): EndpointGroup[] {
  const groups = new Map<string, EndpointGroup>();
  for (const endpoint of [...endpoints].sort(compareEndpoints)) {
    const key = endpoint.tag.toLowerCase();
    const group = groups.get(key) ?? { tag: endpoint.tag, endpoints: [] };
    group.endpoints.push(endpoint);
    groups.set(key, group);
  }
  return [...groups.values()].sort(compareGroups);
}

/** Keeps the endpoints that match `query` and are not in `excludedIds`. Drops emptied groups. */
export function filterGroups(
  groups: readonly EndpointGroup[],
  query: string,
  excludedIds?: ReadonlySet<string>,
): EndpointGroup[] {
  const matchesQuery = createTextMatcher(query);
  const isIncluded = (endpoint: Endpoint): boolean =>
    !excludedIds?.has(endpoint.id) &&
    matchesQuery(`${formatEndpoint(endpoint)} ${endpoint.summary} ${endpoint.tag}`);
  return groups
    .map(({ tag, endpoints }) => ({ tag, endpoints: endpoints.filter(isIncluded) }))
    .filter((group) => group.endpoints.length > 0);
}
