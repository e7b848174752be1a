import {
  AuthorizationResponseError,
  ResponseBodyError,
  WWWAuthenticateChallengeError,
} from "openid-client";

const MAX_REASON_LENGTH = 500;

/** The second code is Apple's. */
const DENIAL_CODES = ["access_denied", "user_cancelled_authorize"];

/** True when the user, or the provider's policy, declined the sign-in. */
export function isAuthorizationDenied(error: unknown): boolean {
  return error instanceof AuthorizationResponseError && DENIAL_CODES.includes(error.error);
}

function formatOAuthError(fields: { error?: string; error_description?: string } = {}): string {
  const reason = [fields.error, fields.error_description].filter(Boolean).join(": ");
  // A description can quote the user's email address.
  return reason.slice(0, MAX_REASON_LENGTH).replace(/\S+@\S*/g, "[address]");
}

/** The provider's own reason, which openid-client leaves out of an error's message. */
export function getProviderReason(error: unknown): string | undefined {
  if (error instanceof AuthorizationResponseError || error instanceof ResponseBodyError)
    return formatOAuthError(error);
  if (error instanceof WWWAuthenticateChallengeError)
    return formatOAuthError(error.cause[0]?.parameters);
  return error instanceof Error && error.cause instanceof Error ? error.cause.message : undefined;
}
