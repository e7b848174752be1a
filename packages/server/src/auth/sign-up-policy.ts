import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { listInvitations } from "../orgs/membership-rows";
import { users } from "./tables";

async function isSignUpAllowed(context: ServerContext, email: string): Promise<boolean> {
  const { database, signUpDomains } = context;
  if (!signUpDomains) return true;
  if (signUpDomains.some((domain) => email.endsWith(`@${domain}`))) return true;
  if (await database.$count(users, eq(users.email, email))) return true;
  if ((await listInvitations(context, email)).length > 0) return true;
  // With no domain listed, nobody could invite the first user.
  return signUpDomains.length === 0 && (await database.$count(users)) === 0;
}

/** Call it once the caller has proved `email`, since a refusal reveals that it has no account. */
export async function checkSignUpAllowed(context: ServerContext, email: string): Promise<void> {
  if (await isSignUpAllowed(context, email)) return;
  const advice = context.signUpDomains?.length
    ? "Use your work address, or ask an admin to invite this one."
    : "Ask an admin to invite you.";
  throw new ApiError("forbidden", `This address needs an invitation to sign up here. ${advice}`);
}
