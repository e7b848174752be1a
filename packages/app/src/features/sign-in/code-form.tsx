import { useMutation } from "@tanstack/react-query";
import { ACCOUNT_LIMITS, signInCodeSchema } from "@taptrail/protocol/accounts";
import type { ReactNode } from "react";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { SingleFieldForm } from "./single-field-form";

interface CodeFormProps {
  submitLabel: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<unknown>;
}

export function CodeForm({ submitLabel, onSubmit, onResend }: CodeFormProps): ReactNode {
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast("We sent a new code"),
  });
  return (
    <Column>
      <SingleFieldForm
        label={`${ACCOUNT_LIMITS.codeLength}-digit code`}
        hint={`It works for ${ACCOUNT_LIMITS.codeLifetimeMinutes} minutes. No email? Check your spam folder.`}
        font="mono"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isAutoSubmit
        schema={signInCodeSchema}
        submitLabel={submitLabel}
        onSubmit={onSubmit}
      />
      <Button
        variant="ghost"
        tone="accent"
        label="Send a new code"
        isPending={resend.isPending}
        onPress={resend.mutate}
      />
      {resend.error && <Notice tone="danger" message={getErrorMessage(resend.error)} />}
    </Column>
  );
}
