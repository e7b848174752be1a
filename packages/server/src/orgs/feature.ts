import { createOrgRoute, listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { eq } from "drizzle-orm";
import { getTimestamp, type Feature, type ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { handleUserRoute } from "../http/route-handler";
import { memberships, orgs } from "./tables";

export function createOrgsFeature({ database, clock, eventBus }: ServerContext): Feature {
  return {
    routes: [
      handleUserRoute(listOrgsRoute, async ({ user }) => {
        const items = await database
          .select({
            id: orgs.id,
            name: orgs.name,
            createdAt: orgs.createdAt,
            version: orgs.version,
            role: memberships.role,
          })
          .from(memberships)
          .innerJoin(orgs, eq(orgs.id, memberships.orgId))
          .where(eq(memberships.userId, user.id))
          .orderBy(orgs.createdAt);
        return { items, nextCursor: null };
      }),

      handleUserRoute(createOrgRoute, async ({ user, body }) => {
        const org = { ...body, createdAt: getTimestamp(clock), version: 1 };
        await runTransaction(database, async (transaction) => {
          await transaction.insert(orgs).values(org);
          await transaction
            .insert(memberships)
            .values({ orgId: org.id, userId: user.id, role: "admin", status: "active" });
        });
        eventBus.publish({ type: "access.changed", userId: user.id });
        return { ...org, role: "admin" as const };
      }),
    ],
  };
}
