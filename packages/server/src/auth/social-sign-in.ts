import type { User } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { socialCallbackRoute } from "@taptrail/protocol/routes/auth";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Request } from "express";
import { randomNonce, randomPKCECodeVerifier } from "openid-client";
import { getTimestamp, type ServerContext } from "../context";
import { composeConfirmationMail } from "./code-mails";
import type { EmailVerifier } from "./email-verifier";
import { getProviderReason, isAuthorizationDenied } from "./provider-errors";
import { createRelyingParty, type ProviderIdentity, type RelyingParty } from "./relying-party";
import { checkSignUpAllowed } from "./sign-up-policy";
import { decodeCallbackQuery, generateState, type ClientPlatform } from "./social-callback";
import { createLinkedUser, findLinkedUser, linkIdentity } from "./social-identities";
import { socialAttempts, unconfirmedIdentities } from "./tables";
import { generateToken, hashToken } from "./tokens";
import { deriveDisplayName, upsertUser } from "./users";

const ATTEMPT_LIFETIME_MS = 30 * 60_000;
const EXPIRED_MESSAGE = "This sign-in has expired or was already used. Start again.";

export class SocialSignIn {
  private readonly context: ServerContext;
  private readonly verifier: EmailVerifier;
  private readonly relyingParties: RelyingParty[];

  constructor(context: ServerContext, verifier: EmailVerifier) {
    this.context = context;
    this.verifier = verifier;
    this.relyingParties = context.identityProviders.map((provider) =>
      createRelyingParty(provider, context.publicUrl + socialCallbackRoute.path),
    );
  }

  async startAttempt(
    providerId: string,
    platform: ClientPlatform,
  ): Promise<{ authorizationUrl: string; attemptToken: string }> {
    const party = this.requireRelyingParty(providerId);
    const checks = {
      state: generateState(platform),
      nonce: randomNonce(),
      codeVerifier: randomPKCECodeVerifier(),
    };
    const authorizationUrl = await party.buildAuthorizationUrl(checks).catch((error: unknown) => {
      const reason = getProviderReason(error);
      this.context.logger.warn({ err: error, providerId, reason }, "provider discovery failed");
      throw new ApiError(
        "unavailable",
        `${party.provider.label} can't be reached. Try again, or sign in with your email.`,
      );
    });
    const attemptToken = generateToken();
    await this.context.database
      .insert(socialAttempts)
      .values({ ...this.buildAttemptColumns(attemptToken), ...checks, providerId });
    return { authorizationUrl, attemptToken };
  }

  /** A provider's email claim can create an account, but never grants access to an existing one. */
  async finishAttempt(
    attemptToken: string,
    providerResponse: string,
    request: Request,
  ): Promise<User | { unconfirmedEmail: string; codeLength?: number }> {
    const { identity, label } = await this.redeemResponse(attemptToken, providerResponse);
    const linkedUser = await findLinkedUser(this.context.database, identity);
    if (linkedUser) return linkedUser;

    const { issuer, subject, email, name } = identity;
    if (!email) {
      throw new ApiError(
        "unauthorized",
        `${label} didn't share an email address. Sign in with your email instead.`,
      );
    }
    const newIdentity = { issuer, subject, email, displayName: name ?? deriveDisplayName(email) };
    if (identity.isEmailVerified) {
      await checkSignUpAllowed(this.context, email);
      const newUser = await createLinkedUser(this.context, newIdentity);
      if (newUser) return newUser;
    }

    const { codeLength } = await this.verifier.sendCode({
      email,
      request,
      composeMail: (code) => composeConfirmationMail(`sign in with ${label}`, email, code),
    });
    await this.context.database
      .insert(unconfirmedIdentities)
      .values({ ...this.buildAttemptColumns(attemptToken), ...newIdentity });
    return { unconfirmedEmail: email, codeLength };
  }

  async confirmIdentity(attemptToken: string, code: string, request: Request): Promise<User> {
    const { database } = this.context;
    const attemptFilter = this.buildAttemptFilter(unconfirmedIdentities, attemptToken);
    const [identity] = await database.select().from(unconfirmedIdentities).where(attemptFilter);
    if (!identity) throw new ApiError("unauthorized", EXPIRED_MESSAGE);

    await this.verifier.verifyCode(identity.email, code, request);
    await checkSignUpAllowed(this.context, identity.email);
    await database.delete(unconfirmedIdentities).where(attemptFilter);
    const user = await upsertUser(this.context, identity.email, identity.displayName);
    await linkIdentity(database, identity, user.id);
    return user;
  }

  /** Deletes the attempt first, so that a response is accepted at most once. */
  private async redeemResponse(
    attemptToken: string,
    providerResponse: string,
  ): Promise<{ identity: ProviderIdentity; label: string }> {
    const [attempt] = await this.context.database
      .delete(socialAttempts)
      .where(this.buildAttemptFilter(socialAttempts, attemptToken))
      .returning();
    if (!attempt) throw new ApiError("unauthorized", EXPIRED_MESSAGE);

    const party = this.requireRelyingParty(attempt.providerId);
    const { id: providerId, label } = party.provider;
    try {
      const identity = await party.fetchIdentity(decodeCallbackQuery(providerResponse), attempt);
      return { identity, label };
    } catch (error) {
      const reason = getProviderReason(error);
      this.context.logger.warn({ err: error, providerId, reason }, "provider sign-in refused");
      if (isAuthorizationDenied(error))
        throw new ApiError("unauthorized", `Sign-in with ${label} was cancelled or refused.`);
      throw new ApiError("unauthorized", `Sign-in with ${label} couldn't be verified. Try again.`);
    }
  }

  private requireRelyingParty(providerId: string): RelyingParty {
    const party = this.relyingParties.find(({ provider }) => provider.id === providerId);
    if (!party) throw new ApiError("invalid", "This way of signing in isn't available");
    return party;
  }

  private buildAttemptColumns(attemptToken: string): { tokenHash: string; expiresAt: string } {
    const expiresAt = getTimestamp(this.context.clock, ATTEMPT_LIFETIME_MS);
    return { tokenHash: hashToken(attemptToken), expiresAt };
  }

  private buildAttemptFilter(
    table: typeof socialAttempts | typeof unconfirmedIdentities,
    attemptToken: string,
  ): SQL | undefined {
    return and(
      eq(table.tokenHash, hashToken(attemptToken)),
      gt(table.expiresAt, getTimestamp(this.context.clock)),
    );
  }
}
