import { parseJson } from "@taptrail/protocol/parse-json";
import * as z from "@taptrail/protocol/zod";
import type { SettingsStore } from "@/data/services";

const ATTEMPT_KEY = "taptrail.social-attempt";

const socialAttemptSchema = z.object({
  attemptToken: z.string(),
  providerLabel: z.string(),
  returnHref: z.string(),
});

/** Stored because the page unloads, or Android may end the process, while the provider is open. */
export type SocialAttempt = z.infer<typeof socialAttemptSchema>;

export function storeSocialAttempt(store: SettingsStore, attempt: SocialAttempt): void {
  store.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
}

export function readSocialAttempt(store: SettingsStore): SocialAttempt | null {
  return parseJson(socialAttemptSchema, store.getItem(ATTEMPT_KEY) ?? "") ?? null;
}

export function clearSocialAttempt(store: SettingsStore): void {
  store.removeItem(ATTEMPT_KEY);
}
