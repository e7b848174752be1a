import { router } from "expo-router";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { EntryFrame } from "./entry-frame";

/** `error` is an error or a user-facing message. */
export function SignInFailure({ error }: { error: unknown }): ReactNode {
  return (
    <EntryFrame
      title="Couldn't sign you in"
      description={getErrorMessage(error)}
      descriptionRole="alert"
      hasBanner
    >
      <Button
        variant="primary"
        label="Back to sign in"
        onPress={() => router.dismissTo(paths.signIn)}
      />
    </EntryFrame>
  );
}
