import type { KeyObject } from "node:crypto";
import { parseJson } from "@taptrail/protocol/parse-json";
import { SignJWT } from "jose";
import { z } from "zod";

export const APPLE_ISSUER = "https://appleid.apple.com";

/** Apple rejects the `profile` scope, and requires a form post when any scope is requested. */
export const APPLE_AUTHORIZATION_PARAMETERS = {
  scope: "openid email name",
  response_mode: "form_post",
};

/** A Sign in with Apple key, which takes the place of a client secret. */
export interface AppleSigningKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const userParameterSchema = z.object({
  name: z.object({ firstName: z.string().default(""), lastName: z.string().default("") }),
});

export function signAppleClientSecret(clientId: string, key: AppleSigningKey): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: key.keyId })
    .setIssuer(key.teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime("10m")
    .sign(key.privateKey);
}

/** Apple puts the name in no token. It posts it as `user`, on the first authorization only. */
export function readAppleUserName(callbackParameters: URLSearchParams): string | undefined {
  const user = parseJson(userParameterSchema, callbackParameters.get("user") ?? "");
  return user ? `${user.name.firstName} ${user.name.lastName}` : undefined;
}
