import { ROLE_OPTIONS, ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import { countCalendarDays, formatCount } from "@taptrail/core/text/format";
import type { Membership } from "@taptrail/protocol/accounts";
import { ROLES } from "@taptrail/protocol/roles";
import LogOut from "lucide-react-native/icons/log-out";
import Send from "lucide-react-native/icons/send";
import UserCog from "lucide-react-native/icons/user-cog";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "@/data/account";
import { usePermission } from "@/data/page-scope";
import { PersonAvatar } from "@/ui/avatar";
import { CardRow } from "@/ui/card";
import type { Command } from "@/ui/command";
import { Select } from "@/ui/controls/select";
import { useDensity, useIsCompact } from "@/ui/density";
import { Spinner } from "@/ui/icon";
import { MenuButton } from "@/ui/overlays/menu";
import { Text } from "@/ui/text";
import { getMemberName, useMemberActions } from "./use-member-actions";

interface MemberRowProps {
  membership: Membership;
  isLastAdmin: boolean;
  now: number;
}

function describeInvitation({ expiresAt, hasDeliveryFailed }: Membership, now: number): string {
  const expiryTime = Date.parse(expiresAt ?? "");
  if (expiryTime <= now) return "Expired";
  if (hasDeliveryFailed) return "The email couldn't be sent";
  const dayCount = countCalendarDays(now, expiryTime);
  return dayCount === 0 ? "Expires today" : `Expires in ${formatCount(dayCount, "day")}`;
}

export function MemberRow({ membership, isLastAdmin, now }: MemberRowProps): ReactNode {
  const { user } = useAccount();
  const isCompact = useIsCompact();
  const { controlHeight } = useDensity();
  const isAdmin = usePermission("org.manage");
  const canManage = isAdmin && !isLastAdmin;
  const actions = useMemberActions(membership);
  const name = getMemberName(membership);
  const isSelf = membership.userId === user.id;
  const isInvited = membership.status === "invited";

  const roleCommands = ROLES.filter((role) => role !== membership.role).map((role): Command => ({
    id: role,
    label: `Make ${role}`,
    description: ROLE_TEXT[role].description,
    icon: UserCog,
    run: () => actions.changeRole(role),
  }));
  const commands = [
    ...(isCompact ? roleCommands : []),
    isInvited && {
      id: "resend",
      label: "Resend invitation",
      icon: Send,
      run: actions.resendInvitation,
    },
    isInvited && {
      id: "withdraw",
      label: "Withdraw invitation",
      icon: UserMinus,
      isDestructive: true,
      run: actions.withdrawInvitation,
    },
    !isInvited &&
      !isSelf && {
        id: "remove",
        label: "Remove",
        icon: UserMinus,
        isDestructive: true,
        run: actions.removeMember,
      },
    isSelf && {
      id: "leave",
      label: "Leave",
      icon: LogOut,
      isDestructive: true,
      run: actions.leaveOrg,
    },
  ];

  const roleLabel = ROLE_TEXT[membership.role].label;
  const description = membership.user?.email ?? describeInvitation(membership, now);
  const menu = actions.isPending ? <Spinner /> : <MenuButton title={name} commands={commands} />;
  const roleColumn = (
    <View style={styles.roleColumn}>
      {canManage ? (
        <Select
          label={`Role of ${name}`}
          options={ROLE_OPTIONS}
          value={membership.role}
          onChange={actions.changeRole}
        />
      ) : (
        <Text tone="muted" style={styles.roleLabel(isAdmin)}>
          {roleLabel}
        </Text>
      )}
    </View>
  );
  return (
    <CardRow
      title={isSelf ? `${name} (you)` : name}
      description={isCompact ? `${roleLabel} · ${description}` : description}
      leading={<PersonAvatar name={name} size={32} />}
      actions={
        <>
          {!isCompact && roleColumn}
          {isAdmin && <View style={styles.menuColumn(controlHeight)}>{canManage && menu}</View>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  roleColumn: { minWidth: 104 },
  roleLabel: (isAmongSelects: boolean) => ({
    paddingHorizontal: 12,
    textAlign: isAmongSelects ? "left" : "right",
  }),
  menuColumn: (width: number) => ({ width }),
});
