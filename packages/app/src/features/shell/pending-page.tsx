import type { ReactNode } from "react";
import { ErrorState, LoadingState } from "@/ui/states";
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
