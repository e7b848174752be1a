import { useMutation, useQueryClient } from "@tanstack/react-query";
import { ORGS_QUERY_KEY } from "@taptrail/client/orgs-query";
import { ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import type { Membership } from "@taptrail/protocol/accounts";
import type { Role } from "@taptrail/protocol/roles";
import {
  changeRoleRoute,
  deleteMembershipRoute,
  resendInvitationRoute,
} from "@taptrail/protocol/routes/memberships";
import { router } from "expo-router";
import { useAccount, useBackend } from "@/data/account";
import { useOrg } from "@/data/page-scope";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { getMembersQueryKey } from "./use-members";

interface MemberActions {
  isPending: boolean;
  changeRole(role: Role): void;
  removeMember(): void;
  leaveOrg(): void;
  resendInvitation(): void;
  withdrawInvitation(): void;
}

interface MemberRequest {
  send(): Promise<unknown>;
  successMessage: string;
}

export function getMemberName({ user, invitedEmail }: Membership): string {
  return user?.displayName ?? invitedEmail ?? "";
}

/** None of these is queued: a change of access must never look done while it waits. */
export function useMemberActions(membership: Membership): MemberActions {
  const { user } = useAccount();
  const org = useOrg();
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: MemberRequest) => request.send(),
    onSuccess: (_response, request) => showToast(request.successMessage),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getMembersQueryKey(org.id) }),
  });
  const name = getMemberName(membership);
  const params = { id: membership.id };
  const deleteMembership = (): Promise<unknown> => backend.call(deleteMembershipRoute, { params });

  return {
    isPending,

    async changeRole(role) {
      if (role === membership.role) return;
      const { phrase } = ROLE_TEXT[role];
      const isConfirmed =
        membership.userId !== user.id ||
        (await confirmAction({
          title: `Make yourself ${phrase}?`,
          message: "You'll no longer manage members, and only another admin can change that back.",
          confirmLabel: "Change role",
        }));
      if (!isConfirmed) return;
      mutate({
        send: () => backend.call(changeRoleRoute, { params, body: { role } }),
        successMessage: `${name} is now ${phrase}`,
      });
    },

    async removeMember() {
      const isConfirmed = await confirmAction({
        title: `Remove ${name}?`,
        message: `They lose access to ${org.name} straight away. Their work stays.`,
        confirmLabel: "Remove",
        isDestructive: true,
      });
      if (isConfirmed) mutate({ send: deleteMembership, successMessage: `Removed ${name}` });
    },

    async leaveOrg() {
      const isConfirmed = await confirmAction({
        title: `Leave ${org.name}?`,
        message:
          "Its projects are removed from your devices, with any unsent changes. You'll need a new invitation to come back.",
        confirmLabel: "Leave",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      mutate({
        async send() {
          await deleteMembership();
          await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
          router.replace("/");
        },
        successMessage: `You left ${org.name}`,
      });
    },

    resendInvitation: () =>
      mutate({
        send: () => backend.call(resendInvitationRoute, { params }),
        successMessage: `Invited ${name} again`,
      }),

    withdrawInvitation: () =>
      mutate({ send: deleteMembership, successMessage: `Withdrew the invitation to ${name}` }),
  };
}
