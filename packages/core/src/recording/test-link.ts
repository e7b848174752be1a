import { parseServerUrl } from "../accounts/server-url";

export interface TestLink {
  serverUrl: string;
  linkToken: string;
}

const WEB_LINK_PATTERN = /((?:https?:\/\/)?[^\s/<("']+)\/t\/([\w-]{16,})/i;
const APP_LINK_PATTERN = /taptrail:\/+t\/([\w-]{16,})\?(server=\S+)/i;

export function formatTestLink({ serverUrl, linkToken }: TestLink): string {
  return `${serverUrl}/t/${linkToken}`;
}

/** The app's page for a test. Prefixed with `taptrail:/`, it is the deep link. */
export function formatTestAppPath({ serverUrl, linkToken }: TestLink): string {
  return `/t/${linkToken}?server=${encodeURIComponent(serverUrl)}`;
}

/** Returns null unless `address` is an http or https address. */
export function createTestLink(address: string, linkToken: string): TestLink | null {
  const serverUrl = parseServerUrl(address);
  return serverUrl ? { serverUrl, linkToken } : null;
}

/** Finds a web or `taptrail://` test link in `text`, which may be a whole pasted message. */
export function parseTestLink(text: string): TestLink | null {
  const [, appToken, query] = APP_LINK_PATTERN.exec(text) ?? [];
  if (appToken) return createTestLink(new URLSearchParams(query).get("server") ?? "", appToken);
  const [, address, webToken] = WEB_LINK_PATTERN.exec(text) ?? [];
  return address && webToken ? createTestLink(address, webToken) : null;
}
