import { parseInput } from "@taptrail/protocol/parse-input";
import { z } from "zod";
import type { UserRouteCall } from "../http/route-handler";

const headerSchema = z
  .string()
  .min(1)
  .max(128, "Idempotency-Key and Client-Id take 128 characters at most")
  .optional();

export interface Author {
  userId: string;
  /** Edits from one client never conflict with each other. */
  clientId: string;
  /** False when `clientId` is only the token's id, which several scripts may share. */
  hasOwnClientId?: boolean;
  idempotencyKey?: string;
}

export function getAuthor({
  user,
  tokenId,
  request,
}: Pick<UserRouteCall, "user" | "tokenId" | "request">): Author {
  return {
    userId: user.id,
    clientId: parseInput(headerSchema, request.get("Client-Id")) ?? tokenId,
    hasOwnClientId: request.get("Client-Id") !== undefined,
    idempotencyKey: parseInput(headerSchema, request.get("Idempotency-Key")),
  };
}
