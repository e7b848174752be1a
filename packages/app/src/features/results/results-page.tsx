import { countParticipants } from "@taptrail/core/results/outcomes";
import type { Test } from "@taptrail/protocol/entities/test";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column } from "@/ui/stack";
import { EmptyState, ErrorState, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { ResultsActions } from "./results-actions";
import { useFrozenPrototype, useResults } from "./results-queries";
import { ResultsView } from "./results-view";
import { PublishedTaskCard, TestLinkCard } from "./test-details";

function NoSessions({ test }: { test: Test }): ReactNode {
  if (test.status === "closed") {
    return (
      <EmptyState
        icon={Users}
        title="Nobody took this test"
        description="It's closed. Run again makes a new draft on the current screens."
      />
    );
  }
  return (
    <RefreshableColumn>
      <Column gap={4}>
        <Text role="heading" aria-level={2} size="heading">
          Your test is live
        </Text>
        <Text tone="muted">
          Send the link to five or more people. They need no account, and their results appear here
          as they arrive.
        </Text>
      </Column>
      <TestLinkCard test={test} />
      <PublishedTaskCard test={test} />
    </RefreshableColumn>
  );
}

function ResultsBody({ test }: { test: Test }): ReactNode {
  const prototypeQuery = useFrozenPrototype(test);
  const resultsQuery = useResults(test);
  const [prototype, results] = [prototypeQuery.data, resultsQuery.data];
  if (prototype && results) {
    const { outcomeCounts, excludedCount } = results;
    const hasSessions = countParticipants(outcomeCounts) + outcomeCounts.active + excludedCount > 0;
    return hasSessions ? (
      <ResultsView study={{ test, prototype, results }} />
    ) : (
      <NoSessions test={test} />
    );
  }
  const error = prototypeQuery.error ?? resultsQuery.error;
  if (error) {
    const refetchAll = (): unknown =>
      Promise.all([prototypeQuery.refetch(), resultsQuery.refetch()]);
    return <ErrorState error={error} onRetry={refetchAll} />;
  }
  return (
    <ScrollColumn>
      <Skeleton width="60%" height={48} />
      <Skeleton height={190} />
      <Skeleton height={220} />
    </ScrollColumn>
  );
}

export function ResultsPage({ test }: { test: Test }): ReactNode {
  return (
    <Page
      title={test.title}
      subtitle="Results"
      backHref={paths.tests(test.projectId)}
      actions={<ResultsActions test={test} />}
    >
      <ResultsBody test={test} />
    </Page>
  );
}
