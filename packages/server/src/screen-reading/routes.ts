import type { ProjectView } from "@taptrail/core/documents/project-view";
import { pickRect } from "@taptrail/core/geometry/rect-math";
import { suggestLinks } from "@taptrail/core/suggestions/suggest-links";
import {
  findScreenReadingsRoute,
  listLinkSuggestionsRoute,
} from "@taptrail/protocol/routes/screen-reading";
import { and, eq, isNotNull } from "drizzle-orm";
import { readProject } from "../content/read-document";
import { screens } from "../content/tables";
import type { ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { paginateById } from "../http/pagination";
import { handleGuardedUserRoute, type RouteHandler } from "../http/route-handler";
import { findReadings, isUnreadScreen } from "./stored-readings";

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
        const isPending = and(
          eq(screens.projectId, project.id),
          isNotNull(screens.placeholder),
          isUnreadScreen,
        );
        // Counted first, so that 0 means that the readings below are complete.
        const pendingCount = screenReader ? await database.$count(screens, isPending) : 0;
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
      const items = suggestLinks(view, readings)
        .flatMap(({ links, isConfident }) => (isConfident ? links : []))
        .filter(({ screen, target }) => screen !== target)
        .map((link) => ({
          ...pickRect(link),
          id: [link.screen.id, link.y, link.x, link.key].join("/"),
          screenId: link.screen.id,
          targetType: link.target ? ("screen" as const) : ("back" as const),
          targetId: link.target?.id ?? null,
          label: link.label,
        }));
      const pendingCount = imageKeys.filter((imageKey) => !readings.has(imageKey)).length;
      return { ...paginateById(items, call.query.cursor), pendingCount };
    }),
  ];
}
