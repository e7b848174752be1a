import { UnreachableError } from "@taptrail/client/transport/backend";
import { use, useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { ProjectContext } from "@/data/page-scope";
import { PendingPage, PendingState } from "@/layout/pending-page";
import type { DeferredPageProps, LoadedPage } from "./deferred-pages";

// A store and not React.lazy, because Suspense holds its fallback for at least 300 ms.
const chunkStore = createStore<{ Page?: typeof LoadedPage; error?: Error }>(() => ({}));

/** Starts to download the pages, in parallel with the data that they will show. */
export function usePreloadDeferredPages(): void {
  useEffect(() => {
    if (chunkStore.getState().Page) return;
    import("./deferred-pages").then(
      (chunk) => chunkStore.setState({ Page: chunk.LoadedPage }),
      (cause: unknown) => chunkStore.setState({ error: new UnreachableError({ cause }) }),
    );
  }, []);
}

export function DeferredPage({ name }: DeferredPageProps): ReactNode {
  usePreloadDeferredPages();
  const { Page, error } = useStore(chunkStore);
  // The tester's page has no account, which the page frame requires.
  const Pending = use(ProjectContext) ? PendingPage : PendingState;
  if (Page) return <Page name={name} />;
  return <Pending error={error} onRetry={() => location.reload()} />;
}
