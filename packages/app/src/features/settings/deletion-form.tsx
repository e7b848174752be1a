import { useMutation } from "@tanstack/react-query";
import { isRefusal } from "@taptrail/protocol/errors";
import { emailSchema } from "@taptrail/protocol/fields";
import { deleteMeRoute, type SoleAdminOrg } from "@taptrail/protocol/routes/me";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { paths } from "@/data/paths";
import { DATA_DELETED_MESSAGE, useSignOutDevice } from "@/data/sign-out";
import { EMAIL_INPUT_PROPS } from "@/features/sign-in/single-field-form";
import { goBack } from "@/layout/go-back";
import { TextField } from "@/ui/controls/text-field";
import { getErrorMessage } from "@/ui/error-message";
import { SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { Column } from "@/ui/stack";
import { useProfile } from "./use-profile";

interface DeletionFormProps {
  /** The orgs that the user was shown as going too. */
  listedOrgs: SoleAdminOrg[];
  onFailed(): void;
}

export function DeletionForm({ listedOrgs, onFailed }: DeletionFormProps): ReactNode {
  const backend = useBackend();
  const { user } = useProfile();
  const signOutDevice = useSignOutDevice();
  const [confirmation, setConfirmation] = useState("");
  const deletion = useMutation({
    mutationFn() {
      const confirmedOrgIds = listedOrgs.map((org) => org.id);
      const confirmedFingerprints = listedOrgs.map((org) => org.fingerprint);
      return backend.call(deleteMeRoute, {
        body: { confirmation, confirmedOrgIds, confirmedFingerprints },
      });
    },
    onSuccess() {
      signOutDevice({ keepsUnsentWork: false });
      showToast(DATA_DELETED_MESSAGE);
    },
    onError(error) {
      if (isRefusal(error)) setConfirmation("");
      onFailed();
    },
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
