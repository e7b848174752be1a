import type { User } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { and, eq, inArray } from "drizzle-orm";
import { users } from "../auth/tables";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { renderMail } from "../mail/render-mail";
import { listUserOrgs } from "../orgs/org-rows";
import { memberships } from "../orgs/tables";
import { publishMembersChanged } from "../orgs/membership-changes";

export async function updateProfile(
  { database, eventBus }: ServerContext,
  user: User,
  values: Partial<Pick<User, "displayName" | "email">>,
): Promise<User> {
  const updatedUser = { ...user, ...values };
  const orgIds = (await listUserOrgs(database, user.id)).map((org) => org.id);
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set(values).where(eq(users.id, user.id));
    // A new address can have an invitation to an org that the user already belongs to.
    await transaction
      .delete(memberships)
      .where(
        and(eq(memberships.invitedEmail, updatedUser.email), inArray(memberships.orgId, orgIds)),
      );
  });
  for (const orgId of orgIds) publishMembersChanged(eventBus, orgId);
  return updatedUser;
}

/** Moves the account to `email`, which the caller has verified, and notifies the previous address. */
export async function changeEmail(
  context: ServerContext,
  user: User,
  email: string,
): Promise<User> {
  const { database, mailer, logger, publicUrl } = context;
  if (await database.$count(users, eq(users.email, email)))
    throw new ApiError("invalid", "This address already has a Taptrail account", {
      field: "email",
    });

  const updatedUser = await updateProfile(context, user, { email });
  const notice = renderMail(publicUrl, {
    to: user.email,
    subject: "Your Taptrail email address was changed",
    heading: "Your email address was changed",
    body: `Your Taptrail account now signs in as ${email}.`,
    footnote: "If you didn't change it, tell your organisation's admin straight away.",
  });
  await mailer
    .sendMail(notice)
    .catch((error: unknown) => logger.warn({ err: error }, "email change notice failed"));
  return updatedUser;
}
