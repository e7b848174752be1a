import type { User } from "@taptrail/protocol/accounts";
import { getTimestamp, type ServerContext } from "../context";
import { users } from "./tables";

/** Returns the account for the normalized address `email`, creating it on first use. */
export async function upsertUser(
  context: ServerContext,
  email: string,
  displayName: string,
): Promise<User> {
  const [user] = await context.database
    .insert(users)
    .values({ email, displayName, createdAt: getTimestamp(context.clock) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error("Upsert into users returned no row");
  return user;
}
