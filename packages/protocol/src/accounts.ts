import { z } from "zod";
import {
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./fields";
import { LIMITS } from "./limits";
import { ROLES } from "./roles";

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

export type User = z.infer<typeof userSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type Org = z.infer<typeof orgSchema>;
