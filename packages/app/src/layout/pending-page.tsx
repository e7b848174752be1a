import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { EmptyState, ErrorState, LoadingState } from "@/ui/states";
import { HomeButton } from "./fallback-pages";
import { Page } from "./page";

interface PendingProps {
  error: unknown;
  onRetry(): void;
}

export function PendingState({ error, onRetry }: PendingProps): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}

/** A signed-in page whose data or code has not loaded. */
export function PendingPage(props: PendingProps): ReactNode {
  return (
    <Page title="" backHref="/">
      <PendingState {...props} />
    </Page>
  );
}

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
