import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import { parseServerUrl } from "../accounts/server-url";
import { makeStorable } from "./answers";

export interface TestLink {
  serverUrl: string;
  linkToken: string;
  /** Becomes the session's label. */
  participant?: string;
}

const WEB_LINK_PATTERN = /((?:https?:\/\/)?[^\s/<("']+)\/t\/([\w-]{16,})\/?(\?[^\s#>)"']*)?/i;
const APP_LINK_PATTERN = /taptrail:\/+t\/([\w-]{16,})\?(server=\S+)/i;
const PARTICIPANT_PLACEHOLDER = /\{participant\}|%7Bparticipant%7D/gi;

export function formatTestLink({ serverUrl, linkToken }: TestLink): string {
  return `${serverUrl}/t/${linkToken}`;
}

function formatParticipantQuery(participant: string | undefined): string {
  return participant ? `?participant=${encodeURIComponent(participant)}` : "";
}

/** Where a browser takes the test. */
export function formatTesterPageUrl(link: TestLink): string {
  return formatTestLink(link) + formatParticipantQuery(link.participant);
}

/** The server's redirect to the finishing address, which works once the session has finished. */
export function formatFinishRedirectUrl(
  serverUrl: string,
  sessionId: string,
  participant: string | undefined,
): string {
  return `${serverUrl}/sessions/${sessionId}/finish${formatParticipantQuery(participant)}`;
}

/** The app's page for a test. Prefixed with `taptrail:/`, it is the deep link. */
export function formatTestAppPath({ serverUrl, linkToken, participant }: TestLink): string {
  const path = `/t/${linkToken}?server=${encodeURIComponent(serverUrl)}`;
  return participant ? `${path}&participant=${encodeURIComponent(participant)}` : path;
}

export function formatFinishUrl(finishUrl: string, participant = ""): string {
  return finishUrl.replace(PARTICIPANT_PLACEHOLDER, encodeURIComponent(participant));
}

/** A link's `participant` as a session's label. An empty one is none. */
export function parseParticipant(text: string | null | undefined): string | undefined {
  return makeStorable(text ?? "", STUDY_LIMITS.testerLabelLength) || undefined;
}

/** Returns null unless `address` is an http or https address. */
export function createTestLink(
  address: string,
  linkToken: string,
  participant?: string | null,
): TestLink | null {
  const serverUrl = parseServerUrl(address);
  return serverUrl ? { serverUrl, linkToken, participant: parseParticipant(participant) } : null;
}

/** Finds a web or `taptrail://` test link in `text`, which may be a whole pasted message. */
export function parseTestLink(text: string): TestLink | null {
  const [, appToken, appQuery] = APP_LINK_PATTERN.exec(text) ?? [];
  const [, address, webToken, webQuery] = WEB_LINK_PATTERN.exec(text) ?? [];
  const params = new URLSearchParams(appQuery ?? webQuery);
  const participant = params.get("participant");
  if (appToken) return createTestLink(params.get("server") ?? "", appToken, participant);
  return address && webToken ? createTestLink(address, webToken, participant) : null;
}
