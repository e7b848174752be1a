import { ApiError } from "@taptrail/protocol/errors";
import {
  changeEmailRoute,
  deleteMeRoute,
  getAccountStatusRoute,
  getMeRoute,
  listDevicesRoute,
  previewDeletionRoute,
  signOutDeviceRoute,
  updateMeRoute,
} from "@taptrail/protocol/routes/me";
import { desc, eq } from "drizzle-orm";
import { composeConfirmationMail } from "../auth/code-mails";
import { createEmailVerifier } from "../auth/email-verifier";
import { authTokens, users } from "../auth/tables";
import { revokeToken } from "../auth/tokens";
import type { Feature, ServerContext } from "../context";
import { handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { deleteAccount, listSoleAdminOrgs } from "./deletion";
import { changeEmail, updateProfile } from "./profile";

export function createAccountFeature(context: ServerContext): Feature {
  const { database } = context;
  const verifier = createEmailVerifier(context, "invalid");
  return {
    routes: [
      handleUserRoute(getMeRoute, async ({ user }) => user),

      handleUserRoute(updateMeRoute, ({ user, body }) => updateProfile(context, user, body)),

      handleUserRoute(changeEmailRoute, async ({ user, body, request }) => {
        const { email } = body;
        if (email === user.email)
          throw new ApiError("invalid", "This is already your email address", { field: "email" });
        if (body.code === undefined) {
          return verifier.sendCode({
            email,
            request,
            composeMail: (code) =>
              composeConfirmationMail("use this address for your account", email, code),
          });
        }
        await verifier.verifyCode(email, body.code, request);
        return changeEmail(context, user, email);
      }),

      handleUserRoute(listDevicesRoute, async ({ user, tokenId }) => {
        const devices = await database
          .select({
            id: authTokens.id,
            name: authTokens.deviceName,
            createdAt: authTokens.createdAt,
            lastUsedAt: authTokens.lastUsedAt,
          })
          .from(authTokens)
          .where(eq(authTokens.userId, user.id))
          .orderBy(desc(eq(authTokens.id, tokenId)), desc(authTokens.lastUsedAt));
        return {
          items: devices.map((device) => ({ ...device, isCurrent: device.id === tokenId })),
          nextCursor: null,
        };
      }),

      handleUserRoute(signOutDeviceRoute, async ({ user, params }) => {
        if (!(await revokeToken(context, user.id, params.id)))
          throw new ApiError("not_found", "This device is already signed out");
      }),

      handleUserRoute(previewDeletionRoute, async ({ user }) => ({
        items: await listSoleAdminOrgs(database, user.id),
        nextCursor: null,
      })),

      handleUserRoute(deleteMeRoute, async ({ user, body }) => {
        if (body.confirmation !== user.email) {
          throw new ApiError("invalid", "Type your account's email address to confirm", {
            field: "confirmation",
          });
        }
        await deleteAccount(context, user, body);
      }),

      handlePublicRoute(getAccountStatusRoute, async ({ body }) => ({
        isDeleted: (await database.$count(users, eq(users.id, body.userId))) === 0,
      })),
    ],
  };
}
