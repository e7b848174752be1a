import type { Credentials, User } from "@taptrail/protocol/accounts";
import {
  emailSignInRoute,
  listProvidersRoute,
  signOutRoute,
  socialCallbackRoute,
  socialFormCallbackRoute,
  socialSignInRoute,
  startSocialSignInRoute,
} from "@taptrail/protocol/routes/auth";
import type { Request } from "express";
import type { Feature, ServerContext } from "../context";
import { handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { getClientAddress } from "../rate-limits/client-address";
import { createRateLimiter } from "../rate-limits/rate-limiter";
import { composeSignInMail } from "./code-mails";
import { describeUserAgent } from "./device-name";
import { createEmailVerifier } from "./email-verifier";
import { createSignInPurgeHandler } from "./purge-job";
import { checkSignUpAllowed } from "./sign-up-policy";
import { buildReturnUrl, readCallbackForm } from "./social-callback";
import { SocialSignIn } from "./social-sign-in";
import { issueToken, revokeToken } from "./tokens";
import { deriveDisplayName, upsertUser } from "./users";

export function createAuthFeature(context: ServerContext): Feature {
  const { publicUrl, identityProviders } = context;
  const verifier = createEmailVerifier(context, "unauthorized");
  const socialSignIn = new SocialSignIn(context, verifier);
  const attemptLimiter = createRateLimiter(context, {
    name: "social-attempts-by-client",
    maxCount: 600,
    windowSeconds: 600,
    message: "Too many sign-ins were started from this network. Try again in 10 minutes.",
  });

  async function issueCredentials(
    user: User,
    request: Request,
    deviceName = describeUserAgent(request.get("User-Agent")),
  ): Promise<Credentials> {
    return { token: await issueToken(context, user.id, deviceName), user };
  }

  return {
    jobs: [createSignInPurgeHandler(context)],
    routes: [
      handlePublicRoute(emailSignInRoute, async ({ body, request }) => {
        const { email } = body;
        if (body.code === undefined) {
          return verifier.sendCode({
            email,
            request,
            composeMail: (code) => composeSignInMail(publicUrl, email, code),
          });
        }
        await verifier.verifyCode(email, body.code, request);
        await checkSignUpAllowed(context, email);
        const user = await upsertUser(context, email, deriveDisplayName(email));
        return issueCredentials(user, request, body.deviceName);
      }),

      handlePublicRoute(listProvidersRoute, async () => ({
        items: identityProviders.map(({ id, label }) => ({ id, label })),
        nextCursor: null,
        isSignUpOpen: !context.signUpDomains,
      })),

      handlePublicRoute(startSocialSignInRoute, async ({ body, request }) => {
        await attemptLimiter.consumeAttempt(getClientAddress(request));
        return socialSignIn.startAttempt(body.providerId, body.platform);
      }),

      handlePublicRoute(socialCallbackRoute, async ({ request, response }) => {
        const { search } = new URL(request.originalUrl, publicUrl);
        response.location(buildReturnUrl(publicUrl, search));
      }),

      handlePublicRoute(socialFormCallbackRoute, async ({ request, response }) => {
        response.location(buildReturnUrl(publicUrl, await readCallbackForm(request, response)));
      }),

      handlePublicRoute(socialSignInRoute, async ({ body, request }) => {
        const { attemptToken, providerResponse = "", code } = body;
        const result =
          code === undefined
            ? await socialSignIn.finishAttempt(attemptToken, providerResponse, request)
            : await socialSignIn.confirmIdentity(attemptToken, code, request);
        return "unconfirmedEmail" in result
          ? result
          : issueCredentials(result, request, body.deviceName);
      }),

      handleUserRoute(signOutRoute, async ({ user, tokenId }) => {
        await revokeToken(context, user.id, tokenId);
      }),
    ],
  };
}
