import { ApiError } from "@taptrail/protocol/errors";
import {
  emailSignInRoute,
  listProvidersRoute,
  signOutRoute,
  socialSignInRoute,
  startSocialSignInRoute,
} from "@taptrail/protocol/routes/auth";
import { getMeRoute, listDevicesRoute, previewDeletionRoute } from "@taptrail/protocol/routes/me";
import { listInvitationsRoute } from "@taptrail/protocol/routes/memberships";
import type { InMemoryServer } from "./in-memory-server";

export const SIGN_IN_CODE = "12345678";
export const PROVIDER_RESPONSE = "provider-response";
const ATTEMPT_TOKEN = "attempt-token";

/** Signs in as `member`, given SIGN_IN_CODE or PROVIDER_RESPONSE. */
export function addAccountRoutes(server: InMemoryServer, { token, user }) {
  function issueCredentials(isProven: boolean) {
    if (!isProven) throw new ApiError("unauthorized", "The server refused this sign-in");
    return { token, user };
  }

  server.handlePublicRoute(emailSignInRoute, ({ body: { email, code } }) =>
    code
      ? issueCredentials(email === user.email && code === SIGN_IN_CODE)
      : { expiresAt: new Date().toISOString() },
  );
  server.handlePublicRoute(listProvidersRoute, () => ({
    items: [{ id: "sso", label: "SSO" }],
    nextCursor: null,
  }));
  server.handlePublicRoute(startSocialSignInRoute, () => ({
    authorizationUrl: "https://provider.test/authorize",
    attemptToken: ATTEMPT_TOKEN,
  }));
  server.handlePublicRoute(socialSignInRoute, ({ body }) =>
    issueCredentials(
      body.attemptToken === ATTEMPT_TOKEN && body.providerResponse === PROVIDER_RESPONSE,
    ),
  );
  server.handleUserRoute(signOutRoute, () => undefined);
  server.handleUserRoute(getMeRoute, (call) => call.user);
  for (const route of [listInvitationsRoute, listDevicesRoute, previewDeletionRoute])
    server.handleUserRoute(route, () => ({ items: [], nextCursor: null }));
}
