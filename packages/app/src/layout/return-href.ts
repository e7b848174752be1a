import { useLocalSearchParams } from "expo-router";
import { paths } from "@/data/paths";
import { preferenceStore } from "@/platform/preference-store";

/** A path inside the app. It excludes "//host" and "/\host", which browsers read as another site. */
const APP_PATH_PATTERN = /^\/[a-z]/;

/** The URL of Sign in that leads back to `requestedHref`. */
export function getSignInHref(requestedHref: string): string {
  // Settings is where people sign out, and not where the next user expects to start.
  const canReturn =
    APP_PATH_PATTERN.test(requestedHref) && !requestedHref.startsWith(paths.settings);
  return canReturn ? `${paths.signIn}?next=${encodeURIComponent(requestedHref)}` : paths.signIn;
}

/** Where Sign in goes once there are credentials. */
export function useReturnHref(): string {
  const { next } = useLocalSearchParams();
  return typeof next === "string" && APP_PATH_PATTERN.test(next) ? next : "/";
}

const RETURN_HREF_KEY = "taptrail.return-href";

/** A mailed link opens in a new tab, which reads `href` from the device. */
export function storeReturnHref(href: string): void {
  preferenceStore.setItem(RETURN_HREF_KEY, href);
}

export function readReturnHref(): string {
  return preferenceStore.getItem(RETURN_HREF_KEY) ?? "/";
}

export function clearReturnHref(): void {
  preferenceStore.removeItem(RETURN_HREF_KEY);
}
