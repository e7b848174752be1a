import { formatDay } from "@taptrail/core/text/format";
import { VERSION_LIMITS, type ProjectVersion } from "@taptrail/protocol/versions";
import type { ReactNode } from "react";
import { useProjectScope } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { ProjectPage } from "@/layout/project-page";
import { PROJECT_TABS } from "@/layout/project-tabs";
import { Card, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useIsCompact, useIsLandscapePhone } from "@/ui/density";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column } from "@/ui/stack";
import { EmptyState, ErrorState, LoadFailure, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { useSaveVersionCommand } from "./use-version-commands";
import { useVersions } from "./version-queries";
import { VersionRow } from "./version-row";

function groupByDay(versions: ProjectVersion[], now: number): [string, ProjectVersion[]][] {
  const versionsByDay = new Map<string, ProjectVersion[]>();
  for (const version of versions) {
    const day = formatDay(Date.parse(version.createdAt), now);
    versionsByDay.set(day, [...(versionsByDay.get(day) ?? []), version]);
  }
  return [...versionsByDay];
}

function VersionList(): ReactNode {
  const query = useVersions();
  const { data: versions, error, refetch } = query;
  const now = useNow();
  if (!versions && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!versions) {
    return (
      <ScrollColumn>
        <Column>
          <Skeleton width={64} height={16} />
          <Skeleton height={300} />
        </Column>
      </ScrollColumn>
    );
  }
  if (versions.length === 0) {
    return (
      <EmptyState
        icon={PROJECT_TABS.history.icon}
        title="No versions yet"
        description="A version is saved before every update of images, and whenever an editor names one. You can compare it with now, and play it."
      />
    );
  }
  return (
    <ScrollColumn>
      {error && <LoadFailure subject="all versions" onRetry={refetch} />}
      {groupByDay(versions, now).map(([day, dayVersions]) => (
        <LabeledGroup key={day} title={day}>
          <Card>
            {dayVersions.map((version) => (
              <VersionRow key={version.id} version={version} />
            ))}
          </Card>
        </LabeledGroup>
      ))}
      {query.hasNextPage && (
        <Button
          label="Show older versions"
          isPending={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <Text size="small" tone="muted" isCentered>
        A named version is kept until it is deleted. The others last {VERSION_LIMITS.automaticDays}{" "}
        days.
      </Text>
    </ScrollColumn>
  );
}

export function HistoryPage(): ReactNode {
  const projectId = useProjectScope().id;
  const isLandscape = useIsLandscapePhone();
  // An upright phone has no tab for History, and pushes it from the menu.
  const isPushed = useIsCompact() && !isLandscape;
  const saveCommand = useSaveVersionCommand();
  const saveButton = saveCommand && (
    <Button
      variant={isPushed ? "primary" : "secondary"}
      icon={saveCommand.icon}
      label={saveCommand.label}
      fill={isPushed}
      onPress={saveCommand.run}
    />
  );
  return isPushed ? (
    <Page title="History" backHref={paths.project(projectId)} dock={saveButton}>
      <VersionList />
    </Page>
  ) : (
    <ProjectPage tab="history" actions={!isLandscape && saveButton} dock={saveButton}>
      <VersionList />
    </ProjectPage>
  );
}
