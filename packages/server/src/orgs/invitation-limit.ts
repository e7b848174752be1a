import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";

const DAY_SECONDS = 24 * 3600;

type InvitationLimit = <Result>(
  senderId: string,
  request: Request,
  sendInvitation: () => Promise<Result>,
) => Promise<Result>;

/** Caps invitation mails per sender and, since accounts are free, per network. */
export function createInvitationLimit(context: ServerContext): InvitationLimit {
  const { perUser, perNetwork } = ACCOUNT_LIMITS.invitationsPerDay;
  const senderLimiter = createRateLimiter(context, {
    name: "daily-invitations-by-user",
    maxCount: perUser,
    windowSeconds: DAY_SECONDS,
    message: `You can send ${perUser} invitations a day. Try again tomorrow, or ask another admin.`,
  });
  const clientLimiter = createRateLimiter(context, {
    name: "daily-invitations-by-client",
    maxCount: perNetwork,
    windowSeconds: DAY_SECONDS,
    message: "Too many invitations were sent from this network today. Try again tomorrow.",
  });
  return (senderId, request, sendInvitation) =>
    senderLimiter.runAttempt(senderId, () =>
      clientLimiter.runAttempt(getClientAddress(request), sendInvitation),
    );
}
