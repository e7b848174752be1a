import { reloadAppAsync } from "expo";
import { createElement, use, type ReactNode } from "react";
import { ProjectContext } from "@/data/page-scope";
import { useCacheProjectImages } from "@/features/images/use-image-cache";
import { ProjectPartsContext } from "@/layout/frame-parts";
import { PendingPage, PendingState } from "@/layout/pending-page";
import { BackgroundLoader } from "./background-loader";
import type { PageName } from "./page-group";
import { usePageGroup } from "./use-page-group";

function ProjectImageLoader(): ReactNode {
  useCacheProjectImages();
  return null;
}

/** A page that is not in the web app's first script. Background downloads wait for it. */
export function DeferredPage({ name }: { name: PageName }): ReactNode {
  const { module: group, error } = usePageGroup(name);
  // The tester's page has no account, which the page frame requires.
  const hasProject = use(ProjectContext) !== null;
  const Pending = hasProject ? PendingPage : PendingState;
  const page = group?.pages[name];
  if (!page) return <Pending error={error} onRetry={() => void reloadAppAsync()} />;
  return (
    <ProjectPartsContext value={group.parts}>
      {createElement(page)}
      {hasProject && <ProjectImageLoader />}
      {hasProject && <BackgroundLoader />}
    </ProjectPartsContext>
  );
}
