import { useMutation } from "@tanstack/react-query";
import { socialSignInRoute } from "@taptrail/protocol/routes/auth";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAuthStore } from "@/data/auth-store";
import { paths } from "@/data/paths";
import { useServices } from "@/data/services";
import { Spinner } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { CodeForm } from "./code-form";
import { DEVICE_NAME } from "./device-name";
import { EntryFrame } from "./entry-frame";
import { SignInFailure } from "./sign-in-failure";
import { clearSocialAttempt, readSocialAttempt, type SocialAttempt } from "./social-attempt";
import { useSignIn } from "./use-sign-in";

function AttemptCompletion({ attemptToken, providerLabel }: SocialAttempt): ReactNode {
  const { providerResponse } = useLocalSearchParams<{ providerResponse?: string }>();
  const { backend, storeCredentials, requestCode } = useSignIn();
  const { secureStore } = useServices();
  const [sentCode, setSentCode] = useState<{ unconfirmedEmail: string; codeLength?: number }>();

  async function submitAttempt(proof: { providerResponse?: string; code?: string }): Promise<void> {
    const body = { attemptToken, deviceName: DEVICE_NAME, ...proof };
    const response = await backend.call(socialSignInRoute, { body });
    if ("token" in response) storeCredentials(response);
    else setSentCode(response);
  }

  const { mutate: submitResponse, error } = useMutation({ mutationFn: submitAttempt });
  useEffect(() => {
    clearSocialAttempt(secureStore);
    submitResponse({ providerResponse });
  }, [secureStore, submitResponse, providerResponse]);

  if (error) return <SignInFailure error={error} />;
  if (!sentCode) {
    return (
      <EntryFrame title="Signing you in" description={`Checking with ${providerLabel}…`} hasBanner>
        <Row>
          <Spinner />
        </Row>
      </EntryFrame>
    );
  }
  const { unconfirmedEmail, codeLength } = sentCode;
  return (
    <EntryFrame
      title="Confirm your email"
      description={`We sent a code to ${unconfirmedEmail}. Enter it once, and ${providerLabel} signs you in from then on.`}
      onBack={() => router.dismissTo(paths.signIn)}
    >
      <CodeForm
        submitLabel="Confirm"
        codeLength={codeLength}
        onSubmit={(code) => submitAttempt({ code })}
        onResend={() => requestCode(unconfirmedEmail)}
      />
    </EntryFrame>
  );
}

export function SocialReturnPage(): ReactNode {
  const { secureStore } = useServices();
  const [attempt] = useState(() => readSocialAttempt(secureStore));
  const isSignedIn = useStore(useAuthStore(), (state) => state.credentials !== null);
  if (isSignedIn) return <Redirect href={attempt?.returnHref ?? "/"} />;
  if (!attempt)
    return (
      <SignInFailure error="This sign-in was interrupted, or started somewhere else. Start again." />
    );
  return <AttemptCompletion {...attempt} />;
}
