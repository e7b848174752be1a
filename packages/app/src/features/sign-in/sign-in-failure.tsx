import { router } from "expo-router";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { EntryFrame } from "./entry-frame";

/** `error` is an error or a user-facing message. */
export function SignInFailure({ error }: { error: unknown }): ReactNode {
  return (
    <EntryFrame title="Couldn't sign you in">
      <Column gap={12}>
        <Notice tone="danger" message={getErrorMessage(error)} />
        <Button
          variant="primary"
          label="Back to sign in"
          onPress={() => router.dismissTo(paths.signIn)}
        />
      </Column>
    </EntryFrame>
  );
}
