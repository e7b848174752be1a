import { nameSchema } from "@taptrail/protocol/fields";
import { updateMeRoute } from "@taptrail/protocol/routes/me";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { promptText } from "@/ui/overlays/prompt";
import { ChangeEmailSheet } from "./change-email-sheet";
import { useProfile } from "./use-profile";

export function AccountCard(): ReactNode {
  const backend = useBackend();
  const { user, setUser } = useProfile();
  const [isChangingEmail, setIsChangingEmail] = useState(false);

  function promptForName(): void {
    promptText({
      title: "Change name",
      label: "Name",
      submitLabel: "Save",
      initialValue: user.displayName,
      schema: nameSchema,
      onSubmit: async (displayName) =>
        setUser(await backend.call(updateMeRoute, { body: { displayName } })),
    });
  }

  return (
    <LabeledGroup title="Account">
      <Card>
        <CardRow
          title="Name"
          description={user.displayName}
          actions={<Button label="Change" aria-label="Change name" onPress={promptForName} />}
        />
        <CardRow
          title="Email"
          description={user.email}
          actions={
            <Button
              label="Change"
              aria-label="Change email"
              onPress={() => setIsChangingEmail(true)}
            />
          }
        />
      </Card>
      {isChangingEmail && <ChangeEmailSheet onClose={() => setIsChangingEmail(false)} />}
    </LabeledGroup>
  );
}
