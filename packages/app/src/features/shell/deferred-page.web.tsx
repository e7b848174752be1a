import { UnreachableError } from "@taptrail/client/transport/backend";
import { createElement, use, useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { ProjectContext } from "@/data/page-scope";
import type { DEFERRED_PAGES, DeferredPageName } from "./deferred-pages";
import { PendingPage, PendingState } from "./pending-page";

// A store and not React.lazy, because Suspense holds its fallback for at least 300 ms.
const chunkStore = createStore<{ pages?: typeof DEFERRED_PAGES; error?: Error }>(() => ({}));

/** Starts to download the pages, in parallel with the data that they will show. */
export function usePreloadDeferredPages(): void {
  useEffect(() => {
    if (chunkStore.getState().pages) return;
    import("./deferred-pages").then(
      (chunk) => chunkStore.setState({ pages: chunk.DEFERRED_PAGES }),
      (cause: unknown) => chunkStore.setState({ error: new UnreachableError({ cause }) }),
    );
  }, []);
}

export function DeferredPage({ name }: { name: DeferredPageName }): ReactNode {
  usePreloadDeferredPages();
  const { pages, error } = useStore(chunkStore);
  // The tester's page has no account, which the page frame requires.
  const Pending = use(ProjectContext) ? PendingPage : PendingState;
  if (pages) return createElement(pages[name]);
  return <Pending error={error} onRetry={() => location.reload()} />;
}
