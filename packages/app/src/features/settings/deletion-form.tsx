import { useMutation } from "@tanstack/react-query";
import { emailSchema } from "@taptrail/protocol/fields";
import { deleteMeRoute } from "@taptrail/protocol/routes/me";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { paths } from "@/data/paths";
import { EMAIL_INPUT_PROPS } from "@/features/sign-in/single-field-form";
import { goBack } from "@/layout/go-back";
import { TextField } from "@/ui/controls/text-field";
import { getErrorMessage } from "@/ui/error-message";
import { SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { useProfile } from "./use-profile";
import { useWipeDevice } from "./use-sign-out";

interface DeletionFormProps {
  /** The orgs that the user was shown as going too. */
  confirmedOrgIds: string[];
  onRefused(): void;
}

export function DeletionForm({ confirmedOrgIds, onRefused }: DeletionFormProps): ReactNode {
  const backend = useBackend();
  const { user } = useProfile();
  const wipeDevice = useWipeDevice();
  const [confirmation, setConfirmation] = useState("");
  const deletion = useMutation({
    mutationFn: () => backend.call(deleteMeRoute, { body: { confirmation, confirmedOrgIds } }),
    async onSuccess() {
      await wipeDevice();
      showToast("Your data was deleted");
    },
    onError: () => onRefused(),
  });
  return (
    <Column gap={12}>
      <TextField
        {...EMAIL_INPUT_PROPS}
        label={`Type ${user.email} to confirm`}
        placeholder=""
        autoComplete="off"
        value={confirmation}
        onChangeText={setConfirmation}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      />
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: () => goBack(paths.settings) },
          {
            label: "Delete for good",
            variant: "destructive",
            disabled: emailSchema.safeParse(confirmation).data !== user.email,
            isPending: deletion.isPending,
            onPress: deletion.mutate,
          },
        ]}
      />
    </Column>
  );
}
