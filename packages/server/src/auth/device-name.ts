import Bowser from "bowser";

const MAX_USER_AGENT_LENGTH = 300;

/** "Chrome on macOS". */
export function describeUserAgent(userAgent: string | undefined): string {
  const parsed = userAgent ? Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH)) : null;
  return [parsed?.browser.name, parsed?.os.name].filter(Boolean).join(" on ") || "Unknown device";
}
