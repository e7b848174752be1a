import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import { computeKeyedHash } from "../auth/keyed-hash";
import { users } from "../auth/tables";
import { hashToken } from "../auth/tokens";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { commentMailOptOuts as optOuts } from "./tables";

export async function isCommentMailEnabled(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(optOuts, eq(optOuts.userId, userId))) === 0;
}

/** Does nothing for a user who has been deleted. */
export async function setCommentMailEnabled(
  executor: Executor,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  const user = executor.select({ userId: users.id }).from(users).where(eq(users.id, userId));
  if (isEnabled) await executor.delete(optOuts).where(eq(optOuts.userId, userId));
  else await executor.insert(optOuts).select(user).onConflictDoNothing();
}

function computeSignature({ secretKey }: ServerContext, userId: string): string {
  return computeKeyedHash(secretKey, "unsubscribe", userId);
}

export function getUnsubscribeUrl(context: ServerContext, userId: string): string {
  return `${context.publicUrl}/unsubscribe/${userId}/${computeSignature(context, userId)}`;
}

export async function unsubscribeUser(
  context: ServerContext,
  { userId, signature }: { userId: string; signature: string },
): Promise<void> {
  // Comparing hashes keeps the comparison's duration independent of the signature.
  if (hashToken(signature) !== hashToken(computeSignature(context, userId)))
    throw new ApiError("not_found", "This address isn't complete");
  await setCommentMailEnabled(context.database, userId, false);
}
