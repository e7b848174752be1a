import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { parseSettings, type Environment } from "../settings";
import { APPLE_ISSUER, type AppleSigningKey } from "./apple";

const SETTING_NAME_PATTERN = /^OIDC_(\w+)_(?:CLIENT_ID|CLIENT_SECRET|ISSUER|LABEL)$/;

export const GOOGLE_ISSUER = "https://accounts.google.com";

const DEFAULT_ISSUERS: Record<string, string> = { GOOGLE: GOOGLE_ISSUER, APPLE: APPLE_ISSUER };

const issuerSchema = z
  .url()
  .regex(
    /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/,
    "must be an https URL, or an http URL on loopback",
  );

/** Accepts line breaks as they are, or written as backslash-n. */
const privateKeySchema = z.string().transform((text, context) => {
  try {
    return createPrivateKey(text.replaceAll("\\n", "\n").trim());
  } catch {
    context.addIssue("must be the whole text of the .p8 file");
    return z.NEVER;
  }
});

const appleKeySchema = z
  .object({
    OIDC_APPLE_TEAM_ID: z.string().trim(),
    OIDC_APPLE_KEY_ID: z.string().trim(),
    OIDC_APPLE_PRIVATE_KEY: privateKeySchema,
  })
  .transform((settings) => ({
    teamId: settings.OIDC_APPLE_TEAM_ID,
    keyId: settings.OIDC_APPLE_KEY_ID,
    privateKey: settings.OIDC_APPLE_PRIVATE_KEY,
  }));

export interface IdentityProvider {
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  /** A signing key selects Apple's variant of the protocol. */
  clientSecret: string | AppleSigningKey;
}

/** "ACME_SSO" gives "Acme Sso". */
function getDefaultLabel(name: string): string {
  return name
    .split("_")
    .map((word) => word.charAt(0) + word.slice(1).toLowerCase())
    .join(" ");
}

function readProvider(environment: Environment, name: string): IdentityProvider {
  function readSetting(suffix: string, schema: z.ZodType<string> = z.string().trim()): string {
    const key = `OIDC_${name}_${suffix}`;
    return parseSettings(z.object({ [key]: schema }), environment)[key] ?? "";
  }
  const defaultIssuer = DEFAULT_ISSUERS[name];
  return {
    id: name.toLowerCase(),
    label: readSetting("LABEL", z.string().default(getDefaultLabel(name))),
    issuer: readSetting(
      "ISSUER",
      defaultIssuer ? issuerSchema.default(defaultIssuer) : issuerSchema,
    ),
    clientId: readSetting("CLIENT_ID"),
    clientSecret:
      name === "APPLE" ? parseSettings(appleKeySchema, environment) : readSetting("CLIENT_SECRET"),
  };
}

/** Reads one provider per `<NAME>` among the non-empty `OIDC_<NAME>_*` settings. */
export function readIdentityProviders(environment: Environment): IdentityProvider[] {
  const names = Object.keys(environment)
    .filter((key) => environment[key])
    .flatMap((key) => SETTING_NAME_PATTERN.exec(key)?.[1] ?? []);
  return [...new Set(names)].sort().map((name) => readProvider(environment, name));
}
