import type { Transaction } from "../database/connection";
import { activityEvents } from "./tables";

export interface ActivityEntry {
  verb: string;
  objectType: string;
  objectId: string;
  objectName: string;
  projectId: string | null;
  details?: Record<string, unknown>;
}

interface ActivityOrigin {
  orgId: string;
  actorId: string;
  at: string;
}

/** The caller publishes an `activity` event after the commit. */
export async function recordActivity(
  transaction: Transaction,
  origin: ActivityOrigin,
  entries: ActivityEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await transaction
    .insert(activityEvents)
    .values(entries.map((entry) => ({ ...origin, ...entry })));
}
