import {
  acceptInvitationRoute,
  changeRoleRoute,
  deleteMembershipRoute,
  inviteMemberRoute,
  listInvitationsRoute,
  listMembershipsRoute,
  resendInvitationRoute,
} from "@taptrail/protocol/routes/memberships";
import {
  createOrgRoute,
  deleteOrgRoute,
  listOrgsRoute,
  renameOrgRoute,
} from "@taptrail/protocol/routes/orgs";
import type { Feature, ServerContext } from "../context";
import { handleGuardedUserRoute, handleUserRoute } from "../http/route-handler";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { authorizeAdmin, authorizeAnyOrg, authorizeOrg } from "./access";
import { createInvitationMailHandler } from "./invitation-job";
import { createInvitationLimit } from "./invitation-limit";
import { acceptInvitation, inviteMember, resendInvitation } from "./invitations";
import { changeRole, deleteMembership } from "./members";
import { listInvitations, listMemberships, requireMembership } from "./membership-rows";
import { createOrg, renameOrg } from "./org-changes";
import { deleteOrg } from "./org-deletion";
import { listUserOrgs } from "./org-rows";

export function createOrgsFeature(context: ServerContext): Feature {
  const { database } = context;
  const limitInvitations = createInvitationLimit(context);
  const resendLimiter = createRateLimiter(context, {
    name: "resends-by-invitation",
    maxCount: 5,
    windowSeconds: 3600,
    message: "This invitation was resent several times in the past hour. Try again later.",
  });

  return {
    jobs: [createInvitationMailHandler(context)],
    routes: [
      handleUserRoute(listOrgsRoute, async ({ user }) => ({
        items: await listUserOrgs(database, user.id),
        nextCursor: null,
      })),

      handleUserRoute(createOrgRoute, ({ user, body }) => createOrg(context, user.id, body)),

      handleGuardedUserRoute(
        renameOrgRoute,
        ({ user, params }) => authorizeAdmin(database, params.id, user.id),
        ({ user, params, body }) => renameOrg(context, user.id, { id: params.id, name: body.name }),
      ),
      handleUserRoute(deleteOrgRoute, ({ user, params }) => deleteOrg(context, user.id, params.id)),

      handleUserRoute(listMembershipsRoute, async ({ user, params }) => {
        await authorizeOrg(database, {
          orgId: params.id,
          userId: user.id,
          permission: "content.read",
        });
        return { items: await listMemberships(database, params.id), nextCursor: null };
      }),

      handleUserRoute(listInvitationsRoute, async ({ user }) => ({
        items: await listInvitations(context, user.email),
        nextCursor: null,
      })),

      handleGuardedUserRoute(
        inviteMemberRoute,
        ({ user }) => authorizeAnyOrg(database, { userId: user.id, permission: "org.manage" }),
        ({ user, body, request }) =>
          limitInvitations(user.id, request, () => inviteMember(context, user.id, body)),
      ),

      handleUserRoute(resendInvitationRoute, async ({ user, params, request }) => {
        await resendLimiter.consumeAttempt(`${user.id}/${params.id}`);
        return limitInvitations(user.id, request, () =>
          resendInvitation(context, { membershipId: params.id, actor: user }),
        );
      }),

      handleUserRoute(acceptInvitationRoute, ({ user, params }) =>
        acceptInvitation(context, { membershipId: params.id, actor: user }),
      ),

      handleGuardedUserRoute(
        changeRoleRoute,
        async ({ user, params }) => {
          const { orgId } = await requireMembership(database, params.id);
          await authorizeAdmin(database, orgId, user.id);
        },
        ({ user, params, body }) =>
          changeRole(context, { membershipId: params.id, actor: user }, body.role),
      ),

      handleUserRoute(deleteMembershipRoute, ({ user, params }) =>
        deleteMembership(context, { membershipId: params.id, actor: user }),
      ),
    ],
  };
}
