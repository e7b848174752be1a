import { useQuery } from "@tanstack/react-query";
import { previewDeletionRoute } from "@taptrail/protocol/routes/me";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useBackend } from "@/data/account";
import { paths } from "@/data/paths";
import { useOrgs } from "@/data/use-orgs";
import { Page } from "@/layout/page";
import { Avatar } from "@/ui/avatar";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { ScrollColumn } from "@/ui/scroll-column";
import { Column } from "@/ui/stack";
import { LoadFailure, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { DeletionForm } from "./deletion-form";
import { SoleAdminOrgCard } from "./sole-admin-org-card";

function DeletionPreview(): ReactNode {
  const backend = useBackend();
  const { data: orgs = [] } = useOrgs();
  const {
    data: soleAdminOrgs,
    error,
    refetch,
  } = useQuery({
    queryKey: ["deletion-preview"],
    queryFn: async () => (await backend.call(previewDeletionRoute, {})).items,
    gcTime: 0,
  });
  if (!soleAdminOrgs)
    return error ? (
      <LoadFailure subject="what would be deleted" onRetry={refetch} />
    ) : (
      <Skeleton height={240} />
    );

  const deletedOrgIds = soleAdminOrgs.map((org) => org.id);
  const keptOrgs = orgs.filter((org) => !deletedOrgIds.includes(org.id));
  return (
    <>
      {soleAdminOrgs.length > 0 && (
        <LabeledGroup title="Deleted with your account">
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message="Where you're the only admin, the organisation goes too, with its projects, links, tests and recordings. To keep it, make someone else an admin."
          />
          {soleAdminOrgs.map((org) => (
            <SoleAdminOrgCard key={org.id} org={org} onPromoted={refetch} />
          ))}
        </LabeledGroup>
      )}
      {keptOrgs.length > 0 && (
        <LabeledGroup title="Kept for the other members">
          <Card>
            {keptOrgs.map(({ id, name }) => (
              <CardRow
                key={id}
                title={name}
                description="Your work stays, without your name."
                leading={<Avatar id={id} name={name} size={32} />}
              />
            ))}
          </Card>
        </LabeledGroup>
      )}
      <DeletionForm listedOrgs={soleAdminOrgs} onFailed={refetch} />
    </>
  );
}

export function DeleteDataPage(): ReactNode {
  return (
    <Page
      title="Delete my data"
      parents={[{ label: "Settings", href: paths.settings }]}
      backHref={paths.settings}
    >
      <ScrollColumn>
        <Column gap={4}>
          <Text role="heading" aria-level={2} size="heading">
            This can't be undone
          </Text>
          <Text tone="muted">
            Your name, email address and memberships are deleted, and this device is wiped.
          </Text>
        </Column>
        <DeletionPreview />
      </ScrollColumn>
    </Page>
  );
}
