import { ApiError } from "@taptrail/protocol/errors";
import { VERSION_LIMITS } from "@taptrail/protocol/versions";
import type { ReactNode } from "react";
import { useProjectScope, useProjectSettings } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { MissingItemPage } from "@/layout/missing-item-page";
import { Page } from "@/layout/page";
import { listTabLinks } from "@/layout/parent-links";
import { PendingState } from "@/layout/pending-page";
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
  if (isMissing) {
    return (
      <MissingItemPage
        noun="version"
        description={`It may have been deleted. A version with no name lasts ${VERSION_LIMITS.automaticDays} days.`}
        parentHref={historyHref}
        actionLabel="Show all versions"
      />
    );
  }
  return (
    <Page title={title} parents={listTabLinks(project, "history")} backHref={historyHref}>
      <PendingState {...pendingProps} />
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
