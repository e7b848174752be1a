import {
  findMatchingScreensRoute,
  listElementsRoute,
} from "@taptrail/protocol/routes/image-analysis";
import { readProject } from "../content/read-document";
import type { Feature, ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { authorizeImage } from "../media/image-access";
import { createElementFinder } from "./element-finder";
import { findMatchingScreenIds } from "./matching-screens";

export function createImageAnalysisFeature(context: ServerContext): Feature {
  const elementFinder = createElementFinder(context);
  return {
    close: elementFinder.close,
    routes: [
      handleUserRoute(listElementsRoute, async ({ user, params }) => {
        const image = await authorizeImage(context.database, params.key, user.id);
        return { items: await elementFinder.listElements(image), nextCursor: null };
      }),
      handleUserRoute(findMatchingScreensRoute, async ({ user, params, body }) => {
        const view = await readProject(context, params.id, {
          userId: user.id,
          permission: "content.write",
        });
        return { screenIds: await findMatchingScreenIds(context, view, body) };
      }),
    ],
  };
}
