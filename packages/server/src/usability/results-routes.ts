import { getFirstTaskIndex } from "@taptrail/core/studies/steps";
import {
  getHeatmapRoute,
  getResultsCsvRoute,
  getResultsRoute,
  getTestPrototypeRoute,
  listSessionsRoute,
  listTestOutcomesRoute,
} from "@taptrail/protocol/routes/results";
import { readProject } from "../content/read-document";
import type { ServerContext } from "../context";
import { acquireTransferPermit } from "../http/large-transfers";
import { handleUserRoute, type RouteHandler } from "../http/route-handler";
import { readFrozenPrototype } from "./frozen-prototypes";
import { readHeatmap } from "./heatmap-query";
import { authorizeTest } from "./member-access";
import { createResultsCsv } from "./results-csv";
import { listSessions, listTestOutcomes, readResults } from "./results-queries";

export function createResultsRoutes(context: ServerContext): RouteHandler[] {
  return [
    handleUserRoute(listTestOutcomesRoute, async ({ user, params }) => {
      await readProject(context, params.id, { userId: user.id, permission: "content.read" });
      return { items: await listTestOutcomes(context, params.id), nextCursor: null };
    }),
    handleUserRoute(getTestPrototypeRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      await acquireTransferPermit(call.user.id, call.response);
      return readFrozenPrototype(context.database, test);
    }),
    handleUserRoute(getResultsRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      return readResults(context, test);
    }),
    handleUserRoute(listSessionsRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      return listSessions(context, test, call.query.cursor);
    }),
    handleUserRoute(getHeatmapRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "content.read");
      const { screenId } = call.params;
      const { filter, stepIndex = getFirstTaskIndex(test.steps) } = call.query;
      return readHeatmap(context, { testId: test.id, stepIndex, screenId, filter });
    }),
    handleUserRoute(getResultsCsvRoute, async (call) => {
      const { test } = await authorizeTest(context, call, "results.manage");
      await acquireTransferPermit(call.user.id, call.response);
      const csv = await createResultsCsv(context, test);
      call.response.attachment("results.csv").send(csv);
    }),
  ];
}
