import type { User } from "@taptrail/protocol/accounts";
import { LIMITS } from "@taptrail/protocol/limits";
import { getTimestamp, type ServerContext } from "../context";
import { users } from "./tables";

/** "mira.okafor+work@example.com" gives "Mira Okafor". */
export function deriveDisplayName(email: string): string {
  const words = email.replace(/[+@].*/, "").match(/[a-z\d']+/g) ?? [email];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(" ")
    .slice(0, LIMITS.nameLength);
}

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
