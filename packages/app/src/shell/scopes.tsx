import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission } from "@taptrail/protocol/roles";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useClient } from "@/data/account";
import { OrgContext, ProjectContext } from "@/data/page-scope";
import { createProjectStore } from "@/data/project-store";
import { useDocument } from "@/data/use-document";
import { useOrgs } from "@/data/use-orgs";
import { useCacheProjectImages } from "@/features/images/use-image-cache";
import { PendingPage, UnavailablePage } from "@/layout/pending-page";
import { usePreloadDeferredPages } from "./deferred-page";
import { useDismissOnAccessLoss } from "./use-dismiss-on-access-loss";

function OrgProvider({ orgId, children }: { orgId: string; children: ReactNode }): ReactNode {
  const { data: orgs, error, isFetching, refetch } = useOrgs();
  const org = orgs?.find(({ id }) => id === orgId);
  useDismissOnAccessLoss(orgId);
  // The key remounts the page of an editor who becomes a viewer, which closes its sheets and menus.
  const accessKey = hasPermission(org?.role ?? null, "content.write") ? "write" : "read";
  if (org)
    return (
      <OrgContext key={accessKey} value={org}>
        {children}
      </OrgContext>
    );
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
  const client = useClient();
  const [store] = useState(() => createProjectStore(client, view));
  useCacheProjectImages(view);
  return <ProjectContext value={store}>{children}</ProjectContext>;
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
      <ProjectProvider key={projectId} view={view}>
        {children}
      </ProjectProvider>
    </OrgProvider>
  );
}
