import { setTimeout as sleep } from "node:timers/promises";
import { ACCOUNT_LIMITS } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import type { CodeSent } from "@taptrail/protocol/routes/auth";
import type { Request } from "express";
import type { ServerContext } from "../context";
import { getMailFailure } from "../mail/mail-error";
import { renderMail, type MailContent } from "../mail/render-mail";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { consumeCode, discardCode, issueCode } from "./code-store";

/** Below the app's request timeout. A slower delivery continues after the response. */
const DELIVERY_WAIT_MS = 25_000;

const REFUSAL_MESSAGES = {
  wrong: "That code isn't right. Check the email and try again.",
  unusable: "That code has expired, been used or been tried too many times. Ask for a new one.",
};

const MAIL_FAILURE_MESSAGES = {
  rejected: "We couldn't send the email: the mail server refused it. Check the address.",
  unsent: "We couldn't send the email. Check the address, or try again in a few minutes.",
};

interface CodeRequest {
  email: string;
  request: Request;
  composeMail(code: string): MailContent;
}

/** Proves that the caller can read an address's mail. */
export interface EmailVerifier {
  sendCode(codeRequest: CodeRequest): Promise<CodeSent>;
  verifyCode(email: string, code: string, request: Request): Promise<void>;
}

/**
 * Every limit that refuses is per network, so that one network cannot lock out another.
 * A signed-in route passes `invalid` as `refusalCode`, because a 401 would sign its client out.
 */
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
  const emailLimiter = createRateLimiter(context, {
    name: "codes-by-email-and-client",
    maxCount: 5,
    windowSeconds: 900,
    message: "Too many codes were sent to this address. Use the latest one, or wait 15 minutes.",
  });
  const shortCodeLimiter = createRateLimiter(context, {
    name: "short-codes-by-email",
    maxCount: ACCOUNT_LIMITS.shortCodesPerDay,
    windowSeconds: 24 * 3600,
    message: "Too many short codes were sent to this address.",
  });

  /** Bounds the guesses at short codes from any number of networks, without refusing anyone. */
  async function chooseCodeLength(email: string): Promise<number> {
    try {
      await shortCodeLimiter.consumeAttempt(email);
      return ACCOUNT_LIMITS.codeLength;
    } catch (error) {
      if (error instanceof ApiError) return ACCOUNT_LIMITS.longCodeLength;
      throw error;
    }
  }

  async function deliverCode({ email, composeMail }: CodeRequest, code: string): Promise<void> {
    try {
      await context.mailer.sendMail(renderMail(context.publicUrl, composeMail(code)));
    } catch (error) {
      context.logger.warn({ err: error }, "code mail failed");
      const failure = getMailFailure(error);
      if (failure === "unconfirmed") return;
      await discardCode(context, email, code);
      throw new ApiError("unavailable", MAIL_FAILURE_MESSAGES[failure]);
    }
  }

  return {
    async sendCode(codeRequest) {
      const { email } = codeRequest;
      const clientAddress = getClientAddress(codeRequest.request);
      await clientLimiter.consumeAttempt(clientAddress);
      return emailLimiter.runAttempt(`${clientAddress}/${email}`, async () => {
        const codeLength = await chooseCodeLength(email);
        const { code, expiresAt } = await issueCode(context, { email, clientAddress }, codeLength);
        await Promise.race([
          deliverCode(codeRequest, code),
          sleep(DELIVERY_WAIT_MS, undefined, { ref: false }),
        ]);
        return codeLength === ACCOUNT_LIMITS.codeLength ? { expiresAt } : { expiresAt, codeLength };
      });
    },

    async verifyCode(email, code, request) {
      const clientAddress = getClientAddress(request);
      const outcome = await consumeCode(context, { email, clientAddress }, code);
      if (outcome !== "accepted")
        throw new ApiError(refusalCode, REFUSAL_MESSAGES[outcome], { field: "code" });
      await emailLimiter.resetKey(`${clientAddress}/${email}`);
      await shortCodeLimiter.resetKey(email);
    },
  };
}
