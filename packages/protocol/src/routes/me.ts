import { deviceSchema, membershipSchema, signInCodeSchema, userSchema } from "../accounts";
import { createListSchema } from "../collections";
import { emailSchema, idSchema, nameSchema } from "../fields";
import { createPageSchema, defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";
import { codeSentSchema } from "./auth";

const MAX_CONFIRMED_ORG_COUNT = 10_000;

export const getMeRoute = defineRoute({
  method: "GET",
  path: "/me",
  summary: "Get the signed-in user",
  response: userSchema,
});

export const updateMeRoute = defineRoute({
  method: "PATCH",
  path: "/me",
  summary: "Change the user's name",
  body: z.object({ displayName: nameSchema }),
  response: userSchema,
});

export const changeEmailRoute = defineRoute({
  method: "POST",
  path: "/me/email",
  summary: "Mail a code to a new address or, given the code, move the account to it",
  body: z.object({ email: emailSchema, code: signInCodeSchema.optional() }),
  response: z.union([userSchema, codeSentSchema]),
});

export const listDevicesRoute = defineRoute({
  method: "GET",
  path: "/me/devices",
  summary: "List the signed-in devices, the current one first",
  response: createPageSchema(deviceSchema),
});

export const signOutDeviceRoute = defineRoute({
  method: "DELETE",
  path: "/me/devices/:id",
  summary: "Sign a device out",
  params: idParamsSchema,
});

const soleAdminOrgSchema = z.object({
  id: idSchema,
  name: z.string(),
  projectNames: z.array(z.string()),
  otherMembers: z.array(membershipSchema),
  /** Changes with the name, the projects and the members. Release 1.0.0 sends none. */
  fingerprint: z.string().default(""),
});

export type SoleAdminOrg = z.infer<typeof soleAdminOrgSchema>;

export const previewDeletionRoute = defineRoute({
  method: "GET",
  path: "/me/deletion-preview",
  summary: "List the orgs that would be deleted with the user",
  response: createPageSchema(soleAdminOrgSchema),
});

export const deleteMeRoute = defineRoute({
  method: "DELETE",
  path: "/me",
  summary: "Delete the user's data. `confirmation` is the account's email address",
  body: z.object({
    confirmation: z.string("Type your email address").trim().toLowerCase(),
    /** When given, the request is refused unless it would delete exactly these orgs. */
    confirmedOrgIds: createListSchema(idSchema, MAX_CONFIRMED_ORG_COUNT).optional(),
    /** When given, the request is refused unless these are the preview's current fingerprints. */
    confirmedFingerprints: createListSchema(
      z.string().max(100),
      MAX_CONFIRMED_ORG_COUNT,
    ).optional(),
  }),
});

export const getAccountStatusRoute = defineRoute({
  method: "POST",
  path: "/auth/account-status",
  summary: "Tell a signed-out device whether the account whose unsent work it holds was deleted",
  body: z.object({ userId: idSchema }),
  response: z.object({ isDeleted: z.boolean() }),
});
