import {
  formatTestAppPath,
  formatTestLink,
  type TestLink,
} from "@taptrail/core/recording/test-link";
import { router } from "expo-router";

/** The CSP blocks requests to another origin, so another server's test opens on its own page. */
export function navigateToTest(link: TestLink): void {
  if (link.serverUrl === location.origin) router.push(formatTestAppPath(link));
  else location.assign(formatTestLink(link));
}
