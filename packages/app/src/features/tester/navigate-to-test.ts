import { formatTestAppPath, type TestLink } from "@taptrail/core/recording/test-link";
import { router } from "expo-router";

export function navigateToTest(link: TestLink): void {
  router.push(formatTestAppPath(link));
}
