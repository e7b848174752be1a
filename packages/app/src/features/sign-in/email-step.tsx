import { useMutation } from "@tanstack/react-query";
import { ApiError } from "@taptrail/protocol/errors";
import { emailSchema } from "@taptrail/protocol/fields";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { paths } from "@/data/paths";
import { OpenTestLinkButton } from "@/features/tester/open-test-link";
import { storeReturnHref, useReturnHref } from "@/layout/return-href";
import { Button } from "@/ui/controls/button";
import { useDensity } from "@/ui/density";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { EntryFrame } from "./entry-frame";
import { ProviderButtons } from "./provider-buttons";
import { EMAIL_INPUT_PROPS, SingleFieldForm } from "./single-field-form";
import { useSignIn } from "./use-sign-in";
import { useSignInOptions } from "./use-sign-in-options";

const DEFAULT_DESCRIPTION = "Enter your email and we'll send you a code.";
const INVITATION_DESCRIPTION =
  "To see your invitation, enter the email that it was sent to. We'll send you a code.";

interface EmailStepProps {
  serverUrl: string;
  initialEmail: string;
  onCodeSent(email: string, codeLength?: number): void;
  onChangeServer(): void;
}

/** Keeps its line while the server has yet to answer, so that the form does not move. */
function SignUpNote({ serverUrl }: { serverUrl: string }): ReactNode {
  const { isSignUpOpen } = useSignInOptions(serverUrl);
  const note = isSignUpOpen
    ? "If you're new, this creates your account."
    : "If you're new, you may need an invitation.";
  return (
    <Text size="small" tone="muted" isCentered>
      {isSignUpOpen === undefined ? "\u00a0" : note}
    </Text>
  );
}

export function EmailStep({
  serverUrl,
  initialEmail,
  onCodeSent,
  onChangeServer,
}: EmailStepProps): ReactNode {
  const { isTouch } = useDensity();
  const { requestCode } = useSignIn();
  const returnHref = useReturnHref();
  const isInvited = returnHref.startsWith(`${paths.orgPicker}?join=`);
  const request = useMutation({
    mutationFn: requestCode,
    onMutate: () => storeReturnHref(returnHref),
    onSuccess: (codeLength, email) => onCodeSent(email, codeLength),
  });
  const isRateLimited = request.error instanceof ApiError && request.error.code === "rate_limited";
  const serverHost = new URL(serverUrl).host;
  return (
    <EntryFrame
      title="Sign in"
      description={isInvited ? INVITATION_DESCRIPTION : DEFAULT_DESCRIPTION}
      hasBanner
      footer={
        <>
          {Platform.OS !== "web" && (
            <Button
              variant="ghost"
              tone="muted"
              icon={Server}
              label={serverHost}
              aria-label={`${serverHost}, change server`}
              onPress={onChangeServer}
            />
          )}
          <OpenTestLinkButton />
        </>
      }
    >
      <Column gap={12}>
        <SingleFieldForm
          {...EMAIL_INPUT_PROPS}
          label="Email"
          defaultValue={initialEmail}
          autoComplete="email"
          autoFocus={!isTouch}
          schema={emailSchema}
          submitLabel="Continue"
          onSubmit={request.mutateAsync}
        />
        {request.isError && isRateLimited && (
          <Button
            label="Enter a code that I already have"
            onPress={() => onCodeSent(request.variables)}
          />
        )}
        <ProviderButtons serverUrl={serverUrl} />
        <SignUpNote serverUrl={serverUrl} />
      </Column>
    </EntryFrame>
  );
}
