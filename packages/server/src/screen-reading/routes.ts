import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createSuggestionsResponse } from "@taptrail/core/suggestions/confident-links";
import {
  findScreenReadingsRoute,
  listLinkSuggestionsRoute,
} from "@taptrail/protocol/routes/screen-reading";
import { readProject } from "../content/read-document";
import type { ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { paginateById } from "../http/pagination";
import { handleGuardedUserRoute, type RouteHandler } from "../http/route-handler";
import { countPendingScreens, findReadings } from "./stored-readings";

export function createReadingRoutes(context: ServerContext): RouteHandler[] {
  const { database, screenReader } = context;

  function authorizeMember({
    user,
    params,
  }: {
    user: { id: string };
    params: { id: string };
  }): Promise<ProjectView> {
    return readProject(context, params.id, { userId: user.id, permission: "content.read" });
  }

  return [
    handleGuardedUserRoute(
      findScreenReadingsRoute,
      authorizeMember,
      async ({ body }, { project }) => {
        // Counted first, so that 0 means that the readings below are complete.
        const pendingCount = screenReader ? await countPendingScreens(database, project.id) : 0;
        const readings = await findReadings(database, project.orgId, body.imageKeys);
        return {
          items: [...readings].map(([imageKey, reading]) => ({ imageKey, reading })),
          pendingCount,
        };
      },
    ),
    handleGuardedUserRoute(listLinkSuggestionsRoute, authorizeMember, async (call, view) => {
      await acquireTransferPermit(call.user.id, call.response);
      const imageKeys = view.screens.map(({ imageKey }) => imageKey);
      const readings = await findReadings(database, view.project.orgId, imageKeys);
      const { items, pendingCount } = createSuggestionsResponse(view, readings);
      return { ...paginateById(items, call.query.cursor), pendingCount };
    }),
  ];
}
