import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import type { Feature, ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { authorizeOrg } from "../orgs/access";
import { readActivityPage } from "./read-activity";

export function createActivityFeature({ database }: ServerContext): Feature {
  return {
    routes: [
      handleUserRoute(listActivityRoute, async ({ user, params, query }) => {
        await authorizeOrg(database, {
          orgId: params.id,
          userId: user.id,
          permission: "content.read",
        });
        return readActivityPage(database, params.id, query.cursor);
      }),
    ],
  };
}
