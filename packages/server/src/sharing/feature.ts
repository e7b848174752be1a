import {
  createShareLinkRoute,
  getLinkEventsRoute,
  getLinkImageRoute,
  getLinkPageRoute,
  getLinkPrototypeRoute,
  getPlayerAssetRoute,
  listShareLinksRoute,
  revokeShareLinkRoute,
  unlockLinkRoute,
  updateShareLinkRoute,
} from "@taptrail/protocol/routes/sharing";
import { z } from "zod";
import type { Feature, ServerContext } from "../context";
import { handleGuardedUserRoute, handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { handleJob, type Job } from "../jobs/queue";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { authorizeAnyOrg } from "../orgs/access";
import { sendSharedBody } from "../public-prototype/shared-body";
import { authorizeVisitor } from "./link-access";
import { sendLinkPage } from "./link-page";
import { readLinkPrototype } from "./link-prototype";
import { createLinkStreams } from "./link-streams";
import { purgeOldAttempts } from "./lockout";
import { authorizeLinkEditor, createLink, listLinks, revokeLink, updateLink } from "./share-links";
import { sendPlayerAsset } from "./player-assets";
import { unlockLink } from "./unlock-link";

const purgeAttemptsJob: Job<object> = {
  name: "purge-password-attempts",
  dataSchema: z.object({}),
  schedule: "17 3 * * *",
};

export function createSharingFeature(context: ServerContext): Feature {
  const linkStreams = createLinkStreams(context);
  return {
    pushChannel: linkStreams,
    jobs: [handleJob(purgeAttemptsJob, () => purgeOldAttempts(context))],
    routes: [
      handleUserRoute(listShareLinksRoute, async ({ user, params }) => ({
        items: await listLinks(context, user.id, params.id),
        nextCursor: null,
      })),
      handleGuardedUserRoute(
        createShareLinkRoute,
        ({ user }) =>
          authorizeAnyOrg(context.database, { userId: user.id, permission: "share-links.manage" }),
        ({ user, body }) => createLink(context, user.id, body),
      ),
      handleGuardedUserRoute(
        updateShareLinkRoute,
        ({ user, params }) => authorizeLinkEditor(context, user.id, params.id),
        ({ body }, editedLink) => updateLink(context, editedLink, body),
      ),
      handleUserRoute(revokeShareLinkRoute, ({ user, params }) =>
        revokeLink(context, user.id, params.id),
      ),

      handlePublicRoute(getLinkPageRoute, (call) => sendLinkPage(context, call)),
      handlePublicRoute(unlockLinkRoute, async (call) => {
        await unlockLink(context, call);
        return { unlocked: true as const };
      }),
      handlePublicRoute(getLinkPrototypeRoute, async ({ params, query, request, response }) => {
        const record = await authorizeVisitor(context, params.token, request);
        const { version, body } = await readLinkPrototype(context, record);
        if (version !== query.knownVersion) sendSharedBody(response, "json", body);
        return undefined;
      }),
      handlePublicRoute(getLinkEventsRoute, async ({ params, request, response }) =>
        linkStreams.openStream(await authorizeVisitor(context, params.token, request), response),
      ),
      handlePublicRoute(getLinkImageRoute, async ({ params, request, response }) => {
        const { token, key: imageKey, name } = params;
        const record = await authorizeVisitor(context, token, request);
        const { imageKeys } = await readLinkPrototype(context, record);
        if (!imageKeys.has(imageKey)) throw createMissingImageError();
        await sendRendition(context, { orgId: record.project.orgId, imageKey, name }, response);
      }),
      handlePublicRoute(getPlayerAssetRoute, ({ request, response }) =>
        sendPlayerAsset(request, response),
      ),
    ],
  };
}
