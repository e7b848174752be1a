import { listReferences } from "../variables";
import { decodeComponent } from "./query-string";

const USERINFO_PATTERN = /^([a-z][a-z\d+.-]*:\/\/)([^/?]*)@/i;

/** fetch refuses a URL with `user:password@`, so every snippet sends that as Basic authorization. */
export function extractCredentials(url: string): { url: string; authorization: string | null } {
  const [prefix, scheme = "", userinfo = ""] = USERINFO_PATTERN.exec(url) ?? [];
  if (prefix === undefined) return { url, authorization: null };
  const credentials = decodeComponent(userinfo.includes(":") ? userinfo : `${userinfo}:`);
  const bytes = Array.from(new TextEncoder().encode(credentials), (byte) =>
    String.fromCharCode(byte),
  );
  // An unset variable stays readable.
  const encodedCredentials =
    listReferences(credentials).length > 0 ? credentials : btoa(bytes.join(""));
  return { url: scheme + url.slice(prefix.length), authorization: `Basic ${encodedCredentials}` };
}
