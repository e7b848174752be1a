import type { EndpointFields, Param } from "@taptrail/protocol/entities/endpoint";
import { BASE_VARIABLE, encodeLiterals, formatReference, type Substitute } from "../variables";
import { replacePathParams } from "./params";
import { encodeComponent, formatQueryString, splitOnce } from "./query-string";

const ORIGIN_PATTERN = /^[a-z][a-z\d+.-]*:\/\/[^/?]*/i;
const LOOPBACK_PATTERN = /^(?:localhost|127\.0\.0\.1)(?:[:/]|$)/;
const LEADING_REFERENCE_PATTERN = /^\{\{[^{}]+\}\}/;
/** Braces are kept, so that a path param without a value stays readable. */
const UNSAFE_URL_PATTERN = /%(?![\da-f]{2})|[^\w%.~!$&()*+,;=:@/?{}-]+/gi;

/** The path with its prefix. A path that starts with a variable or a scheme has none. */
export function getUrlTemplate({ path, server }: Pick<EndpointFields, "path" | "server">): string {
  if (path.startsWith("{{") || ORIGIN_PATTERN.test(path)) return path;
  const prefix = server.replace(/\/$/, "") || formatReference(BASE_VARIABLE);
  return path.startsWith("/") ? prefix + path : `${prefix}/${path}`;
}

/** A leading variable holds a URL. Any other holds data, in which only "/" and ":" keep their meaning. */
function resolvePath(template: string, params: readonly Param[], substitute: Substitute): string {
  const leadingReference = LEADING_REFERENCE_PATTERN.exec(template)?.[0] ?? "";
  const remainder = replacePathParams(template.slice(leadingReference.length), (name) => {
    const param = params.find((candidate) => candidate.in === "path" && candidate.key === name);
    return param && encodeComponent(substitute(param.value));
  });
  const prefix = substitute(leadingReference).trim();
  const suffix = substitute(remainder, (value) => value.replace(/[%?#{}]/g, encodeComponent));
  return (suffix.startsWith("/") ? prefix.replace(/\/$/, "") : prefix) + suffix;
}

function addScheme(url: string): string {
  if (ORIGIN_PATTERN.test(url) || url.startsWith("{{") || url.startsWith("/")) return url;
  return `${LOOPBACK_PATTERN.test(url) ? "http" : "https"}://${url}`;
}

/** The percent-encoded URL. A query param without a value is optional, and is left out. */
export function buildRequestUrl(endpoint: EndpointFields, substitute: Substitute): string {
  const [template] = splitOnce(getUrlTemplate(endpoint), "#");
  const [pathTemplate, queryTemplate] = splitOnce(template, "?");
  const queryParams = endpoint.params
    .filter((param) => param.in === "query" && param.value !== "")
    .map(({ key, value }) => ({ key: substitute(key), value: substitute(value) }));
  const [path, prefixQuery] = splitOnce(
    resolvePath(pathTemplate, endpoint.params, substitute),
    "?",
  );
  const query = [
    prefixQuery,
    substitute(queryTemplate, encodeComponent),
    formatQueryString(queryParams),
  ]
    .filter(Boolean)
    .join("&");

  const url = addScheme(query ? `${path}?${query}` : path);
  const origin = ORIGIN_PATTERN.exec(url)?.[0] ?? "";
  return (
    origin +
    encodeLiterals(url.slice(origin.length), (text) =>
      text.replace(UNSAFE_URL_PATTERN, encodeComponent),
    )
  );
}
