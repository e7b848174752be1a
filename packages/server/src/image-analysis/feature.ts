import {
  findMatchingScreensRoute,
  listChangedRegionsRoute,
  listElementsRoute,
} from "@taptrail/protocol/routes/image-analysis";
import { createPinFollowHandler } from "../comments/follow-pins";
import { readProject } from "../content/read-document";
import type { Feature, ServerContext } from "../context";
import { handleGuardedUserRoute, handleUserRoute } from "../http/route-handler";
import { authorizeImage } from "../media/image-access";
import { createReadingHandlers } from "../screen-reading/job-handlers";
import { createReadingRoutes } from "../screen-reading/routes";
import { createElementFinder } from "./element-finder";
import { createFollowHandler } from "./follow-screen";
import { findMatchingScreenIds } from "./matching-screens";
import { createPairAnalyzer } from "./pair-analyzer";

export function createImageAnalysisFeature(context: ServerContext): Feature {
  const elementFinder = createElementFinder(context);
  const pairAnalyzer = createPairAnalyzer(context);
  return {
    async close() {
      await Promise.all([
        elementFinder.close(),
        pairAnalyzer.close(),
        context.screenReader?.close(),
      ]);
    },
    jobs: [
      createFollowHandler(context, pairAnalyzer),
      ...createReadingHandlers(context, elementFinder),
      createPinFollowHandler(context, pairAnalyzer),
    ],
    routes: [
      ...createReadingRoutes(context),
      handleUserRoute(listElementsRoute, async ({ user, params }) => {
        const image = await authorizeImage(context.database, params.key, user.id);
        const { elements, alternatives } = await elementFinder.loadBoxes(image);
        return { items: elements, alternatives, nextCursor: null };
      }),
      handleUserRoute(listChangedRegionsRoute, async ({ user, params }) => {
        const source = await authorizeImage(context.database, params.previousKey, user.id);
        const target = await authorizeImage(context.database, params.key, user.id);
        return pairAnalyzer.listChangedRegions({ source, target });
      }),
      handleGuardedUserRoute(
        findMatchingScreensRoute,
        ({ user, params }) =>
          readProject(context, params.id, { userId: user.id, permission: "content.write" }),
        async ({ body }, view) => ({ screenIds: await findMatchingScreenIds(context, view, body) }),
      ),
    ],
  };
}
