import { ROLE_TEXT } from "@taptrail/core/accounts/role-text";
import { ACCOUNT_LIMITS, type Invitation } from "@taptrail/protocol/accounts";
import { idSchema } from "@taptrail/protocol/fields";
import { and, eq, ne } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { getMailFailure } from "../mail/mail-error";
import { preventAutolinks, renderMail, type MailContent } from "../mail/render-mail";
import { listInvitations } from "./membership-rows";
import { memberships } from "./tables";

export const mailInvitationJob: Job<{ membershipId: string }> = {
  name: "mail-invitation",
  dataSchema: z.object({ membershipId: idSchema }),
};

function composeInvitationMail(
  publicUrl: string,
  email: string,
  invitation: Invitation,
): MailContent {
  const { orgId, orgName, inviterName } = invitation;
  const role = ROLE_TEXT[invitation.role];
  const opening = inviterName ? `${preventAutolinks(inviterName)} invited you` : "You're invited";
  return {
    to: email,
    subject: "You're invited to an organisation on Taptrail",
    heading: `Join ${preventAutolinks(orgName)}`,
    body: `${opening} to join as ${role.phrase} on Taptrail, where design screens become clickable prototypes. ${role.description}`,
    button: { label: "View invitation", url: `${publicUrl}/org?join=${orgId}` },
    footnote: `Sign in as ${email} to accept. The invitation expires in ${ACCOUNT_LIMITS.invitationLifetimeDays} days. If you weren't expecting it, you can ignore this email.`,
  };
}

async function recordDelivery(
  { database, eventBus }: ServerContext,
  { id, orgId }: Invitation,
  hasDeliveryFailed: boolean,
): Promise<void> {
  const { rowCount } = await database
    .update(memberships)
    .set({ hasDeliveryFailed })
    .where(and(eq(memberships.id, id), ne(memberships.hasDeliveryFailed, hasDeliveryFailed)));
  if (rowCount) eventBus.publish({ type: "invalidated", orgId, queryKey: ["members", orgId] });
}

/** Sends nothing for an invitation that was accepted, withdrawn or has expired in the meantime. */
export function createInvitationMailHandler(context: ServerContext): JobHandler {
  const { database, mailer, logger, publicUrl } = context;
  return handleJob(mailInvitationJob, async ({ membershipId }) => {
    const [membership] = await database
      .select()
      .from(memberships)
      .where(eq(memberships.id, membershipId));
    const email = membership?.invitedEmail;
    if (!email) return;
    const invitation = (await listInvitations(context, email)).find(
      ({ id }) => id === membershipId,
    );
    if (!invitation) return;

    try {
      await mailer.sendMail(
        renderMail(publicUrl, composeInvitationMail(publicUrl, email, invitation)),
      );
    } catch (error) {
      logger.warn({ err: error, membershipId }, "invitation mail failed");
      const failure = getMailFailure(error);
      await recordDelivery(context, invitation, failure !== "unconfirmed");
      if (failure !== "unsent") return;
      // pg-boss stores the thrown error, so it holds nothing but the id.
      throw new Error(`Mail for membership ${membershipId} was not accepted`);
    }
    await recordDelivery(context, invitation, false);
  });
}
