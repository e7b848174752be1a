import { useQueryClient } from "@tanstack/react-query";
import { ORGS_QUERY_KEY } from "@taptrail/client/orgs-query";
import { matchesTypedName } from "@taptrail/core/accounts/typed-name";
import { orgNameSchema, type Membership } from "@taptrail/protocol/accounts";
import { deleteOrgRoute, renameOrgRoute } from "@taptrail/protocol/routes/orgs";
import * as z from "@taptrail/protocol/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { useOrg, usePermission } from "@/data/page-scope";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { promptText } from "@/ui/overlays/prompt";
import { showToast } from "@/ui/overlays/toast";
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
      submitLabel: "Rename",
      initialValue: org.name,
      schema: orgNameSchema,
      async onSubmit(name) {
        await backend.call(renameOrgRoute, { params: { id: org.id }, body: { name } });
        await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
      },
    });
  }

  function promptForDeletion(): void {
    promptText({
      title: "Delete this organisation?",
      message:
        "Its projects, links, tests and recordings are deleted for every member. This can't be undone.",
      label: `Type “${org.name}” to confirm`,
      submitLabel: "Delete for good",
      isDestructive: true,
      schema: z
        .string()
        .refine((text) => matchesTypedName(text, org.name), "This isn't the organisation's name"),
      async onSubmit() {
        await backend.call(deleteOrgRoute, { params: { id: org.id } });
        await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
        router.replace("/");
        showToast(`Deleted ${org.name}`);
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
        {canManage && (
          <CardRow
            title="Delete organisation"
            description="Its projects go too, for every member."
            actions={
              <Button
                label="Delete"
                aria-label="Delete organisation"
                tone="danger"
                onPress={promptForDeletion}
              />
            }
          />
        )}
      </Card>
    </LabeledGroup>
  );
}
