import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission } from "@taptrail/protocol/roles";
import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { useClient } from "@/data/account";
import { OrgContext, ProjectContext } from "@/data/page-scope";
import { createProjectStore } from "@/data/project-store";
import { useDocument } from "@/data/use-document";
import { useOrgs } from "@/data/use-orgs";
import { usePreloadImages } from "@/features/images/image-source";
import { PendingPage, UnavailablePage } from "@/layout/pending-page";
import { BackgroundLoader } from "./loading/background-loader";
import { DeferredPage } from "./loading/deferred-page";
import type { PageName } from "./loading/page-group";
import { usePageGroup } from "./loading/use-page-group";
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

/** Render it before the page: effects run in tree order, and the page's other downloads wait for it. */
function ScreenImagePreloader({ view }: { view: ProjectView }): ReactNode {
  const { screenId = "" } = useLocalSearchParams<{ screenId?: string }>();
  const screen = view.screensById.get(screenId);
  // The image downloads while the page's code loads and lays itself out.
  usePreloadImages(screen ? [screen] : []);
  return null;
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
  return (
    <ProjectContext value={store}>
      <ScreenImagePreloader view={view} />
      {children}
    </ProjectContext>
  );
}

/** Renders `children` once the org in the route's `orgId` has loaded. */
export function OrgScope({ children }: { children: ReactNode }): ReactNode {
  const { orgId } = useLocalSearchParams<{ orgId: string }>();
  return (
    <OrgProvider orgId={orgId}>
      {children}
      <BackgroundLoader />
    </OrgProvider>
  );
}

/** Renders `page` once the project in the route's `projectId`, and its org, have loaded. */
export function ProjectScope({ page }: { page: PageName }): ReactNode {
  // The page's code downloads in parallel with the data that it will show.
  usePageGroup(page);
  // This renders on every edit, and the page only for what it selects.
  const pageElement = useMemo(() => <DeferredPage name={page} />, [page]);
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
        {pageElement}
      </ProjectProvider>
    </OrgProvider>
  );
}
