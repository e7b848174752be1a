import { parseServerUrl } from "@taptrail/core/accounts/server-url";

/** Set when the phone app is built. Without it, Sign in asks for the team's server. */
export const DEFAULT_SERVER_URL: string | null = parseServerUrl(
  process.env.EXPO_PUBLIC_SERVER_URL ?? "",
);
