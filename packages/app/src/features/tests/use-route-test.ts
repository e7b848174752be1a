import { findLiveRow } from "@taptrail/core/documents/document";
import type { Test } from "@taptrail/protocol/entities/test";
import { useLocalSearchParams } from "expo-router";
import { useProject } from "@/data/page-scope";

/** The test that the route's `testId` names, unless it is missing or deleted. */
export function useRouteTest(): Test | undefined {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return useProject((view) => findLiveRow(view.tables.test, testId));
}
