import { ApiError } from "@taptrail/protocol/errors";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { renderMail, type MailContent } from "../mail/render-mail";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { discardCode, issueCode, consumeCode } from "./code-store";

const REFUSAL_MESSAGES = {
  wrong: "That code isn't right. Check the email and try again.",
  unusable: "That code has expired, been used or been tried too many times. Ask for a new one.",
};

interface CodeRequest {
  email: string;
  request: Request;
  composeMail(code: string): MailContent;
}

/** Proves that the caller can read an address's mail. */
export interface EmailVerifier {
  sendCode(codeRequest: CodeRequest): Promise<{ expiresAt: string }>;
  verifyCode(email: string, code: string): Promise<void>;
}

/** A signed-in route passes `invalid` as `refusalCode`, because a 401 would sign its client out. */
export function createEmailVerifier(
  context: ServerContext,
  refusalCode: "unauthorized" | "invalid",
): EmailVerifier {
  // High enough for a whole office that signs in from one address.
  const clientLimiter = createRateLimiter(context, {
    name: "codes-by-client",
    maxCount: 300,
    windowSeconds: 600,
    message: "Too many codes were requested from this network. Try again in 10 minutes.",
  });
  // With the attempts per code, this bounds the guesses at one account from any number of clients.
  const emailLimiter = createRateLimiter(context, {
    name: "codes-by-email",
    maxCount: 5,
    windowSeconds: 900,
    message: "Too many codes were sent to this address. Use the latest one, or wait 15 minutes.",
  });

  return {
    async sendCode({ email, request, composeMail }) {
      await clientLimiter.consumeAttempt(getClientAddress(request));
      await emailLimiter.consumeAttempt(email);
      const { code, expiresAt } = await issueCode(context, email);
      try {
        await context.mailer.sendMail(renderMail(context.publicUrl, composeMail(code)));
      } catch (error) {
        context.logger.warn({ err: error }, "code mail failed");
        await discardCode(context, email, code);
        await emailLimiter.refundAttempt(email);
        throw new ApiError(
          "unavailable",
          "We couldn't send the email. Check the address, or try again in a few minutes.",
        );
      }
      return { expiresAt };
    },

    async verifyCode(email, code) {
      const outcome = await consumeCode(context, email, code);
      if (outcome !== "accepted")
        throw new ApiError(refusalCode, REFUSAL_MESSAGES[outcome], { field: "code" });
      await emailLimiter.resetKey(email);
    },
  };
}
