import { acquireLock, type Transaction } from "../database/connection";

/** Serializes a user's joining or creating orgs with their deletion. Take it before `lockMembers`. */
export function lockUser(transaction: Transaction, userId: string): Promise<void> {
  return acquireLock(transaction, `user/${userId}`);
}

/** Serializes changes to an org's memberships, which keeps at least one admin under concurrency. */
export function lockMembers(transaction: Transaction, orgId: string): Promise<void> {
  return acquireLock(transaction, `members/${orgId}`);
}
