import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import express from "express";
import { jwtVerify, SignJWT } from "jose";
import { listenOnLoopback, LOOPBACK_HOST } from "../../dev/listen";

const [CLIENT_ID, TEAM_ID, KEY_ID] = ["test.taptrail.web", "TEAM123456", "KEY1234567"];
const SCOPES = ["openid", "email", "name"];
const MAX_SECRET_LIFETIME_SECONDS = 15_777_000;

/** Sign in with Apple's REST API as Apple documents it, on loopback. It has no UserInfo endpoint. */
export async function startAppleProvider() {
  const developerKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const signingKey = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const claimsByCode = new Map();
  const app = express();
  const httpServer = createServer(app);
  const issuer = `http://${LOOPBACK_HOST}:${await listenOnLoopback(httpServer)}`;

  function isValidSecret(secret) {
    const expected = { issuer: TEAM_ID, subject: CLIENT_ID, audience: "https://appleid.apple.com" };
    return jwtVerify(secret, developerKey.publicKey, { ...expected, algorithms: ["ES256"] }).then(
      ({ protectedHeader, payload }) =>
        protectedHeader.kid === KEY_ID && payload.exp - payload.iat <= MAX_SECRET_LIFETIME_SECONDS,
      () => false,
    );
  }

  async function redeemCode({ client_id, client_secret, code }) {
    if (client_id !== CLIENT_ID || !(await isValidSecret(client_secret)))
      return { error: "invalid_client" };
    const claims = claimsByCode.get(code);
    if (!claimsByCode.delete(code)) return { error: "invalid_grant" };
    const idToken = await new SignJWT({ iss: issuer, aud: CLIENT_ID, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "signing" })
      .setIssuedAt()
      .setExpirationTime("10m")
      .sign(signingKey.privateKey);
    return { access_token: randomUUID(), token_type: "Bearer", id_token: idToken };
  }

  app.get("/.well-known/openid-configuration", (_request, response) => {
    response.json({
      issuer,
      authorization_endpoint: `${issuer}/auth/authorize`,
      token_endpoint: `${issuer}/auth/token`,
      jwks_uri: `${issuer}/auth/keys`,
      scopes_supported: SCOPES,
      id_token_signing_alg_values_supported: ["RS256"],
      token_endpoint_auth_methods_supported: ["client_secret_post"],
    });
  });
  app.get("/auth/keys", (_request, response) => {
    const key = signingKey.publicKey.export({ format: "jwk" });
    response.json({ keys: [{ ...key, kid: "signing", alg: "RS256", use: "sig" }] });
  });
  app.post("/auth/token", express.urlencoded(), (request, response) =>
    redeemCode(request.body).then((body) => response.status(body.error ? 400 : 200).json(body)),
  );

  return {
    settings: {
      OIDC_APPLE_ISSUER: issuer,
      OIDC_APPLE_CLIENT_ID: CLIENT_ID,
      OIDC_APPLE_TEAM_ID: TEAM_ID,
      OIDC_APPLE_KEY_ID: KEY_ID,
      OIDC_APPLE_PRIVATE_KEY: developerKey.privateKey.export({ type: "pkcs8", format: "pem" }),
    },

    /** Does the consent page's part: checks the request, and posts the form to its redirect URI. */
    submitConsent(authorizationUrl, claims, formFields = {}) {
      const query = Object.fromEntries(new URL(authorizationUrl).searchParams);
      if (!query.scope.split(" ").every((scope) => SCOPES.includes(scope)))
        throw new Error(`invalid_scope: ${query.scope}`);
      if (query.response_mode !== "form_post")
        throw new Error("invalid_request: response_mode must be form_post");
      const code = randomUUID();
      claimsByCode.set(code, { sub: randomUUID(), nonce: query.nonce, ...claims });
      const body = new URLSearchParams({ state: query.state, ...formFields });
      if (!body.has("error")) body.set("code", code);
      return fetch(query.redirect_uri, { method: "POST", body, redirect: "manual" });
    },

    close: () => httpServer.close().closeAllConnections(),
  };
}
