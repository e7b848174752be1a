import type { Feature, ServerContext } from "../context";
import { createExcerptRoutes } from "./excerpt-routes";
import { createLinkRoutes } from "./link-routes";
import { createPublishingRoutes } from "./publishing-routes";
import { createReportRoutes } from "./report-routes";
import { createResultsRoutes } from "./results-routes";
import { createSessionRoutes } from "./session-routes";
import { createTesterRoutes } from "./tester-routes";

export function createUsabilityFeature(context: ServerContext): Feature {
  return {
    routes: [
      ...createPublishingRoutes(context),
      ...createLinkRoutes(context),
      ...createTesterRoutes(context),
      ...createResultsRoutes(context),
      ...createSessionRoutes(context),
      ...createExcerptRoutes(context),
      ...createReportRoutes(context),
    ],
  };
}
