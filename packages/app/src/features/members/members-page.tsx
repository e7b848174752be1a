import { formatCount } from "@taptrail/core/text/format";
import { createTextMatcher } from "@taptrail/core/text/search";
import type { Membership } from "@taptrail/protocol/accounts";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState, type ReactNode } from "react";
import { useAccount } from "@/data/account";
import { useOrg, usePermission } from "@/data/page-scope";
import { useCommands } from "@/layout/command-registry";
import { Page } from "@/layout/page";
import { getOrgLink } from "@/layout/parent-links";
import { RefreshableColumn } from "@/layout/refreshable-column";
import { Card, CardRow, LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { SearchField } from "@/ui/controls/search-field";
import { useIsCompact } from "@/ui/density";
import { ErrorState, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { InviteSheet } from "./invite-sheet";
import { MemberRow } from "./member-row";
import { OrgCard } from "./org-card";
import { OrgStorageCard } from "./org-storage-card";
import { getMemberName } from "./use-member-actions";
import { useMembers } from "./use-members";

const SEARCH_THRESHOLD = 10;
const ROWS_PER_PAGE = 50;

interface MemberGroupProps {
  noun: string;
  memberships: Membership[];
  lastAdminId?: string;
}

function MemberGroup({ noun, memberships, lastAdminId }: MemberGroupProps): ReactNode {
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);
  if (memberships.length === 0) return null;
  return (
    <LabeledGroup title={formatCount(memberships.length, noun)}>
      <Card>
        {memberships.slice(0, visibleCount).map((membership) => (
          <MemberRow
            key={membership.id}
            membership={membership}
            isLastAdmin={membership.id === lastAdminId}
            now={now}
          />
        ))}
        {memberships.length > visibleCount && (
          <CardRow
            title="Show more"
            tone="accent"
            onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
          />
        )}
      </Card>
    </LabeledGroup>
  );
}

function MemberLists({ memberships }: { memberships: Membership[] }): ReactNode {
  const { user } = useAccount();
  const [query, setQuery] = useState("");
  const matchesQuery = createTextMatcher(query);
  const matches = memberships.filter((row) =>
    matchesQuery(`${getMemberName(row)} ${row.user?.email ?? ""}`),
  );
  const admins = memberships.filter(({ role, status }) => role === "admin" && status === "active");
  const lastAdminId = admins.length === 1 ? admins[0]?.id : undefined;
  const ownMembership = memberships.find(({ userId }) => userId === user.id);
  return (
    <>
      {(memberships.length > SEARCH_THRESHOLD || query !== "") && (
        <SearchField label="Search members" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 && <Text tone="muted">Nobody matches “{query}”.</Text>}
      <MemberGroup
        noun="member"
        memberships={matches.filter(({ status }) => status === "active")}
        lastAdminId={lastAdminId}
      />
      <MemberGroup
        noun="invitation"
        memberships={matches.filter(({ status }) => status === "invited")}
      />
      {ownMembership && (
        <OrgCard ownMembership={ownMembership} isLastAdmin={ownMembership.id === lastAdminId} />
      )}
    </>
  );
}

export function MembersPage(): ReactNode {
  const org = useOrg();
  const isCompact = useIsCompact();
  const canManage = usePermission("org.manage");
  const { data: memberships, error, refetch } = useMembers(org.id);
  const [isInviting, setIsInviting] = useState(false);
  const openInviteSheet = (): void => setIsInviting(true);
  useCommands("Members", [
    canManage && { id: "invite", label: "Invite someone", icon: UserPlus, run: openInviteSheet },
  ]);

  const inviteButton = canManage && (
    <Button
      variant="primary"
      icon={UserPlus}
      label="Invite"
      fill={isCompact}
      onPress={openInviteSheet}
    />
  );
  return (
    <Page
      title="Members"
      parents={[getOrgLink(org)]}
      actions={!isCompact && inviteButton}
      dock={isCompact && inviteButton}
    >
      <RefreshableColumn>
        {memberships && <MemberLists memberships={memberships} />}
        {!memberships &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={240} />)}
        {memberships && canManage && <OrgStorageCard />}
      </RefreshableColumn>
      {isInviting && canManage && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
