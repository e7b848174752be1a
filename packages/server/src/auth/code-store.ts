import { randomInt } from "node:crypto";
import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import { and, eq, gt, lt, ne, sql, type SQL } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Executor } from "../database/connection";
import { computeKeyedHash } from "./keyed-hash";
import { signInCodes } from "./tables";

const { codeLifetimeMinutes, codeAttemptCount } = ACCOUNT_LIMITS;

interface IssuedCode {
  code: string;
  expiresAt: string;
}

interface CodeClient {
  email: string;
  clientAddress: string;
}

/** `unusable` means that the address has no code left that is unexpired and has attempts. */
export type CodeOutcome = "accepted" | "wrong" | "unusable";

function hashEmail(secretKey: string, email: string): string {
  return computeKeyedHash(secretKey, "sign-in-email", email);
}

function hashCode(secretKey: string, email: string, code: string): string {
  return computeKeyedHash(secretKey, "sign-in-code", email, code);
}

function hashClient(secretKey: string, { email, clientAddress }: CodeClient): string {
  return computeKeyedHash(secretKey, "sign-in-client", email, clientAddress);
}

/** Earlier codes stay valid, because mails can arrive late or out of order. */
export async function issueCode(
  { database, secretKey, clock }: ServerContext,
  client: CodeClient,
  codeLength: number,
): Promise<IssuedCode> {
  const { email } = client;
  const code = Array.from({ length: codeLength }, () => randomInt(10)).join("");
  const expiresAt = getTimestamp(clock, codeLifetimeMinutes * 60_000);
  await database.insert(signInCodes).values({
    emailHash: hashEmail(secretKey, email),
    codeHash: hashCode(secretKey, email, code),
    clientHash: hashClient(secretKey, client),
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

/** Adds one to `counter` in each code that matches `filter` and has attempts left. */
function countAttempt(
  executor: Executor,
  counter: "attemptCount" | "foreignAttemptCount",
  filter: SQL | undefined,
): Promise<{ codeHash: string; attemptCount: number }[]> {
  const column = signInCodes[counter];
  return executor
    .update(signInCodes)
    .set({ [counter]: sql`${column} + 1` })
    .where(and(filter, lt(column, codeAttemptCount)))
    .returning({ codeHash: signInCodes.codeHash, attemptCount: column });
}

/**
 * Counts one attempt against every usable code of the address. A match deletes all of them.
 * Other networks have their own counter, so they cannot spend the requester's attempts.
 */
export function consumeCode(
  { database, secretKey, clock }: ServerContext,
  client: CodeClient,
  code: string,
): Promise<CodeOutcome> {
  const { email } = client;
  const emailHash = hashEmail(secretKey, email);
  const codeHash = hashCode(secretKey, email, code);
  const clientHash = hashClient(secretKey, client);
  const isUnexpired = and(
    eq(signInCodes.emailHash, emailHash),
    gt(signInCodes.expiresAt, getTimestamp(clock)),
  );
  const isOwn = and(isUnexpired, eq(signInCodes.clientHash, clientHash));
  const isForeign = and(isUnexpired, ne(signInCodes.clientHash, clientHash));
  return runTransaction(database, async (transaction) => {
    await acquireLock(transaction, emailHash);
    const usableCodes = [
      ...(await countAttempt(transaction, "attemptCount", isOwn)),
      ...(await countAttempt(transaction, "foreignAttemptCount", isForeign)),
    ];
    if (usableCodes.some((row) => row.codeHash === codeHash)) {
      await deleteCodes(transaction, secretKey, email);
      return "accepted";
    }
    return usableCodes.some((row) => row.attemptCount < codeAttemptCount) ? "wrong" : "unusable";
  });
}
