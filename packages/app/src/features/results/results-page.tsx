import { getNumberedTaskLabel } from "@taptrail/core/results/task-findings";
import type { Test } from "@taptrail/protocol/entities/test";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useTestCommands } from "@/features/tests/use-test-commands";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { ScrollColumn } from "@/ui/scroll-column";
import { EmptyState, ErrorState, Skeleton } from "@/ui/states";
import { Headline } from "./headline";
import { ResultsActions } from "./results-actions";
import { RESULTS_WIDTH } from "./results-tabs";
import { CompareRoundsPage } from "./rounds/compare-page";
import { StudyButtons } from "./study-buttons";
import { StudyView } from "./study-view";
import { PublishedTaskCard, TestLinkCard } from "./test-details";
import { useSection } from "./use-section";
import { useStudy } from "./use-study";

function NoSessions({ test }: { test: Test }): ReactNode {
  const { runAgain } = useTestCommands(test);
  if (test.status === "closed") {
    return (
      <EmptyState
        icon={Users}
        title="Nobody took this test"
        description="It's closed. A new round starts as a draft on the current screens."
      >
        {runAgain && <Button variant="primary" label={runAgain.label} onPress={runAgain.run} />}
        <StudyButtons test={test} isEmpty />
      </EmptyState>
    );
  }
  return (
    <RefreshableColumn>
      <Headline
        title="Your test is live"
        description="Send the link to five or more people. They need no account, and their results appear here as they arrive."
      />
      <TestLinkCard test={test} />
      <PublishedTaskCard test={test} />
      <StudyButtons test={test} isEmpty />
    </RefreshableColumn>
  );
}

function ResultsBody({ test }: { test: Test }): ReactNode {
  const { study, error, refetch } = useStudy(test);
  if (study) {
    const hasSessions = study.results.sessionCount + study.results.excludedCount > 0;
    return hasSessions ? <StudyView study={study} /> : <NoSessions test={test} />;
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <ScrollColumn width={RESULTS_WIDTH}>
      <Skeleton width="60%" height={48} />
      <Skeleton height={190} />
      <Skeleton height={220} />
    </ScrollColumn>
  );
}

export function ResultsPage({ test }: { test: Test }): ReactNode {
  const { section, task } = useSection(test);
  const project = useProjectSettings();
  const pushedTask = useIsCompact() && task;
  if (section === "compare") return <CompareRoundsPage test={test} />;
  return (
    <Page
      title={pushedTask ? getNumberedTaskLabel(pushedTask) : test.title}
      parents={listTabLinks(project, "tests")}
      backHref={pushedTask ? paths.test(test.projectId, test.id) : paths.tests(test.projectId)}
      actions={!pushedTask && <ResultsActions test={test} />}
    >
      <ResultsBody test={test} />
    </Page>
  );
}
