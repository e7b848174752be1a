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

/** Release 1.0.0 hashed a password untrimmed, usually with the space that a phone keyboard appends. */
async function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  for (const candidate of new Set([password.trim(), `${password.trim()} `, password])) {
    if (await verify(passwordHash, candidate)) return true;
  }
  return false;
}

/** The attempt is counted before the password is hashed, so a flood has five passwords checked. */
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
  if (!(await verifyPassword(access.passwordHash, body.password))) {
    if (remainingCount === 0) throw createLockoutError(SHARE_LIMITS.lockoutSeconds);
    throw new ApiError("forbidden", "That password isn't right. Try again.", { field: "password" });
  }
  await resetAttempts(context, visitor);
  grantAccess(context, access.link, response);
}
