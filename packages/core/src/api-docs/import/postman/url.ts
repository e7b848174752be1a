import type { DocumentedEntry, Param } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { decodeComponent, parseQueryString, splitOnce } from "../../request/query-string";
import { buildParams } from "../../request/params";
import { findVariable, splitTemplate } from "../../variables";
import { isRecord, lenientTextSchema } from "../lenient-schemas";
import { readDocumentedEntry, type PostmanUrl } from "./schemas";

interface Location {
  /** The scheme and host, or a variable such as `{{baseUrl}}`. */
  server: string;
  /** Empty when the request has no URL. */
  path: string;
}

function joinSegments(segments: unknown, separator: string): string {
  return [segments]
    .flat()
    .map((segment) => lenientTextSchema.parse(isRecord(segment) ? segment.value : segment))
    .join(separator);
}

function readLocation(url: PostmanUrl, rawLocation: string): Location {
  const host = joinSegments(url.host, ".");
  const path =
    typeof url.path === "string" ? url.path.replace(/^\//, "") : joinSegments(url.path, "/");
  if (host || path) {
    return {
      server: (url.protocol && `${url.protocol}://`) + host + (url.port && `:${url.port}`),
      path: `/${path}`,
    };
  }
  const server = /^(?:[^/]*:\/\/)?[^/]*/.exec(rawLocation)?.[0] ?? "";
  return { server, path: rawLocation && (rawLocation.slice(server.length) || "/") };
}

/** In `{{url}}pots` the variable ends with a slash, so `pots` starts the path and is not the host. */
function splitAfterVariable({ server, path }: Location, variables: Variables): Location {
  const [first] = splitTemplate(server);
  if (!first?.variableName || first.text === server) return { server, path };
  const remainder = server.slice(first.text.length);
  const value = findVariable(variables, first.variableName);
  const startsPath = value
    ? /[^/]\/$/.test(value)
    : /^[a-z][\w-]*(?:\.(?:aspx?|json|php))?$/i.test(remainder);
  if (!startsPath) return { server, path };
  return { server: first.text, path: `/${remainder}${path === "/" ? "" : path}` };
}

/** Postman ends a path variable at the first dot, so `:id.json` is `{id}.json`. */
function convertPathVariables(path: string, { variable }: PostmanUrl): string {
  return path.replace(/\/:([^/.]+)([^/]*)/g, (_match, name: string, suffix: string) =>
    variable.some(({ key }) => key === name + suffix)
      ? `/{${name}${suffix}}`
      : `/{${name}}${suffix}`,
  );
}

/** A disabled param stays in the docs without its value, so that snippets leave it out. */
function readQuery(url: PostmanUrl, rawQuery: string): DocumentedEntry[] {
  if (url.query.length === 0) return parseQueryString(rawQuery);
  return url.query
    .filter(({ key }) => key !== "")
    .map((entry) =>
      readDocumentedEntry({
        ...entry,
        key: decodeComponent(entry.key),
        value: entry.disabled ? "" : decodeComponent(entry.value.replaceAll("+", " ")),
      }),
    );
}

export function readPostmanUrl(
  url: PostmanUrl,
  variables: Variables,
): Location & { params: Param[]; hasCredentials: boolean } {
  const [rawLocation, rawQuery] = splitOnce(splitOnce(url.raw.trim(), "#")[0], "?");
  const location = splitAfterVariable(readLocation(url, rawLocation), variables);
  const path = convertPathVariables(location.path, url);
  const pathEntries = url.variable.map((entry) =>
    readDocumentedEntry({
      ...entry,
      description: entry.description.replace(/^\(Required\) ?/, ""),
    }),
  );
  return {
    // Drops `user:password@`.
    server: location.server.replace(/(?<=^|\/\/)[^/]*@/, ""),
    hasCredentials: location.server.includes("@"),
    path,
    params: buildParams(path, pathEntries, readQuery(url, rawQuery)),
  };
}
