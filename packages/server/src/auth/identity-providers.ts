import { z } from "zod";
import { parseSettings, type Environment } from "../settings";

const SETTING_NAME_PATTERN = /^OIDC_(\w+)_(?:CLIENT_ID|CLIENT_SECRET|ISSUER|LABEL)$/;

export const GOOGLE_ISSUER = "https://accounts.google.com";

const issuerSchema = z
  .url()
  .regex(
    /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/,
    "must be an https URL, or an http URL on loopback",
  );

export interface IdentityProvider {
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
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
  return {
    id: name.toLowerCase(),
    label: readSetting("LABEL", z.string().default(getDefaultLabel(name))),
    issuer: readSetting(
      "ISSUER",
      name === "GOOGLE" ? issuerSchema.default(GOOGLE_ISSUER) : issuerSchema,
    ),
    clientId: readSetting("CLIENT_ID"),
    clientSecret: readSetting("CLIENT_SECRET"),
  };
}

/** Reads one provider per `<NAME>` among the non-empty `OIDC_<NAME>_*` settings. */
export function readIdentityProviders(environment: Environment): IdentityProvider[] {
  const names = Object.keys(environment)
    .filter((key) => environment[key])
    .flatMap((key) => SETTING_NAME_PATTERN.exec(key)?.[1] ?? []);
  return [...new Set(names)].sort().map((name) => readProvider(environment, name));
}
