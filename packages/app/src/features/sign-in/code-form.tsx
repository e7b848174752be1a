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
  /** The length of the first code, when the server reported one. */
  codeLength?: number;
  onSubmit(code: string): Promise<void>;
  /** Resolves with the new code's `codeLength`. */
  onResend(): Promise<number | undefined>;
}

export function CodeForm({
  submitLabel,
  codeLength,
  onSubmit,
  onResend,
}: CodeFormProps): ReactNode {
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast("We sent a new code"),
  });
  const digitCount = resend.data ?? codeLength ?? ACCOUNT_LIMITS.codeLength;
  return (
    <Column>
      <SingleFieldForm
        // A new code starts an empty form.
        key={resend.submittedAt}
        label={`${digitCount}-digit code`}
        hint={`It works for ${ACCOUNT_LIMITS.codeLifetimeMinutes} minutes. No email? Check your spam folder.`}
        font="mono"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isAutoSubmit
        schema={signInCodeSchema.min(digitCount, `Enter all ${digitCount} digits`)}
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
