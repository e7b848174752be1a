import { router } from "expo-router";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactNode } from "react";
import { paths } from "@/data/paths";
import { Button } from "@/ui/controls/button";
import { Notice } from "@/ui/states";
import { useInvitations } from "./use-invitations";

/** Points someone who already has an org at their open invitations. */
export function InvitationNotice(): ReactNode {
  const { data: invitations = [] } = useInvitations();
  const [invitation] = invitations;
  if (!invitation) return null;
  const subject =
    invitations.length === 1 ? invitation.orgName : `${invitations.length} organisations`;
  return (
    <Notice
      tone="accent"
      icon={MailOpen}
      message={`You're invited to join ${subject}`}
      action={
        <Button
          variant="ghost"
          tone="accent"
          label="View"
          aria-label="View invitations"
          onPress={() => router.push(paths.orgPicker)}
        />
      }
    />
  );
}
