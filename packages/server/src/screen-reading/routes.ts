import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createSuggestionsResponse } from "@taptrail/core/suggestions/confident-links";
import {
  findScreenReadingsRoute,
  listLinkSuggestionsRoute,
} from "@taptrail/protocol/routes/screen-reading";
import { readProject } from "../content/read-document";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { acquireTransferPermit } from "../http/large-transfers";
import { paginateById } from "../http/pagination";
import { handleGuardedUserRoute, type RouteHandler } from "../http/route-handler";
import { countPendingScreens, findReadings } from "./stored-readings";

type Suggestions = ReturnType<typeof createSuggestionsResponse>;

/** A reading never changes, so once none is pending every page of one view shares the matching. */
const suggestionsByView = new WeakMap<ProjectView, Suggestions>();

async function readSuggestions(executor: Executor, view: ProjectView): Promise<Suggestions> {
  const cachedSuggestions = suggestionsByView.get(view);
  if (cachedSuggestions) return cachedSuggestions;
  const imageKeys = view.screens.map(({ imageKey }) => imageKey);
  const readings = await findReadings(executor, view.project.orgId, imageKeys);
  const suggestions = createSuggestionsResponse(view, readings);
  if (suggestions.pendingCount === 0) suggestionsByView.set(view, suggestions);
  return suggestions;
}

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
      const { items, pendingCount } = await readSuggestions(database, view);
      return {
        ...paginateById(items, call.query.cursor),
        pendingCount: screenReader ? pendingCount : 0,
      };
    }),
  ];
}
