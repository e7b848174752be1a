import { ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import { orgNameSchema, type Invitation, type Org } from "@taptrail/protocol/accounts";
import { createOrgRoute } from "@taptrail/protocol/routes/orgs";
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
  // One id per visit, so that a retry after a lost response does not create a second org.
  const [newOrgId] = useState(generateId);
  const orgForm = {
    label: "Organisation name",
    placeholder: "Your team or company",
    submitLabel: "Create",
    schema: orgNameSchema,
    async onSubmit(name: string): Promise<void> {
      await backend.call(createOrgRoute, { body: { id: newOrgId, name } });
      await openNewOrg(newOrgId);
    },
  };
  if (orgs.length === 0 && invitations.length === 0)
    return <SingleFieldForm {...orgForm} autoFocus={!isTouch} />;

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
      <Button
        icon={Plus}
        label="Create an organisation"
        onPress={() => promptText({ ...orgForm, title: "New organisation" })}
      />
    </>
  );
}
