import { emailSchema } from "@taptrail/protocol/fields";
import { changeEmailRoute } from "@taptrail/protocol/routes/me";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { CodeForm } from "@/features/sign-in/code-form";
import { EMAIL_INPUT_PROPS, SingleFieldForm } from "@/features/sign-in/single-field-form";
import { Sheet } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { Text } from "@/ui/text";
import { useProfile } from "./use-profile";

function ChangeEmailForm({ onClose }: { onClose(): void }): ReactNode {
  const backend = useBackend();
  const { setUser } = useProfile();
  const [newEmail, setNewEmail] = useState("");
  const [codeLength, setCodeLength] = useState<number>();

  async function requestCode(email: string): Promise<number | undefined> {
    const response = await backend.call(changeEmailRoute, { body: { email } });
    return "codeLength" in response ? response.codeLength : undefined;
  }

  async function submitEmail(email: string): Promise<void> {
    setCodeLength(await requestCode(email));
    setNewEmail(email);
  }

  async function submitCode(code: string): Promise<void> {
    const response = await backend.call(changeEmailRoute, { body: { email: newEmail, code } });
    if ("email" in response) setUser(response);
    showToast(`You now sign in as ${newEmail}`);
    onClose();
  }

  if (!newEmail) {
    return (
      <SingleFieldForm
        {...EMAIL_INPUT_PROPS}
        label="New email"
        hint="We'll send a code there to confirm that it's yours."
        autoComplete="email"
        autoFocus
        schema={emailSchema}
        submitLabel="Send code"
        onSubmit={submitEmail}
      />
    );
  }
  return (
    <>
      <Text tone="muted">We sent a code to {newEmail}.</Text>
      <CodeForm
        submitLabel="Confirm"
        codeLength={codeLength}
        onSubmit={submitCode}
        onResend={() => requestCode(newEmail)}
      />
    </>
  );
}

export function ChangeEmailSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Change email" onClose={onClose}>
      <ChangeEmailForm onClose={onClose} />
    </Sheet>
  );
}
