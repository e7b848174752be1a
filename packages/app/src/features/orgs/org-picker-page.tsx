import type { Invitation } from "@taptrail/protocol/accounts";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useAccount } from "@/data/account";
import { paths } from "@/data/paths";
import { useOrgs } from "@/data/use-orgs";
import { useSignOut } from "@/features/settings/use-sign-out";
import { EntryFrame } from "@/features/sign-in/entry-frame";
import { Button } from "@/ui/controls/button";
import { getErrorMessage } from "@/ui/error-message";
import { Row } from "@/ui/stack";
import { LoadFailure, Notice, Skeleton } from "@/ui/states";
import { Text } from "@/ui/text";
import { OrgChoices } from "./org-choices";
import { useInvitations } from "./use-invitations";

function AccountFooter(): ReactNode {
  const { user } = useAccount();
  const signOut = useSignOut();
  return (
    <>
      <Text size="small" tone="muted" isCentered>
        Signed in as {user.email}
      </Text>
      <Row gap={0}>
        <Button
          variant="ghost"
          tone="accent"
          label="Settings"
          onPress={() => router.push(paths.settings)}
        />
        <Button variant="ghost" tone="accent" label="Sign out" onPress={signOut} />
      </Row>
    </>
  );
}

/** Explains an emailed link whose invitation this account cannot accept. */
function MissingInvitationNotice({
  orgId,
  invitations,
}: {
  orgId: string;
  invitations: Invitation[];
}): ReactNode {
  const { user } = useAccount();
  const isListed = invitations.some((invitation) => invitation.orgId === orgId);
  // Remembered, because declining or accepting also takes the invitation off the list.
  const [wasListed, setWasListed] = useState(isListed);
  if (isListed && !wasListed) setWasListed(true);
  if (wasListed) return null;
  return (
    <Notice
      tone="warning"
      message={`That invitation has expired, was withdrawn, or was sent to an address other than ${user.email}.`}
    />
  );
}

export function OrgPickerPage(): ReactNode {
  const { join: linkedOrgId } = useLocalSearchParams<{ join?: string }>();
  const { data: orgs, error, refetch } = useOrgs();
  const { data: invitations = [], isPending, isSuccess } = useInvitations();
  if (linkedOrgId && orgs?.some((org) => org.id === linkedOrgId))
    return <Redirect href={paths.projects(linkedOrgId)} />;

  // Only someone without an org waits for the invitations, which decide what they see.
  const isLoaded = orgs !== undefined && (orgs.length > 0 || !isPending);
  const isFirstOrg = isLoaded && orgs.length === 0 && invitations.length === 0;
  return (
    <EntryFrame
      title={isFirstOrg ? "Create your organisation" : "Choose an organisation"}
      // This page has no Offline badge, so its description gives the cause of a failure.
      description={
        error && !isLoaded ? getErrorMessage(error) : "It holds a team's projects and members."
      }
      hasBanner={isFirstOrg}
      onBack={router.canGoBack() ? router.back : undefined}
      footer={<AccountFooter />}
    >
      {linkedOrgId && isLoaded && isSuccess ? (
        <MissingInvitationNotice orgId={linkedOrgId} invitations={invitations} />
      ) : null}
      {isLoaded && <OrgChoices orgs={orgs} invitations={invitations} />}
      {!isLoaded &&
        (error ? (
          <LoadFailure subject="your organisations" onRetry={refetch} />
        ) : (
          <Skeleton height={128} />
        ))}
    </EntryFrame>
  );
}
