import { and, eq, sql } from "drizzle-orm";
import type { ActivityEntry } from "../activity/record-activity";
import { activityEvents } from "../activity/tables";
import type { Transaction } from "../database/connection";
import type { AutomaticVersion } from "./save-version";

/** Links a commit's activity to the version saved before it. A restore becomes one entry. */
export function linkActivityToVersion(
  entries: ActivityEntry[],
  projectId: string,
  version: AutomaticVersion | null,
): ActivityEntry[] {
  if (!version) return entries;
  const { id: versionId, reason } = version;
  if (reason === "update")
    return entries.map((entry) => ({ ...entry, details: { ...entry.details, versionId } }));
  const restore: ActivityEntry = {
    verb: "version-restored",
    objectType: "project",
    objectId: projectId,
    objectName: "",
    projectId,
    details: { versionId },
  };
  return [restore, ...entries.filter((entry) => entry.verb === "conflict")];
}

export async function unlinkActivityFromVersions(
  transaction: Transaction,
  orgId: string,
  versionIds: string[],
): Promise<void> {
  const { details } = activityEvents;
  const isLinked = sql`${details} ->> 'versionId' = any(${sql.param(versionIds)})`;
  await transaction
    .update(activityEvents)
    .set({ details: sql`${details} - 'versionId'` })
    .where(and(eq(activityEvents.orgId, orgId), isLinked));
}
