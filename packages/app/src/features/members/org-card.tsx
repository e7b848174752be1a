import { useQueryClient } from "@tanstack/react-query";
import { ORGS_QUERY_KEY } from "@taptrail/client/orgs-query";
import { orgNameSchema, type Membership } from "@taptrail/protocol/accounts";
import { renameOrgRoute } from "@taptrail/protocol/routes/orgs";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { useOrg, usePermission } from "@/data/page-scope";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { promptText } from "@/ui/overlays/prompt";
import { useMemberActions } from "./use-member-actions";

export function OrgCard({
  ownMembership,
  isLastAdmin,
}: {
  ownMembership: Membership;
  isLastAdmin: boolean;
}): ReactNode {
  const org = useOrg();
  const canManage = usePermission("org.manage");
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { leaveOrg, isPending } = useMemberActions(ownMembership);

  function promptForName(): void {
    promptText({
      title: "Rename organisation",
      label: "Name",
      submitLabel: "Save",
      initialValue: org.name,
      schema: orgNameSchema,
      async onSubmit(name) {
        await backend.call(renameOrgRoute, { params: { id: org.id }, body: { name } });
        await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
      },
    });
  }

  return (
    <LabeledGroup title="Organisation">
      <Card>
        <CardRow
          title="Name"
          description={org.name}
          actions={canManage && <Button label="Rename" onPress={promptForName} />}
        />
        <CardRow
          title="Leave organisation"
          description={
            isLastAdmin
              ? "You're the only admin. To leave, make someone else an admin first."
              : "You lose access to its projects."
          }
          actions={
            !isLastAdmin && (
              <Button label="Leave" tone="danger" isPending={isPending} onPress={leaveOrg} />
            )
          }
        />
      </Card>
    </LabeledGroup>
  );
}
