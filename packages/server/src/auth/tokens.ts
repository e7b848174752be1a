import { createHash, randomBytes } from "node:crypto";
import type { User } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import type { Request } from "express";
import { getTimestamp, type ServerContext } from "../context";
import { authTokens, users } from "./tables";

export interface Authentication {
  user: User;
  tokenId: string;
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
    .values({ userId, tokenHash: hashToken(token), deviceName, createdAt });
  return token;
}

export async function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Authentication> {
  const [authentication] = await context.database
    .select({ user: users, tokenId: authTokens.id })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(eq(authTokens.tokenHash, hashToken(token)));
  if (!authentication) throw new ApiError("unauthorized", "Sign in to continue");
  return authentication;
}
