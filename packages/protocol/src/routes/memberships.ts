import { invitationSchema, membershipSchema, roleSchema } from "../accounts";
import { emailSchema, idSchema } from "../fields";
import { createPageSchema, defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

export const listMembershipsRoute = defineRoute({
  method: "GET",
  path: "/orgs/:id/memberships",
  summary: "List an org's members and invitations",
  params: idParamsSchema,
  response: createPageSchema(membershipSchema),
});

export const listInvitationsRoute = defineRoute({
  method: "GET",
  path: "/me/invitations",
  summary: "List the open invitations to the user's address",
  response: createPageSchema(invitationSchema),
});

export const inviteMemberRoute = defineRoute({
  method: "POST",
  path: "/memberships",
  summary: "Invite someone by email",
  body: z.object({
    id: idSchema.optional(),
    orgId: idSchema,
    invitedEmail: emailSchema,
    role: roleSchema,
  }),
  response: membershipSchema,
  status: 201,
});

export const resendInvitationRoute = defineRoute({
  method: "POST",
  path: "/memberships/:id/resend",
  summary: "Mail an invitation again, and restart its lifetime",
  params: idParamsSchema,
  response: membershipSchema,
});

export const acceptInvitationRoute = defineRoute({
  method: "POST",
  path: "/memberships/:id/accept",
  summary: "Accept an invitation to the user's address",
  params: idParamsSchema,
  response: membershipSchema,
});

export const changeRoleRoute = defineRoute({
  method: "PATCH",
  path: "/memberships/:id",
  summary: "Set the role of a member or an invitation",
  params: idParamsSchema,
  body: z.object({ role: roleSchema }),
  response: membershipSchema,
});

export const deleteMembershipRoute = defineRoute({
  method: "DELETE",
  path: "/memberships/:id",
  summary: "Remove a member or withdraw an invitation; on one's own membership, leave or decline",
  params: idParamsSchema,
});
