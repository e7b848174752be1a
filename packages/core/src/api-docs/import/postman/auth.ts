import { isSecretName } from "../../secrets/recognize";
import { isReference, type SecretFilter } from "../../secrets/secret-filter";
import { createApiKey, createAuthorization, type Credential } from "../credentials";
import { isRecord, lenientTextSchema } from "../lenient-schemas";
import { entryListSchema, type PostmanAuth } from "./schemas";

const SCHEMES_BY_AUTH_TYPE = new Map([
  ["awsv4", "AWS4-HMAC-SHA256"],
  ["basic", "Basic"],
  ["digest", "Digest"],
  ["hawk", "Hawk"],
  ["ntlm", "NTLM"],
  ["oauth1", "OAuth"],
]);

/** v2.1 lists an auth type's settings as entries, and v2.0 as an object. */
function readSettings(settings: unknown): Map<string, string> {
  const entries = isRecord(settings)
    ? Object.entries(settings).map(([key, value]) => ({ key, value }))
    : settings;
  return new Map(entryListSchema.parse(entries).map(({ key, value }) => [key, value]));
}

/** The credentials of a collection, folder or request. No literal value of `auth` is copied. */
export function readPostmanAuth(
  auth: PostmanAuth,
  inheritedCredentials: Credential[],
  secrets: SecretFilter,
): Credential[] {
  const type = lenientTextSchema.parse(auth.type);
  if (type === "" || type === "inherit") return inheritedCredentials;
  if (type === "noauth") return [];

  const settings = readSettings(auth[type]);
  for (const [key, value] of settings) {
    if (key === "value" || isSecretName(key)) secrets.markSecret(value);
  }
  const scheme = SCHEMES_BY_AUTH_TYPE.get(type);
  if (scheme) return [createAuthorization(scheme)];

  const secret =
    settings.get("token") ?? settings.get("accessToken") ?? settings.get("value") ?? "";
  const reference = isReference(secret.replace(/^(?:bearer|token) /i, "")) ? secret : undefined;
  return type === "apikey"
    ? [createApiKey(settings.get("in") ?? "header", settings.get("key") || "X-API-Key", reference)]
    : [createAuthorization("Bearer", reference)];
}
