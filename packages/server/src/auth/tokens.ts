import { createHash, randomBytes } from "node:crypto";
import { ACCOUNT_LIMITS, type User } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Request } from "express";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import { memoizeQuery } from "../database/queries";
import { authTokens, users } from "./tables";

/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = 5 * 60_000;

export interface Authentication {
  user: User;
  tokenId: string;
}

/** A token that was last used at or before this time has expired. */
export function getTokenIdleCutoff(clock: Clock): string {
  return getTimestamp(clock, -ACCOUNT_LIMITS.tokenIdleDays * 24 * 60 * 60_000);
}

export function generateToken(): string {
  return randomBytes(24).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

export function readBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
}

export async function issueToken(
  context: ServerContext,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = generateToken();
  const createdAt = getTimestamp(context.clock);
  await context.database
    .insert(authTokens)
    .values({ userId, tokenHash: hashToken(token), deviceName, createdAt, lastUsedAt: createdAt });
  return token;
}

const getTokenQuery = memoizeQuery((executor) =>
  executor
    .select({ user: users, tokenId: authTokens.id, lastUsedAt: authTokens.lastUsedAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(
      and(
        eq(authTokens.tokenHash, sql.placeholder("tokenHash")),
        gt(authTokens.lastUsedAt, sql.placeholder("idleCutoff")),
      ),
    )
    .prepare("select_token"),
);

export async function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Authentication> {
  const [row] = await getTokenQuery(context.database).execute({
    tokenHash: hashToken(token),
    idleCutoff: getTokenIdleCutoff(context.clock),
  });
  if (!row) throw new ApiError("unauthorized", "Sign in to continue");

  const { lastUsedAt, ...authentication } = row;
  if (context.clock.now() - Date.parse(lastUsedAt) > LAST_USED_RESOLUTION_MS) {
    await context.database
      .update(authTokens)
      .set({ lastUsedAt: getTimestamp(context.clock) })
      .where(eq(authTokens.id, authentication.tokenId));
  }
  return authentication;
}

/** Also closes the token's sockets. Returns false when `userId` has no token with this id. */
export async function revokeToken(
  context: ServerContext,
  userId: string,
  tokenId: string,
): Promise<boolean> {
  const { rowCount } = await context.database
    .delete(authTokens)
    .where(and(eq(authTokens.id, tokenId), eq(authTokens.userId, userId)));
  context.eventBus.publish({ type: "access.changed", userId });
  return Boolean(rowCount);
}
