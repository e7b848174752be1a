import type { Org } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Executor } from "../database/connection";
import { authorizeAdmin } from "./access";
import { lockMembers, lockUser } from "./locks";
import { checkOrgLimit, listUserOrgs } from "./org-rows";
import { deletedOrgs, memberships, orgs } from "./tables";

async function findUserOrg(
  executor: Executor,
  userId: string,
  id: string,
): Promise<Org | undefined> {
  return (await listUserOrgs(executor, userId)).find((org) => org.id === id);
}

/** Repeating the request with the same `id` returns the org that it created. */
export async function createOrg(
  { database, clock, eventBus }: ServerContext,
  userId: string,
  { id, name }: Pick<Org, "id" | "name">,
): Promise<Org> {
  const org = await runTransaction<Org>(database, async (transaction) => {
    await lockUser(transaction, userId);
    const existingOrg = await findUserOrg(transaction, userId, id);
    if (existingOrg) return existingOrg;
    await checkOrgLimit(transaction, userId);

    const createdAt = getTimestamp(clock);
    await transaction.insert(orgs).values({ id, name, createdAt });
    // After the insert, which waits for a concurrent deletion of the same id to commit.
    if (await transaction.$count(deletedOrgs, eq(deletedOrgs.id, id)))
      throw new ApiError("invalid", "This id belonged to a deleted organisation", { field: "id" });
    await transaction
      .insert(memberships)
      .values({ orgId: id, userId, role: "admin", status: "active" });
    await recordActivity(transaction, { orgId: id, actorId: userId, at: createdAt }, [
      { verb: "created", objectType: "org", objectId: id, objectName: name, projectId: null },
    ]);
    return { id, name, createdAt, version: 1, role: "admin" };
  });
  eventBus.publish({ type: "access.changed", userId });
  return org;
}

export async function renameOrg(
  { database, clock, eventBus }: ServerContext,
  userId: string,
  { id, name }: Pick<Org, "id" | "name">,
): Promise<Org> {
  const renamedOrg = await runTransaction(database, async (transaction) => {
    await lockMembers(transaction, id);
    await authorizeAdmin(transaction, id, userId);
    const org = await findUserOrg(transaction, userId, id);
    if (!org) throw new Error(`Org ${id} is missing under its members lock`);
    if (org.name === name) return org;

    const version = org.version + 1;
    await transaction.update(orgs).set({ name, version }).where(eq(orgs.id, id));
    await recordActivity(transaction, { orgId: id, actorId: userId, at: getTimestamp(clock) }, [
      {
        verb: "updated",
        objectType: "org",
        objectId: id,
        objectName: name,
        projectId: null,
        fields: ["name"],
        details: { previousName: org.name },
      },
    ]);
    return { ...org, name, version };
  });
  eventBus.publish(
    { type: "invalidated", orgId: id, queryKey: ["orgs"] },
    { type: "activity", orgId: id },
  );
  return renamedOrg;
}
