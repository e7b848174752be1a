import { useMutation, useQueryClient } from "@tanstack/react-query";
import { ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import type { Invitation } from "@taptrail/protocol/accounts";
import {
  acceptInvitationRoute,
  deleteMembershipRoute,
} from "@taptrail/protocol/routes/memberships";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Avatar } from "@/ui/avatar";
import { Card, CardBody } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { INVITATIONS_QUERY_KEY } from "./use-invitations";
import { useOpenNewOrg } from "./use-open-new-org";

export function InvitationCard({
  invitation,
  isPrimary,
}: {
  invitation: Invitation;
  isPrimary: boolean;
}): ReactNode {
  const { id, orgId, orgName, role, inviterName } = invitation;
  const backend = useBackend();
  const queryClient = useQueryClient();
  const openNewOrg = useOpenNewOrg();
  const refetchInvitations = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
  const accept = useMutation({
    mutationFn: () => backend.call(acceptInvitationRoute, { params: { id } }),
    onSuccess: () => openNewOrg(orgId),
    onError(error) {
      showErrorToast(error);
      void refetchInvitations();
    },
  });
  const decline = useMutation({
    mutationFn: () => backend.call(deleteMembershipRoute, { params: { id } }),
    onSuccess: () => showToast(`Declined the invitation to ${orgName}`),
    onError: showErrorToast,
    onSettled: refetchInvitations,
  });
  return (
    <Card>
      <CardBody>
        <Row gap={12}>
          <Avatar id={orgId} name={orgName} size={32} />
          <Column gap={2} fill>
            <Text>{orgName}</Text>
            <Text size="small" tone="muted">
              {inviterName ? `${inviterName} invited you` : "You're invited"} as{" "}
              {ROLE_TEXT[role].phrase}
            </Text>
          </Column>
        </Row>
        <Row>
          <Button
            fill
            label="Decline"
            isPending={decline.isPending}
            disabled={accept.isPending}
            onPress={decline.mutate}
          />
          <Button
            fill
            variant={isPrimary ? "primary" : "secondary"}
            label="Accept"
            isPending={accept.isPending}
            disabled={decline.isPending}
            onPress={accept.mutate}
          />
        </Row>
      </CardBody>
    </Card>
  );
}
