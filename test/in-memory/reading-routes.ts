import { createSuggestionsResponse } from "@taptrail/core/suggestions/confident-links";
import {
  findScreenReadingsRoute,
  listLinkSuggestionsRoute,
} from "@taptrail/protocol/routes/screen-reading";

/** Serves the readings that a test stores with `content.addReading`. */
export function addReadingRoutes({ handleUserRoute, content }, hasScreenReader: boolean) {
  handleUserRoute(findScreenReadingsRoute, ({ user, params, body }) => {
    const { project, screens } = content.readProject(params.id, user.id);
    const readings = content.getReadings(project.orgId);
    const isPending = ({ imageKey, placeholder }) => placeholder && !readings.has(imageKey);
    return {
      items: [...readings]
        .filter(([imageKey]) => body.imageKeys.includes(imageKey))
        .map(([imageKey, reading]) => ({ imageKey, reading })),
      pendingCount: hasScreenReader ? screens.filter(isPending).length : 0,
    };
  });
  handleUserRoute(listLinkSuggestionsRoute, ({ user, params }) => {
    const view = content.readProject(params.id, user.id);
    const readings = content.getReadings(view.project.orgId);
    const { items, pendingCount } = createSuggestionsResponse(view, readings);
    return { items, nextCursor: null, pendingCount: hasScreenReader ? pendingCount : 0 };
  });
}
