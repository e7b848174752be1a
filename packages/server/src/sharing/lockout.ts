import { SHARE_LIMITS } from "@taptrail/protocol/routes/sharing";
import { and, eq, gte, lt, lte, or, sql, type SQL } from "drizzle-orm";
import type { Request } from "express";
import { computeKeyedHash } from "../auth/keyed-hash";
import { getTimestamp, type ServerContext } from "../context";
import { getClientAddress } from "../rate-limits/client-address";
import { passwordAttempts } from "./tables";

const MAX_ATTEMPT_COUNT = SHARE_LIMITS.attemptCount;
const LOCKOUT_MS = SHARE_LIMITS.lockoutSeconds * 1000;
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** One address on one link. */
export interface Visitor {
  linkId: string;
  addressHash: string;
}

export function identifyVisitor(
  { secretKey }: ServerContext,
  linkId: string,
  request: Request,
): Visitor {
  return {
    linkId,
    addressHash: computeKeyedHash(secretKey, "visitor", linkId, getClientAddress(request)),
  };
}

function matchVisitor({ linkId, addressHash }: Visitor): SQL | undefined {
  return and(eq(passwordAttempts.linkId, linkId), eq(passwordAttempts.addressHash, addressHash));
}

/**
 * Counts an attempt and returns how many remain, or null during a lockout. It is one statement, so
 * parallel requests to any number of processes cannot get more attempts between them.
 */
export async function claimAttempt(
  { database, clock }: ServerContext,
  visitor: Visitor,
): Promise<number | null> {
  const { linkId, addressHash, attemptCount, lastAttemptAt } = passwordAttempts;
  const now = getTimestamp(clock);
  const [claimed] = await database
    .insert(passwordAttempts)
    .values({ ...visitor, attemptCount: 1, lastAttemptAt: now })
    .onConflictDoUpdate({
      target: [linkId, addressHash],
      // The count starts again at 1 once a lockout has passed.
      set: { attemptCount: sql`${attemptCount} % ${MAX_ATTEMPT_COUNT} + 1`, lastAttemptAt: now },
      setWhere: or(
        lt(attemptCount, MAX_ATTEMPT_COUNT),
        lte(lastAttemptAt, getTimestamp(clock, -LOCKOUT_MS)),
      ),
    })
    .returning({ attemptCount });
  return claimed ? MAX_ATTEMPT_COUNT - claimed.attemptCount : null;
}

/** The whole seconds that are left of the visitor's lockout, or 0. */
export async function readLockoutSeconds(
  { database, clock }: ServerContext,
  visitor: Visitor,
): Promise<number> {
  const [lockout] = await database
    .select({ startedAt: passwordAttempts.lastAttemptAt })
    .from(passwordAttempts)
    .where(and(matchVisitor(visitor), gte(passwordAttempts.attemptCount, MAX_ATTEMPT_COUNT)));
  if (!lockout) return 0;
  return Math.max(Math.ceil((Date.parse(lockout.startedAt) + LOCKOUT_MS - clock.now()) / 1000), 0);
}

export async function resetAttempts({ database }: ServerContext, visitor: Visitor): Promise<void> {
  await database.delete(passwordAttempts).where(matchVisitor(visitor));
}

export async function purgeOldAttempts({ database, clock }: ServerContext): Promise<void> {
  const cutoff = getTimestamp(clock, -RETENTION_MS);
  await database.delete(passwordAttempts).where(lt(passwordAttempts.lastAttemptAt, cutoff));
}
