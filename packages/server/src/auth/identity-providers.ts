import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { parseSettings, type Environment } from "../settings";
import { APPLE_ISSUER, type AppleSigningKey } from "./apple";

const SETTING_NAME_PATTERN = /^OIDC_(\w+)_(?:CLIENT_ID|CLIENT_SECRET|ISSUER|LABEL|TEAM_ID)$/;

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
  .object({ TEAM_ID: z.string().trim(), KEY_ID: z.string().trim(), PRIVATE_KEY: privateKeySchema })
  .transform((settings) => ({
    clientSecret: {
      teamId: settings.TEAM_ID,
      keyId: settings.KEY_ID,
      privateKey: settings.PRIVATE_KEY,
    },
  }));

const clientSecretSchema = z
  .object({ CLIENT_SECRET: z.string().trim() })
  .transform((settings) => ({ clientSecret: settings.CLIENT_SECRET }));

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
  const defaultIssuer = DEFAULT_ISSUERS[name];
  const schema = z
    .object({
      LABEL: z.string().default(getDefaultLabel(name)),
      ISSUER: defaultIssuer ? issuerSchema.default(defaultIssuer) : issuerSchema,
      CLIENT_ID: z.string().trim(),
    })
    .and(name === "APPLE" ? appleKeySchema : clientSecretSchema);
  const settings = parseSettings(schema, environment, `OIDC_${name}_`);
  return {
    id: name.toLowerCase(),
    label: settings.LABEL,
    issuer: settings.ISSUER,
    clientId: settings.CLIENT_ID,
    clientSecret: settings.clientSecret,
  };
}

/** Reads one provider per `<NAME>` among the non-empty `OIDC_<NAME>_*` settings. */
export function readIdentityProviders(environment: Environment): IdentityProvider[] {
  const names = Object.keys(environment)
    .filter((key) => environment[key])
    .flatMap((key) => SETTING_NAME_PATTERN.exec(key)?.[1] ?? []);
  return [...new Set(names)].sort().map((name) => readProvider(environment, name));
}
