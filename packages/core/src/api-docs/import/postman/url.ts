import type { KeyValue, Param } from "@taptrail/protocol/entities/endpoint";
import { decodeComponent, parseQueryString, splitOnce } from "../../request/query-string";
import { buildParams } from "../../request/params";
import { isRecord, lenientTextSchema } from "../lenient-schemas";
import type { PostmanUrl } from "./schemas";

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

/** A disabled param stays in the docs without its value, so that snippets leave it out. */
function readQuery(url: PostmanUrl, rawQuery: string): KeyValue[] {
  if (url.query.length === 0) return parseQueryString(rawQuery);
  return url.query
    .filter(({ key }) => key !== "")
    .map(({ key, value, disabled }) => ({
      key: decodeComponent(key),
      value: disabled ? "" : decodeComponent(value.replaceAll("+", " ")),
    }));
}

export function readPostmanUrl(url: PostmanUrl): Location & { params: Param[] } {
  const [rawLocation, rawQuery] = splitOnce(splitOnce(url.raw.trim(), "#")[0], "?");
  const location = readLocation(url, rawLocation);
  const path = location.path.replace(/\/:([^/]+)/g, "/{$1}");
  return {
    // Drops `user:password@`.
    server: location.server.replace(/(?<=^|\/\/)[^/]*@/, ""),
    path,
    params: buildParams(path, url.variable, readQuery(url, rawQuery)),
  };
}
