import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";

export function LoadFailure({ subject, onRetry }: { subject: string; onRetry(): void }): ReactNode {
  return (
    <Notice
      tone="warning"
      message={`Couldn't load the ${subject}.`}
      action={<Button variant="ghost" label="Retry" onPress={onRetry} />}
    />
  );
}
