import { formatTesterPageUrl, type TestLink } from "@taptrail/core/recording/test-link";

/** A browser takes a test on the server's tester page. */
export function navigateToTest(link: TestLink): void {
  location.assign(formatTesterPageUrl(link));
}
