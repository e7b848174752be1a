import express from "express";
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override readonly name = "SettingsError";
  /** Each has the form "NAME: cause". */
  readonly problems: string[];

  constructor(problems: string[]) {
    super(["Invalid settings:", ...problems].join("\n  "));
    this.problems = problems;
  }
}

/**
 * Parses the environment variables that start with `prefix`, treating an empty one as unset. The
 * keys of `schema` omit the prefix. Names every invalid setting.
 */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
  prefix = "",
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment)
      .filter(([name, value]) => name.startsWith(prefix) && value !== "")
      .map(([name, value]) => [name.slice(prefix.length), value]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const key = String(path[0]);
    return `${prefix}${key}: ${values[key] === undefined ? "not set" : message}`;
  });
  throw new SettingsError([...new Set(problems)]);
}

/** Runs all `readers`, and throws one `SettingsError` with the problems of every one. */
export function validateSettings(readers: (() => unknown)[]): void {
  const problems: string[] = [];
  for (const readSettings of readers) {
    try {
      readSettings();
    } catch (error) {
      if (!(error instanceof SettingsError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new SettingsError(problems);
}

/** Express compiles the value when it is set, and throws for an invalid address. */
function isTrustProxyValue(value: number | string | false): boolean {
  try {
    express().set("trust proxy", value);
    return true;
  } catch {
    return false;
  }
}

/** A count of proxy hops, or a comma-separated list of proxy addresses and subnets. */
const trustProxySchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value !== "false" && value))
  .refine(isTrustProxyValue, "give the number of proxies, such as 1, or their addresses");

const mailDomainSchema = z
  .string()
  .regex(z.regexes.domain, "must be open, invited or a list of mail domains");

function parseSignUpDomains(value: string): string[] | undefined {
  if (value === "open") return undefined;
  return value === "invited"
    ? []
    : value
        .split(/[\s,]+/)
        .filter(Boolean)
        .map((domain) => domain.replace(/^@/, ""));
}

const signUpSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform(parseSignUpDomains)
  .pipe(z.array(mailDomainSchema).optional());

export const serverSettingsSchema = z.object({
  DATABASE_URL: z.string(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be a URL that starts with https:// or http://" })
    .transform((url) => new URL(url).origin),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a number from 0 to 65535").int().min(0).max(65_535).default(3000),
  SECRET_KEY: z.string().min(32, "must have at least 32 characters"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL, with its password percent-encoded",
  }),
  MAIL_FROM: z.string().includes("@", "must hold an email address"),
  // The default HOST is reachable only through a proxy on the same machine.
  TRUST_PROXY: trustProxySchema.default("loopback"),
  SIGN_UP: signUpSchema.optional(),
  READ_SCREENS: z.stringbool("must be true or false").default(true),
  STORAGE_QUOTA_GB: z.coerce
    .number("must be a number of gigabytes")
    .positive()
    .max(1_000_000)
    .optional(),
});
