import { createPrototype } from "@taptrail/core/play/prototype";
import {
  createShareLinkRoute,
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
import { handlePublicRoute, handleUserRoute } from "../http/route-handler";
import { handleJob, type Job } from "../jobs/queue";
import { createMissingImageError } from "../media/image-access";
import { sendRendition } from "../media/send-rendition";
import { readLinkedProject } from "./link-access";
import { sendLinkPage } from "./link-page";
import { purgeOldAttempts } from "./lockout";
import { createLink, listLinks, revokeLink, setLinkPassword } from "./share-links";
import { sendPlayerAsset } from "./player-assets";
import { unlockLink } from "./unlock-link";

const purgeAttemptsJob: Job<object> = {
  name: "purge-password-attempts",
  dataSchema: z.object({}),
  schedule: "17 3 * * *",
};

export function createSharingFeature(context: ServerContext): Feature {
  return {
    jobs: [handleJob(purgeAttemptsJob, () => purgeOldAttempts(context))],
    routes: [
      handleUserRoute(listShareLinksRoute, async ({ user, params }) => ({
        items: await listLinks(context, user.id, params.id),
        nextCursor: null,
      })),
      handleUserRoute(createShareLinkRoute, ({ user, body }) => createLink(context, user.id, body)),
      handleUserRoute(updateShareLinkRoute, ({ user, params, body }) =>
        setLinkPassword(context, user.id, { ...params, ...body }),
      ),
      handleUserRoute(revokeShareLinkRoute, ({ user, params }) =>
        revokeLink(context, user.id, params.id),
      ),

      handlePublicRoute(getLinkPageRoute, (call) => sendLinkPage(context, call)),
      handlePublicRoute(unlockLinkRoute, async (call) => {
        await unlockLink(context, call);
        return { unlocked: true as const };
      }),
      handlePublicRoute(getLinkPrototypeRoute, async ({ params, query, request }) => {
        const view = await readLinkedProject(context, params.token, request);
        const { version } = view.project;
        return version === query.knownVersion
          ? undefined
          : { version, prototype: createPrototype(view) };
      }),
      handlePublicRoute(getLinkImageRoute, async ({ params, request, response }) => {
        const { token, key: imageKey, name } = params;
        const { project, screens } = await readLinkedProject(context, token, request);
        if (!screens.some((screen) => screen.imageKey === imageKey))
          throw createMissingImageError();
        await sendRendition(context, { orgId: project.orgId, imageKey, name }, response);
      }),
      handlePublicRoute(getPlayerAssetRoute, ({ request, response }) =>
        sendPlayerAsset(request, response),
      ),
    ],
  };
}
