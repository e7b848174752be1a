import { useMutation } from "@tanstack/react-query";
import { formatCount } from "@taptrail/core/text/format";
import type { Membership } from "@taptrail/protocol/accounts";
import type { SoleAdminOrg } from "@taptrail/protocol/routes/me";
import { changeRoleRoute } from "@taptrail/protocol/routes/memberships";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { Avatar } from "@/ui/avatar";
import { Card, CardBody, CardRow } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { Text } from "@/ui/text";

const LISTED_PROJECT_COUNT = 20;

interface SuccessorRowProps {
  member: Membership;
  onPromoted(): Promise<unknown>;
}

function SuccessorRow({ member: { id, user }, onPromoted }: SuccessorRowProps): ReactNode {
  const backend = useBackend();
  const name = user?.displayName ?? "";
  const promote = useMutation({
    mutationFn: () => backend.call(changeRoleRoute, { params: { id }, body: { role: "admin" } }),
    onSuccess: () => showToast(`${name} is now an admin, so the organisation stays`),
    onError: showErrorToast,
    onSettled: () => onPromoted(),
  });
  return (
    <CardRow
      title={name}
      description={user?.email}

      actions={
        <Button
          label="Make admin"
          aria-label={`Make admin: ${name}`}
          isPending={promote.isPending}
          onPress={promote.mutate}
        />
      }
    />
  );
}

function formatProjectNames(names: string[]): string {
  const omittedCount = names.length - LISTED_PROJECT_COUNT;
  const list = names.slice(0, LISTED_PROJECT_COUNT).join(", ");
  return omittedCount > 0 ? `${list} and ${omittedCount} more` : list;
}

export function SoleAdminOrgCard({
  org,
  onPromoted,
}: {
  org: SoleAdminOrg;
  onPromoted(): Promise<unknown>;
}): ReactNode {
  const { id, name, projectNames, otherMembers } = org;
  return (
    <Card>
      <CardRow
        title={name}
        description={`${formatCount(projectNames.length, "project")} · ${formatCount(otherMembers.length, "other member")}`}
        leading={<Avatar id={id} name={name} size={32} />}
      />
      {projectNames.length > 0 && (
        <CardBody>
          <Text size="label" tone="muted">
            Projects: {formatProjectNames(projectNames)}
          </Text>
        </CardBody>
      )}
      {otherMembers.map((member) => (
        <SuccessorRow key={member.id} member={member} onPromoted={onPromoted} />
      ))}
    </Card>
  );
}
