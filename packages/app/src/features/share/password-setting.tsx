import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import {
  linkPasswordSchema,
  updateShareLinkRoute,
  type ShareLink,
} from "@taptrail/protocol/routes/sharing";
import * as z from "@taptrail/protocol/zod";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/ui/controls/button";
import { FormField } from "@/ui/controls/form-field";
import { Switch } from "@/ui/controls/switch";
import { getErrorMessage } from "@/ui/error-message";
import { confirmAction } from "@/ui/overlays/confirm";
import { FormActions } from "@/ui/overlays/sheet";
import { Column } from "@/ui/stack";
import { Notice } from "@/ui/states";
import { useLinkMutation } from "./use-share-links";

const formSchema = z.object({ password: linkPasswordSchema });

interface PasswordFormProps {
  isPending: boolean;
  onSave(password: string): void;
  onCancel(): void;
}

/** The password is typed in the clear, because its author has to pass it on. */
function PasswordForm({ isPending, onSave, onCancel }: PasswordFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { password: "" },
  });
  const submitForm = handleSubmit(({ password }) => onSave(password));
  return (
    <>
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="4 to 64 characters. It can't be shown again once saved."
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormActions
        buttons={[
          { label: "Cancel", onPress: onCancel },
          { label: "Save password", tone: "accent", isPending, onPress: submitForm },
        ]}
      />
    </>
  );
}

export function PasswordSetting({
  link,
  isDisabled,
}: {
  link: ShareLink;
  isDisabled: boolean;
}): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { mutate, isPending, error } = useLinkMutation((backend, password: string | null) =>
    backend.call(updateShareLinkRoute, { params: { id: link.id }, body: { password } }),
  );
  const stopEditing = (): void => setIsEditing(false);

  async function togglePassword(isOn: boolean): Promise<void> {
    setIsEditing(isOn);
    if (isOn || !link.hasPassword) return;
    const isConfirmed = await confirmAction({
      title: "Remove the password?",
      message: "Anyone who has the link can then open the prototype.",
      confirmLabel: "Remove password",
      isDestructive: true,
    });
    if (isConfirmed) mutate(null);
  }

  return (
    <Column gap={12}>
      <Switch
        label="Require a password"
        hint={
          isEditing && !link.hasPassword ? "The link stays open until you save one." : undefined
        }
        value={link.hasPassword || isEditing}
        disabled={isDisabled || isPending}
        onChange={togglePassword}
      />
      {isEditing && (
        <PasswordForm
          isPending={isPending}
          onSave={(password) => mutate(password, { onSuccess: stopEditing })}
          onCancel={stopEditing}
        />
      )}
      {link.hasPassword && !isEditing && (
        <Notice
          icon={LockKeyhole}
          message="Visitors need the password."
          action={
            <Button
              variant="ghost"
              label="Change"
              aria-label="Change password"
              disabled={isDisabled}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      )}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Column>
  );
}
