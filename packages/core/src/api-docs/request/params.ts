import type { DocumentedEntry, Param } from "@taptrail/protocol/entities/endpoint";
import { encodeLiterals } from "../variables";
import { splitOnce } from "./query-string";

/** `{name}` anywhere, or `:name` at the start of a segment. */
const PATH_PARAM_PATTERN = /\{([^{}/]+)\}|(?<=\/):([a-z_][\w-]*)/gi;

/** A placeholder without a value stays as it is. */
export function replacePathParams(
  template: string,
  findValue: (name: string) => string | undefined,
): string {
  return encodeLiterals(template, (text) =>
    text.replace(
      PATH_PARAM_PATTERN,
      (placeholder, bracedName?: string, colonName?: string) =>
        findValue(bracedName ?? colonName ?? "") || placeholder,
    ),
  );
}

export function listPathParamNames(path: string): string[] {
  const names = new Set<string>();
  replacePathParams(splitOnce(path, "?")[0], (name) => void names.add(name));
  return [...names];
}

/** One path param for each placeholder in `path`, with its value from `pathEntries`, then the query. */
export function buildParams(
  path: string,
  pathEntries: readonly DocumentedEntry[],
  queryEntries: readonly DocumentedEntry[],
): Param[] {
  const pathEntriesByKey = new Map(pathEntries.map((entry) => [entry.key, entry]));
  return [
    ...listPathParamNames(path).map((key): Param => ({
      in: "path",
      ...(pathEntriesByKey.get(key) ?? { key, value: "" }),
    })),
    ...queryEntries.map((entry): Param => ({ in: "query", ...entry })),
  ];
}
