import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { ApiError } from "@taptrail/protocol/errors";
import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { OrgContext, ProjectContext } from "@/data/page-scope";
import { useDocument } from "@/data/use-document";
import { useOrgs } from "@/data/use-orgs";
import { useCacheProjectImages } from "@/features/images/use-image-cache";
import { EmptyState } from "@/ui/states";
import { usePreloadDeferredPages } from "./deferred-page";
import { HomeButton } from "./fallback-pages";
import { Page } from "./page";
import { PendingPage } from "./pending-page";

export function UnavailablePage({ noun }: { noun: string }): ReactNode {
  return (
    <Page title="Not available" backHref="/">
      <EmptyState
        icon={SearchX}
        title={`This ${noun} isn't available`}
        description="It may have been deleted, or you may not have access to it."
      >
        <HomeButton />
      </EmptyState>
    </Page>
  );
}

function OrgProvider({ orgId, children }: { orgId: string; children: ReactNode }): ReactNode {
  const { data: orgs, error, isFetching, refetch } = useOrgs();
  const org = orgs?.find(({ id }) => id === orgId);
  if (org) return <OrgContext value={org}>{children}</OrgContext>;
  return orgs && !isFetching ? (
    <UnavailablePage noun="organisation" />
  ) : (
    <PendingPage error={error} onRetry={refetch} />
  );
}

function ProjectProvider({
  view,
  children,
}: {
  view: ProjectView;
  children: ReactNode;
}): ReactNode {
  useCacheProjectImages(view);
  return <ProjectContext value={view}>{children}</ProjectContext>;
}

/** Renders `children` once the org in the route's `orgId` has loaded. */
export function OrgScope({ children }: { children: ReactNode }): ReactNode {
  const { orgId } = useLocalSearchParams<{ orgId: string }>();
  return <OrgProvider orgId={orgId}>{children}</OrgProvider>;
}

/** Renders `children` once the project in the route's `projectId`, and its org, have loaded. */
export function ProjectScope({ children }: { children: ReactNode }): ReactNode {
  usePreloadDeferredPages();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { document, error, refetch } = useDocument({ kind: "project", id: projectId });
  const view = document && selectProjectView(document);
  const isDenied = error instanceof ApiError && error.status < 500;
  if (!view)
    return document || isDenied ? (
      <UnavailablePage noun="project" />
    ) : (
      <PendingPage error={error} onRetry={refetch} />
    );
  return (
    <OrgProvider orgId={view.project.orgId}>
      <ProjectProvider view={view}>{children}</ProjectProvider>
    </OrgProvider>
  );
}
