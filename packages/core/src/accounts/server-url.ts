import { normalizeLinkUrl } from "@taptrail/protocol/link-url";

/** The origin of a typed address or of any pasted link to the server, or null. A bare host gets https. */
export function parseServerUrl(text: string): string | null {
  const url = normalizeLinkUrl(text);
  return url && /^https?:/i.test(url) ? new URL(url).origin : null;
}
