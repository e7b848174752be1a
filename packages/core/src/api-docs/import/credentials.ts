import type { KeyValue } from "@taptrail/protocol/entities/endpoint";
import { formatReference } from "../variables";
import type { Operation } from "./api-description";

/** A header or query param whose value refers to a variable in place of a secret. */
export interface Credential extends KeyValue {
  in: "header" | "query";
}

/** "X-API-Key" gives "{{apiKey}}". */
export function createReferenceForKey(key: string): string {
  const words = key.replace(/^x-/i, "").match(/[A-Z]+(?![a-z])|[A-Z]?[a-z\d]+/g) ?? ["secret"];
  const name = words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase())
    .join("");
  return formatReference(name.charAt(0).toLowerCase() + name.slice(1));
}

/** `Authorization: Bearer {{token}}`, `Authorization: Basic {{basicAuth}}`, and so on. */
export function createAuthorization(scheme: string, reference?: string): Credential {
  const defaultReference = createReferenceForKey(
    /^(?:bearer|token)$/i.test(scheme) ? "token" : `${scheme} auth`,
  );
  const value = `${scheme.charAt(0).toUpperCase()}${scheme.slice(1)} ${reference ?? defaultReference}`;
  return { in: "header", key: "Authorization", value };
}

export function createApiKey(
  location: string,
  key: string,
  value = createReferenceForKey(key),
): Credential {
  if (location === "cookie") return { in: "header", key: "Cookie", value: `${key}=${value}` };
  return { in: location === "query" ? "query" : "header", key, value };
}

/** A credential replaces the operation's own header or query param of that name, but for Cookie. */
export function addCredentials(
  operation: Operation,
  credentials: readonly Credential[],
): Operation {
  const listEntries = (location: Credential["in"]): KeyValue[] =>
    credentials
      .filter((credential) => credential.in === location)
      .map(({ key, value }) => ({ key, value }));
  const headers = listEntries("header");
  const params = listEntries("query").map((entry) => ({ ...entry, in: "query" as const }));
  const headerNames = headers
    .map(({ key }) => key.toLowerCase())
    .filter((name) => name !== "cookie");
  const paramNames = params.map(({ key }) => key);
  return {
    ...operation,
    headers: [
      ...headers,
      ...operation.headers.filter(({ key }) => !headerNames.includes(key.toLowerCase())),
    ],
    params: [
      ...operation.params.filter((param) => param.in === "path" || !paramNames.includes(param.key)),
      ...params,
    ],
  };
}
