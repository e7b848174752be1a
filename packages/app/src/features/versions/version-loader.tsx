import { ApiError } from "@taptrail/protocol/errors";
import { VERSION_LIMITS } from "@taptrail/protocol/versions";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useProjectScope, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { Page } from "@/layout/page";
import { PendingState } from "@/layout/pending-page";
import { Button } from "@/ui/controls/button";
import { EmptyState } from "@/ui/states";
import { useVersion, type LoadedVersion } from "./version-queries";

interface PendingVersionPageProps {
  title: string;
  isMissing: boolean;
  error: unknown;
  onRetry(): void;
}

export function PendingVersionPage({
  title,
  isMissing,
  ...pendingProps
}: PendingVersionPageProps): ReactNode {
  const project = useProjectSettings();
  const historyHref = paths.history(project.id);
  return (
    <Page title={title} subtitle={project.name} backHref={historyHref}>
      {isMissing ? (
        <EmptyState
          icon={SearchX}
          title="This version isn't available"
          description={`It may have been deleted. A version with no name lasts ${VERSION_LIMITS.automaticDays} days.`}
        >
          <Button label="Go to History" onPress={() => router.dismissTo(historyHref)} />
        </EmptyState>
      ) : (
        <PendingState {...pendingProps} />
      )}
    </Page>
  );
}

interface VersionLoaderProps {
  /** The title of the page that is shown until the version has loaded. */
  title: string;
  versionId: string;
  children(loaded: LoadedVersion): ReactNode;
}

export function VersionLoader({ title, versionId, children }: VersionLoaderProps): ReactNode {
  const projectId = useProjectScope().id;
  const { data, error, refetch } = useVersion(versionId);
  const isDeleted = error instanceof ApiError && error.code === "not_found";
  const isMissing = isDeleted || (data !== undefined && data.version.projectId !== projectId);
  if (data && !isMissing) return children(data);
  return <PendingVersionPage title={title} isMissing={isMissing} error={error} onRetry={refetch} />;
}
