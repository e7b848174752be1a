import { hasPermission } from "@taptrail/protocol/roles";
import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import type { Feature, ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { authorizeOrg } from "../orgs/access";
import { hideEventSecrets } from "./hide-event-secrets";
import { readActivityPage } from "./read-activity";

export function createActivityFeature({ database }: ServerContext): Feature {
  return {
    routes: [
      handleUserRoute(listActivityRoute, async ({ user, params, query }) => {
        const role = await authorizeOrg(database, {
          orgId: params.id,
          userId: user.id,
          permission: "content.read",
        });
        const page = await readActivityPage(database, params.id, query.cursor);
        if (hasPermission(role, "secrets.read")) return page;
        return { ...page, items: page.items.map(hideEventSecrets) };
      }),
    ],
  };
}
