import { emailSchema, nameSchema } from "@taptrail/protocol/fields";
import * as openid from "openid-client";
import { APPLE_AUTHORIZATION_PARAMETERS, readAppleUserName, signAppleClientSecret } from "./apple";
import { GOOGLE_ISSUER, type IdentityProvider } from "./identity-providers";

const REQUEST_TIMEOUT_SECONDS = 10;

/** The values that bind a provider's response to one sign-in. */
interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  email: string | undefined;
  isEmailVerified: boolean;
  name: string | undefined;
}

/** Our side of the OpenID Connect code flow, with PKCE, for one provider. */
export interface RelyingParty {
  provider: IdentityProvider;
  buildAuthorizationUrl(checks: AuthorizationChecks): Promise<string>;
  /** Redeems the code in `callbackQuery`. Throws unless the state and the ID token are valid. */
  fetchIdentity(callbackQuery: string, checks: AuthorizationChecks): Promise<ProviderIdentity>;
}

/** OpenID Connect defaults to Basic, but providers differ on how to decode it, so POST is preferred. */
function createClientAuth({ clientId, clientSecret }: IdentityProvider): openid.ClientAuth {
  return async (server, ...request) => {
    const secret =
      typeof clientSecret === "string"
        ? clientSecret
        : await signAppleClientSecret(clientId, clientSecret);
    const supportsPost =
      server.token_endpoint_auth_methods_supported?.includes("client_secret_post");
    const createAuth = supportsPost ? openid.ClientSecretPost : openid.ClientSecretBasic;
    return createAuth(secret)(server, ...request);
  };
}

function discoverProvider(provider: IdentityProvider): Promise<openid.Configuration> {
  const issuerUrl = new URL(provider.issuer);
  const extensions = [openid.enableNonRepudiationChecks];
  if (issuerUrl.protocol === "http:") extensions.push(openid.allowInsecureRequests);
  return openid.discovery(issuerUrl, provider.clientId, {}, createClientAuth(provider), {
    execute: extensions,
    timeout: REQUEST_TIMEOUT_SECONDS,
  });
}

export function createRelyingParty(provider: IdentityProvider, redirectUri: string): RelyingParty {
  const isApple = typeof provider.clientSecret !== "string";
  let cachedConfiguration: openid.Configuration | undefined;

  // Discovery waits for the first sign-in, so a provider's outage cannot stop the server starting.
  async function getConfiguration(): Promise<openid.Configuration> {
    cachedConfiguration ??= await discoverProvider(provider);
    return cachedConfiguration;
  }

  return {
    provider,

    async buildAuthorizationUrl({ state, nonce, codeVerifier }) {
      const url = openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: redirectUri,
        scope: "openid email profile",
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: "S256",
        // Google otherwise reuses the last account; other providers may reject this value.
        ...(provider.issuer === GOOGLE_ISSUER && { prompt: "select_account" }),
        ...(isApple && APPLE_AUTHORIZATION_PARAMETERS),
      });
      // Apple documents only percent-encoding for the spaces between scopes.
      url.search = url.search.replaceAll("+", "%20");
      return url.href;
    },

    async fetchIdentity(callbackQuery, { state, nonce, codeVerifier }) {
      const configuration = await getConfiguration();
      const callbackUrl = new URL(redirectUri);
      callbackUrl.search = callbackQuery;
      const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const idToken = tokens.claims();
      if (!idToken) throw new Error("Token response has no ID token");

      // In the code flow a provider may return profile claims from UserInfo alone.
      const profile =
        idToken.email || !configuration.serverMetadata().userinfo_endpoint
          ? idToken
          : await openid.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
      const name = isApple ? readAppleUserName(callbackUrl.searchParams) : profile.name;
      return {
        issuer: idToken.iss,
        subject: idToken.sub,
        email: emailSchema.safeParse(profile.email).data,
        // Apple may send this claim as a string.
        isEmailVerified: profile.email_verified === true || profile.email_verified === "true",
        name: nameSchema.safeParse(name).data,
      };
    },
  };
}
