import { useQueryClient } from "@tanstack/react-query";
import { ROLE_OPTIONS, ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import { parseInput } from "@taptrail/protocol/parse-input";
import type { Role } from "@taptrail/protocol/roles";
import { inviteMemberRoute } from "@taptrail/protocol/routes/memberships";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useBackend } from "@/data/account";
import { useOrg } from "@/data/page-scope";
import { EMAIL_INPUT_PROPS } from "@/features/sign-in/single-field-form";
import { Field } from "@/ui/controls/field";
import { FormField } from "@/ui/controls/form-field";
import { SegmentedControl } from "@/ui/controls/segmented-control";
import { getErrorMessage } from "@/ui/error-message";
import { Sheet, SheetActions } from "@/ui/overlays/sheet";
import { showToast } from "@/ui/overlays/toast";
import { getMembersQueryKey } from "./use-members";

function InviteForm({ onClose }: { onClose(): void }): ReactNode {
  const orgId = useOrg().id;
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { control, formState, handleSubmit, setError } = useForm<{
    invitedEmail: string;
    role: Role;
  }>({
    defaultValues: { invitedEmail: "", role: "editor" },
  });
  const { field: roleField } = useController({ control, name: "role" });
  const submitForm = handleSubmit(async (values) => {
    try {
      const body = parseInput(inviteMemberRoute.body, { ...values, orgId });
      await backend.call(inviteMemberRoute, { body });
      await queryClient.invalidateQueries({ queryKey: getMembersQueryKey(orgId) });
      showToast(`Invited ${body.invitedEmail}`);
      onClose();
    } catch (error) {
      setError("invitedEmail", { message: getErrorMessage(error) });
    }
  });
  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="invitedEmail"
        label="Email"
        hint={`The invitation works for this address only, for ${ACCOUNT_LIMITS.invitationLifetimeDays} days.`}
        autoComplete="off"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Field label="Role" hint={ROLE_TEXT[roleField.value].description}>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
      </Field>
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          {
            label: "Send invitation",
            variant: "primary",
            isPending: formState.isSubmitting,
            onPress: submitForm,
          },
        ]}
      />
    </>
  );
}

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="Invite someone" onClose={onClose}>
      <InviteForm onClose={onClose} />
    </Sheet>
  );
}
