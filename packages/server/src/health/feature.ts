import { ApiError } from "@taptrail/protocol/errors";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { getHealthRoute } from "@taptrail/protocol/routes/health";
import type { Feature, ServerContext } from "../context";
import { handlePublicRoute } from "../http/route-handler";

export function createHealthFeature({ database }: ServerContext): Feature {
  return {
    routes: [
      handlePublicRoute(getHealthRoute, async () => {
        await database.$client.query("select 1").catch(() => {
          throw new ApiError("unavailable", "The database isn't answering");
        });
        return { status: "ok", service: "taptrail", protocol: PROTOCOL_NUMBER } as const;
      }),
    ],
  };
}
