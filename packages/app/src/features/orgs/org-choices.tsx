import { ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import { orgNameSchema, type Invitation, type Org } from "@taptrail/protocol/accounts";
import { createOrgRoute, renameOrgRoute } from "@taptrail/protocol/routes/orgs";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useBackend } from "@/data/account";
import { paths } from "@/data/paths";
import { SingleFieldForm } from "@/features/sign-in/single-field-form";
import { generateId } from "@/platform/generate-id";
import { Avatar } from "@/ui/avatar";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { useDensity } from "@/ui/density";
import { promptText } from "@/ui/overlays/prompt";
import { InvitationCard } from "./invitation-card";
import { useOpenNewOrg } from "./use-open-new-org";

const ORG_FORM = {
  label: "Organisation name",
  placeholder: "Your team or company",
  submitLabel: "Create",
  schema: orgNameSchema,
};

export function OrgChoices({
  orgs,
  invitations,
}: {
  orgs: Org[];
  invitations: Invitation[];
}): ReactNode {
  const backend = useBackend();
  const { isTouch } = useDensity();
  const openNewOrg = useOpenNewOrg();
  const [firstOrgId] = useState(generateId);

  /** A form keeps its `id`, so a retry after a lost response finds the org that it created. */
  async function createOrg(id: string, name: string): Promise<void> {
    const org = await backend.call(createOrgRoute, { body: { id, name } });
    if (org.name !== name) await backend.call(renameOrgRoute, { params: { id }, body: { name } });
    await openNewOrg(id);
  }

  function promptForOrg(): void {
    const id = generateId();
    promptText({ ...ORG_FORM, title: "New organisation", onSubmit: (name) => createOrg(id, name) });
  }

  if (orgs.length === 0 && invitations.length === 0)
    return (
      <SingleFieldForm
        {...ORG_FORM}
        autoFocus={!isTouch}
        onSubmit={(name) => createOrg(firstOrgId, name)}
      />
    );

  return (
    <>
      {invitations.length > 0 && (
        <LabeledGroup title="Invitations">
          {invitations.map((invitation, index) => (
            <InvitationCard key={invitation.id} invitation={invitation} isPrimary={index === 0} />
          ))}
        </LabeledGroup>
      )}
      {orgs.length > 0 && (
        <LabeledGroup title="Your organisations">
          <Card>
            {orgs.map(({ id, name, role }) => (
              <CardRow
                key={id}
                title={name}
                description={ROLE_TEXT[role].label}
                leading={<Avatar id={id} name={name} size={32} />}
                onPress={() => router.replace(paths.projects(id))}
              />
            ))}
          </Card>
        </LabeledGroup>
      )}
      <Button icon={Plus} label="Create an organisation" onPress={promptForOrg} />
    </>
  );
}
