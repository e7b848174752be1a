import {
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./fields";
import { LIMITS } from "./limits";
import { ROLES } from "./roles";
import * as z from "./zod";

export const ACCOUNT_LIMITS = {
  codeLength: 8,
  /** An address that was sent more codes than this without a sign-in gets long ones. */
  shortCodesPerDay: 50,
  longCodeLength: 16,
  codeLifetimeMinutes: 10,
  codeAttemptCount: 5,
  tokenIdleDays: 90,
  invitationLifetimeDays: 7,
  invitationsPerDay: { perUser: 100, perNetwork: 300 },
  orgsPerUser: 100,
  /** Invitations included. */
  membershipsPerOrg: 1000,
} as const;

const { codeLength, longCodeLength } = ACCOUNT_LIMITS;
const CODE_MESSAGE = "Enter all the digits of the code in the email";

/** Accepts a code as it is pasted or typed: with spaces, dashes or full-width digits. */
export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
  .regex(new RegExp(`^(\\d{${codeLength}}|\\d{${longCodeLength}})$`), CODE_MESSAGE);

export const userSchema = z.object({
  id: idSchema,
  email: emailSchema,
  displayName: nameSchema,
  createdAt: timestampSchema,
});

export const credentialsSchema = z.object({ token: z.string(), user: userSchema });

export const roleSchema = z.enum(ROLES, "Choose admin, editor or viewer");

export const orgNameSchema = createRequiredTextSchema(LIMITS.orgNameLength, "Enter a name");

/** An org with the requesting user's role in it. */
export const orgSchema = z.object({
  id: idSchema,
  name: orgNameSchema,
  createdAt: timestampSchema,
  version: z.int(),
  role: roleSchema,
});

export const membershipSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Null, like `user`, until the invitation is accepted. */
  userId: idSchema.nullable(),
  user: userSchema.pick({ email: true, displayName: true }).nullable(),
  role: roleSchema,
  status: z.enum(["invited", "active"]),
  /** Null, like `expiresAt`, once the invitation is accepted. */
  invitedEmail: emailSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  /** True while the mail server refuses the invitation's mail. */
  hasDeliveryFailed: z.boolean(),
  version: z.int(),
});

/** An open invitation as its recipient sees it. `id` is the membership's. */
export const invitationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  orgName: z.string(),
  role: roleSchema,
  inviterName: z.string().nullable(),
});

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});

export type User = z.infer<typeof userSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type Org = z.infer<typeof orgSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type Device = z.infer<typeof deviceSchema>;
