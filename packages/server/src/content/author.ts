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
    idempotencyKey: parseInput(headerSchema, request.get("Idempotency-Key")),
  };
}
