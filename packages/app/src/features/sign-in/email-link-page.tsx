import { useMutation } from "@tanstack/react-query";
import { ApiError } from "@taptrail/protocol/errors";
import { Redirect, useLocalSearchParams } from "expo-router";
import { use, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { AccountContext } from "@/data/account";
import { useAuthStore } from "@/data/auth-store";
import { confirmSignOut } from "@/features/settings/use-sign-out";
import { readReturnHref } from "@/layout/return-href";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { EntryFrame } from "./entry-frame";
import { SignInFailure } from "./sign-in-failure";
import { useSignIn } from "./use-sign-in";

// The router has already percent-decoded the fragment, so URLSearchParams would misread "+" and "&".
const FRAGMENT_PATTERN = /^email=(\S+)&code=(\d+)/;

/** Only the button spends the code, so a mail scanner that opens the link does not. */
export function EmailLinkPage(): ReactNode {
  const { "#": fragment = "" } = useLocalSearchParams<{ "#"?: string }>();
  const [, email = "", code = ""] = FRAGMENT_PATTERN.exec(fragment) ?? [];
  const currentEmail = useStore(useAuthStore(), (state) => state.credentials?.user.email);
  const [returnHref] = useState(readReturnHref);
  const { submitCode } = useSignIn();
  const account = use(AccountContext);
  const isAccountOpening = currentEmail !== undefined && !account;
  const signIn = useMutation({ mutationFn: () => submitCode(email, code) });

  async function confirmSignIn(): Promise<void> {
    if (!account || (await confirmSignOut(account))) signIn.mutate();
  }

  if (currentEmail === email) return <Redirect href={returnHref} />;
  if (!code)
    return (
      <SignInFailure error="This link is incomplete. Open it from the email again, or use the code." />
    );
  if (signIn.error instanceof ApiError) return <SignInFailure error={signIn.error} />;
  return (
    <EntryFrame title="Finish signing in" description={`Continue as ${email}.`} hasBanner>
      <Column gap={12}>
        {currentEmail ? <Notice message={`This signs you out of ${currentEmail} here.`} /> : null}
        <Button
          variant="primary"
          label="Sign in"
          disabled={isAccountOpening}
          isPending={signIn.isPending}
          onPress={confirmSignIn}
        />
        {signIn.error && <Notice tone="danger" message={getErrorMessage(signIn.error)} />}
      </Column>
    </EntryFrame>
  );
}
