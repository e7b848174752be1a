import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { ResultsPage } from "@/features/results/results-page";
import { MissingTestPage } from "./missing-test-page";
import { ReadOnlyDraftPage } from "./read-only-draft-page";
import { TestEditor } from "./test-editor";
import { useRouteTest } from "./use-route-test";

/** The editor for a new test or a draft, and the results from publishing on. */
export function TestPage(): ReactNode {
  const params = useLocalSearchParams<{ testId: string; new?: string }>();
  const { testId } = params;
  const testTable = useProject((view) => view.tables.test);
  const canEdit = usePermission("content.write");
  const test = useRouteTest();
  const isNew = canEdit && params.new !== undefined && !testTable.has(testId);
  if (test?.status === "draft" && !canEdit) return <ReadOnlyDraftPage test={test} />;
  if (isNew || test?.status === "draft")
    return <TestEditor key={testId} testId={testId} test={test} />;
  return test ? <ResultsPage key={testId} test={test} /> : <MissingTestPage />;
}
