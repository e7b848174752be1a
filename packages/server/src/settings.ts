import { z } from "zod";

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  override readonly name = "SettingsError";
}

/** Parses environment variables, treating an empty one as unset. Names every invalid setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ""),
  );
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? "not set" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new SettingsError(`Invalid settings:\n${lines.join("\n")}`);
}

/** A count of proxy hops, or a comma-separated list of proxy addresses and subnets. */
const trustProxySchema = z
  .string()
  .refine((value) => value !== "true", "give the number of proxies, such as 1, or their addresses")
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value !== "false" && value));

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
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SECRET_KEY: z.string().min(32, "must have at least 32 characters"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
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
