import { verify } from "@node-rs/argon2";
import { ApiError } from "@taptrail/protocol/errors";
import { SHARE_LIMITS, type unlockLinkRoute } from "@taptrail/protocol/routes/sharing";
import type { ServerContext } from "../context";
import type { RouteCall } from "../http/route-handler";
import { createAccessError, grantAccess, resolveLinkAccess } from "./link-access";
import { claimAttempt, identifyVisitor, readLockoutSeconds, resetAttempts } from "./lockout";

function createLockoutError(retryAfter: number): ApiError {
  const message = `Too many wrong attempts. Try again in ${retryAfter} s.`;
  return new ApiError("rate_limited", message, { retryAfter });
}

/** The attempt is counted before the password is hashed, so a flood costs at most five hashes. */
export async function unlockLink(
  context: ServerContext,
  { params, body, request, response }: RouteCall<typeof unlockLinkRoute>,
): Promise<void> {
  const access = await resolveLinkAccess(context, params.token, request);
  if (access.status === "open") return;
  if (access.status !== "locked") throw createAccessError(access.status);

  const visitor = identifyVisitor(context, access.link.id, request);
  const remainingCount = await claimAttempt(context, visitor);
  if (remainingCount === null)
    throw createLockoutError(Math.max(await readLockoutSeconds(context, visitor), 1));
  if (!(await verify(access.passwordHash, body.password))) {
    if (remainingCount === 0) throw createLockoutError(SHARE_LIMITS.lockoutSeconds);
    throw new ApiError("forbidden", "That password isn't right. Try again.", { field: "password" });
  }
  await resetAttempts(context, visitor);
  grantAccess(context, access.link, response);
}
