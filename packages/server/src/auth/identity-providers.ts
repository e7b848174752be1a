import { z } from "zod";
import { parseSettings, type Environment } from "../settings";

export interface IdentityProvider {
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
}

/** Reads one provider per `OIDC_<NAME>_CLIENT_ID` setting. */
export function readIdentityProviders(environment: Environment): IdentityProvider[] {
  const names = Object.keys(environment).flatMap(
    (key) => /^OIDC_(\w+)_CLIENT_ID$/.exec(key)?.[1] ?? [],
  );
  return names.map((name) => {
    const readSetting = (suffix: string): string => {
      const key = `OIDC_${name}_${suffix}`;
      return parseSettings(z.object({ [key]: z.string() }), environment)[key] ?? "";
    };
    return {
      id: name.toLowerCase(),
      label: readSetting("LABEL"),
      issuer: readSetting("ISSUER"),
      clientId: readSetting("CLIENT_ID"),
      clientSecret: readSetting("CLIENT_SECRET"),
    };
  });
}
