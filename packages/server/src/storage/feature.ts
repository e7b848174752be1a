import { freeStorageRoute, getStorageRoute } from "@taptrail/protocol/routes/storage";
import { getTimestamp, type Feature, type ServerContext } from "../context";
import { handleUserRoute } from "../http/route-handler";
import { purgeUnusedOrgImages } from "../media/purge-images";
import { authorizeAdmin } from "../orgs/access";
import { purgeOrgTombstones } from "../retention/purge-tombstones";
import { createImageMeasureHandler } from "./measure-images";
import { readStorageUsage } from "./quota";

export function createStorageFeature(context: ServerContext): Feature {
  const { database } = context;
  return {
    jobs: [createImageMeasureHandler(context)],
    routes: [
      handleUserRoute(getStorageRoute, async ({ user, params: { id: orgId } }) => {
        await authorizeAdmin(database, orgId, user.id);
        return readStorageUsage(context, database, orgId);
      }),

      handleUserRoute(freeStorageRoute, async ({ user, params: { id: orgId } }) => {
        await authorizeAdmin(database, orgId, user.id);
        await purgeOrgTombstones(context, orgId, getTimestamp(context.clock));
        await purgeUnusedOrgImages(context, orgId);
        context.eventBus.publish(
          { type: "invalidated", orgId, queryKey: ["document"] },
          { type: "activity", orgId },
        );
        return readStorageUsage(context, database, orgId);
      }),
    ],
  };
}
