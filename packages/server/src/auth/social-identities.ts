import type { User } from "@taptrail/protocol/accounts";
import { and, eq } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Executor } from "../database/connection";
import { socialIdentities, users } from "./tables";

interface IdentityKey {
  issuer: string;
  subject: string;
}

export interface NewIdentity extends IdentityKey {
  email: string;
  displayName: string;
}

export async function findLinkedUser(
  executor: Executor,
  { issuer, subject }: IdentityKey,
): Promise<User | undefined> {
  const [row] = await executor
    .select({ user: users })
    .from(socialIdentities)
    .innerJoin(users, eq(users.id, socialIdentities.userId))
    .where(and(eq(socialIdentities.issuer, issuer), eq(socialIdentities.subject, subject)));
  return row?.user;
}

export async function linkIdentity(
  executor: Executor,
  { issuer, subject }: IdentityKey,
  userId: string,
): Promise<void> {
  await executor.insert(socialIdentities).values({ issuer, subject, userId }).onConflictDoNothing();
}

/** Returns undefined, and links nothing, when `identity.email` already has an account. */
export function createLinkedUser(
  { database, clock }: ServerContext,
  identity: NewIdentity,
): Promise<User | undefined> {
  const { email, displayName } = identity;
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, displayName, createdAt: getTimestamp(clock) })
      .onConflictDoNothing()
      .returning();
    if (user) await linkIdentity(transaction, identity, user.id);
    return user;
  });
}
