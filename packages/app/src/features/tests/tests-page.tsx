import { listLiveRows } from "@taptrail/core/documents/document";
import {
  countCompleted,
  countParticipants,
  createOutcomeCounts,
} from "@taptrail/core/results/outcomes";
import { groupRounds } from "@taptrail/core/studies/rounds";
import { listTasks } from "@taptrail/core/studies/steps";
import { formatCount, formatDay, formatPercent } from "@taptrail/core/text/format";
import type { Test } from "@taptrail/protocol/entities/test";
import type { OutcomeCounts } from "@taptrail/protocol/results";
import { router } from "expo-router";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { OutcomeBar } from "@/features/results/outcome-marks";
import { useTestOutcomes } from "@/features/results/results-queries";
import { SmallThumbnail } from "@/features/screen-picker/small-thumbnail";
import { ProjectPage } from "@/layout/project-page";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { generateId } from "@/platform/generate-id";
import { Card, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import { PlainView } from "@/ui/plain-view";
import { Column } from "@/ui/stack";
import { EmptyState, LoadFailure } from "@/ui/states";
import { useNow } from "@/ui/use-now";
import { StatusPill } from "./status-pill";
import { useTestCommands } from "./use-test-commands";

/** `counts` is undefined while the outcomes are unknown. */
function describeTest(test: Test, counts?: OutcomeCounts): string {
  if (test.status === "draft") return "Not published yet";
  if (!counts) return "Published";
  const [total, completed] = [countParticipants(counts), countCompleted(counts)];
  if (total === 0)
    return counts.active > 0 ? `${counts.active} in progress` : "No participants yet";
  const result = test.goalScreenId
    ? `${formatPercent(completed / total)} success`
    : `${completed} completed`;
  // The counts are the first task's, which says too little about a test with several.
  const taskCount = listTasks(test.steps).length;
  return `${formatCount(total, "participant")} · ${taskCount > 1 ? formatCount(taskCount, "task") : result}`;
}

function describeRound({ round, publishedAt }: Test, now: number): string {
  return `Round ${round}${publishedAt ? ` · ${formatDay(Date.parse(publishedAt), now)}` : ""}`;
}

interface TestRowProps {
  test: Test;
  /** All rounds of the test, the latest first. */
  rounds: Test[];
  counts?: OutcomeCounts;
}

function TestRow({ test, rounds, counts }: TestRowProps): ReactNode {
  const now = useNow();
  const hasRounds = rounds.length > 1 || test.round > 1;
  const isCompact = useIsCompact();
  const startScreen = useProject((view) => view.screensById.get(test.startScreenId ?? ""));
  const commands = Object.values(useTestCommands(test));
  return (
    <CardRow
      title={test.title}
      description={`${hasRounds ? `${describeRound(test, now)}\n` : ""}${describeTest(test, counts)}`}
      leading={!isCompact && startScreen && <SmallThumbnail image={startScreen} />}
      detail={
        <>
          {counts && !isCompact && listTasks(test.steps).length === 1 && (
            <PlainView style={{ width: 96 }}>
              <OutcomeBar counts={counts} />
            </PlainView>
          )}
          <PlainView style={{ minWidth: isCompact ? 0 : 56, alignItems: "flex-end" }}>
            <StatusPill test={test} />
          </PlainView>
        </>
      }
      actions={commands.length > 0 && <MenuButton title={test.title} commands={commands} />}
      onPress={() => router.push(paths.test(test.projectId, test.id))}
    />
  );
}

function TestList({ tests }: { tests: Test[] }): ReactNode {
  const { data: countsByTestId, error, refetch } = useTestOutcomes();
  return (
    <RefreshableColumn>
      {error && !countsByTestId && <LoadFailure subject="the participants" onRetry={refetch} />}
      <Column gap={12}>
        {groupRounds(tests).map(({ seriesId, rounds }) => (
          <Card key={seriesId}>
            {rounds.map((test) => (
              <TestRow
                key={test.id}
                test={test}
                rounds={rounds}
                counts={countsByTestId && (countsByTestId[test.id] ?? createOutcomeCounts())}
              />
            ))}
          </Card>
        ))}
      </Column>
    </RefreshableColumn>
  );
}

export function TestsPage(): ReactNode {
  const project = useProjectSettings();
  const testTable = useProject((view) => view.tables.test);
  const isCompact = useIsCompact();
  const canEdit = usePermission("content.write");
  const tests = listLiveRows(testTable).sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  const openNewTest = (): void => router.push(paths.newTest(project.id, generateId()));
  const newButton = canEdit && (
    <Button icon={Plus} label="New test" fill={isCompact} onPress={openNewTest} />
  );
  return (
    <ProjectPage tab="tests" actions={!isCompact && newButton} dock={newButton}>
      {tests.length > 0 ? (
        <TestList tests={tests} />
      ) : (
        <RefreshableColumn>
          <EmptyState
            icon={FlaskConical}
            title="No tests yet"
            description={
              canEdit
                ? "Give people a task and a link. You'll see who got there, where the others got stuck, and why."
                : "When an editor runs a usability test, its results appear here."
            }
          >
            {canEdit && <Button label="Write a task" onPress={openNewTest} />}
          </EmptyState>
        </RefreshableColumn>
      )}
    </ProjectPage>
  );
}
