import { describeParticipation } from "@taptrail/core/results/participation";
import { getTaskLabel } from "@taptrail/core/results/task-findings";
import type { Test } from "@taptrail/protocol/entities/test";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactNode } from "react";
import { Page } from "@/layout/page";
import { getTestLink } from "@/layout/parent-links";
import { PendingState } from "@/layout/pending-page";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { Card, CardRow } from "@/ui/card";
import { Select } from "@/ui/controls/select";
import { EmptyState } from "@/ui/states";
import { Text } from "@/ui/text";
import { listTaskStudies, type Study, type TaskStudy } from "../study";
import { useStudy } from "../use-study";
import { TaskComparison } from "./task-comparison";
import { usePreviousRound, usePublishedRounds } from "./use-rounds";

function findSameTask(study: Study, { task }: TaskStudy): TaskStudy | undefined {
  return listTaskStudies(study).find((candidate) => candidate.task.id === task.id);
}

function RoundComparison({ earlier, later }: { earlier: Test; later: Test }): ReactNode {
  const queries = [useStudy(earlier), useStudy(later)] as const;
  const [{ study: baseline }, { study }] = queries;
  if (!baseline || !study) {
    const error = queries.find((query) => query.error)?.error;
    return (
      <PendingState error={error} onRetry={() => queries.forEach((query) => query.refetch())} />
    );
  }
  const unpairedTasks = [
    ...listTaskStudies(study).filter((taskStudy) => !findSameTask(baseline, taskStudy)),
    ...listTaskStudies(baseline).filter((taskStudy) => !findSameTask(study, taskStudy)),
  ];
  return (
    <RefreshableColumn>
      <Card>
        {[baseline, study].map(({ test, results }) => (
          <CardRow
            key={test.id}
            title={`Round ${test.round}`}
            description={describeParticipation(results)}
          />
        ))}
      </Card>
      {listTaskStudies(study).map((taskStudy) => {
        const baselineTask = findSameTask(baseline, taskStudy);
        return (
          baselineTask && (
            <TaskComparison key={taskStudy.task.id} study={taskStudy} baseline={baselineTask} />
          )
        );
      })}
      {unpairedTasks.map(({ task, test }) => (
        <Text key={task.id} tone="muted">
          {`“${getTaskLabel(task)}” is only in round ${test.round}.`}
        </Text>
      ))}
    </RefreshableColumn>
  );
}

/** Compares `test` with another of its rounds: at first, the one before it. */
export function CompareRoundsPage({ test }: { test: Test }): ReactNode {
  const otherRounds = usePublishedRounds(test).filter(({ id }) => id !== test.id);
  const [otherId, setOtherId] = useState(usePreviousRound(test)?.id);
  const other = otherRounds.find(({ id }) => id === otherId) ?? otherRounds[0];
  const testLink = getTestLink(test);
  const roundSelect = otherRounds.length > 1 && (
    <Select
      label="Compare with"
      options={otherRounds.map(({ id, round }) => ({ value: id, label: `Round ${round}` }))}
      value={other?.id ?? null}
      onChange={(id) => setOtherId(id)}
    />
  );
  return (
    <Page
      title="Compare rounds"
      parents={[testLink]}
      backHref={testLink.href}
      actions={roundSelect}
    >
      {other ? (
        <RoundComparison
          key={other.id}
          earlier={other.round < test.round ? other : test}
          later={other.round < test.round ? test : other}
        />
      ) : (
        <EmptyState
          icon={Repeat}
          title="This test has one round"
          description="Choose Run again, and publish the draft, to have another to compare."
        />
      )}
    </Page>
  );
}
