import { randomInt } from "node:crypto";
import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Executor } from "../database/connection";
import { computeKeyedHash } from "./keyed-hash";
import { signInCodes } from "./tables";

const { codeLength, codeLifetimeMinutes, codeAttemptCount } = ACCOUNT_LIMITS;

interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** `unusable` means that the address has no code left that is unexpired and has attempts. */
export type CodeOutcome = "accepted" | "wrong" | "unusable";

function hashEmail(secretKey: string, email: string): string {
  return computeKeyedHash(secretKey, "sign-in-email", email);
}

function hashCode(secretKey: string, email: string, code: string): string {
  return computeKeyedHash(secretKey, "sign-in-code", email, code);
}

/** Earlier codes stay valid, because mails can arrive late or out of order. */
export async function issueCode(
  { database, secretKey, clock }: ServerContext,
  email: string,
): Promise<IssuedCode> {
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, "0");
  const expiresAt = getTimestamp(clock, codeLifetimeMinutes * 60_000);
  await database.insert(signInCodes).values({
    emailHash: hashEmail(secretKey, email),
    codeHash: hashCode(secretKey, email, code),
    expiresAt,
  });
  return { code, expiresAt };
}

export async function discardCode(
  { database, secretKey }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  await database
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, hashCode(secretKey, email, code)));
}

export async function deleteCodes(
  executor: Executor,
  secretKey: string,
  email: string,
): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, hashEmail(secretKey, email)));
}

/** Counts one attempt against every usable code of `email`. A match deletes all of them. */
export function consumeCode(
  { database, secretKey, clock }: ServerContext,
  email: string,
  code: string,
): Promise<CodeOutcome> {
  const emailHash = hashEmail(secretKey, email);
  const codeHash = hashCode(secretKey, email, code);
  return runTransaction(database, async (transaction) => {
    await acquireLock(transaction, emailHash);
    const usableCodes = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.emailHash, emailHash),
          gt(signInCodes.expiresAt, getTimestamp(clock)),
          lt(signInCodes.attemptCount, codeAttemptCount),
        ),
      )
      .returning();
    if (usableCodes.some((row) => row.codeHash === codeHash)) {
      await deleteCodes(transaction, secretKey, email);
      return "accepted";
    }
    return usableCodes.some((row) => row.attemptCount < codeAttemptCount) ? "wrong" : "unusable";
  });
}
