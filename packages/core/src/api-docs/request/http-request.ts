import type { EndpointFields, HttpMethod, KeyValue } from "@taptrail/protocol/entities/endpoint";
import type { Variables } from "@taptrail/protocol/entities/environment";
import { findDynamicValue } from "../dynamic-variables";
import { collectReferences, createSubstitute, findVariable, type Substitute } from "../variables";
import { getContentType, getMediaTypeFormat, replaceContentType } from "./media-type";
import { buildRequestBody, type RequestBody } from "./request-body";
import { buildRequestUrl, getUrlTemplate } from "./request-url";
import { extractCredentials } from "./url-credentials";

/** What every snippet sends: an endpoint with an environment's variables substituted. */
export interface HttpRequest {
  method: HttpMethod;
  url: string;
  /** No two have the same name. */
  headers: KeyValue[];
  body: RequestBody | null;
}

/** Each HTTP client computes these itself, and fetch rejects or ignores a value for most. */
const TRANSPORT_HEADERS = new Set([
  "accept-encoding",
  "connection",
  "content-length",
  "expect",
  "host",
  "keep-alive",
  "transfer-encoding",
  "upgrade",
]);

/** A header or a cookie without a value is optional, and is left out. */
function resolveHeaders(headers: readonly KeyValue[], substitute: Substitute): KeyValue[] {
  const headersByName = new Map<string, KeyValue>();
  for (const header of headers) {
    const key = substitute(header.key, (text) => text.trim().replace(/[^\w.-]+/g, "-"));
    const name = key.toLowerCase();
    if (name === "" || header.value === "" || TRANSPORT_HEADERS.has(name)) continue;
    if (name === "cookie" && /^[^=;]+=$/.test(header.value)) continue;
    const value = substitute(header.value)
      .replace(/\p{Cc}+/gu, " ")
      .trim();
    const previous = headersByName.get(name);
    if (previous)
      previous.value = `${previous.value}${name === "cookie" ? ";" : ","} ${value}`.trim();
    else headersByName.set(name, { key, value });
  }
  return [...headersByName.values()];
}

function getSentBody({ method, bodyExample }: EndpointFields): string {
  return method === "GET" ? "" : bodyExample;
}

export function buildHttpRequest(endpoint: EndpointFields, variables: Variables): HttpRequest {
  const substitute = createSubstitute(variables);
  const contentType = getContentType(endpoint);
  const body = buildRequestBody(
    getSentBody(endpoint),
    getMediaTypeFormat(substitute(contentType)),
    substitute,
  );
  // The client writes a multipart Content-Type itself, because that holds the boundary.
  const sentContentType = body?.type === "multipart" ? "" : contentType;
  const headers = body ? replaceContentType(endpoint.headers, sentContentType) : endpoint.headers;
  const sentHeaders = resolveHeaders(headers, substitute);
  const { url, authorization } = extractCredentials(buildRequestUrl(endpoint, substitute));
  if (authorization && !sentHeaders.some(({ key }) => key.toLowerCase() === "authorization"))
    sentHeaders.unshift({ key: "Authorization", value: authorization });
  return { method: endpoint.method, url, headers: sentHeaders, body };
}

/** Each text of the endpoint's request that can hold `{{variables}}`. */
export function listRequestTemplates(endpoint: EndpointFields): string[] {
  const entries = [...endpoint.params, ...endpoint.headers].flatMap(({ key, value }) => [
    key,
    value,
  ]);
  return [getUrlTemplate(endpoint), ...entries, getSentBody(endpoint)];
}

/** The variables that the endpoint's request needs, and that are undefined or empty. */
export function listUnsetVariables(endpoint: EndpointFields, variables: Variables): string[] {
  const names = collectReferences(listRequestTemplates(endpoint), variables);
  return [...names].filter((name) => !findVariable(variables, name) && !findDynamicValue(name));
}
