import type {
  ActivityDetails,
  ActivityObjectType,
  ActivityVerb,
} from "@taptrail/protocol/activity";
import { and, eq, gt, notExists, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Transaction } from "../database/connection";
import { activityEvents } from "./tables";

/** A burst ends when this much time passes without another entry. */
const BURST_TIMEOUT_MS = 10 * 60_000;

/** Keeps one statement below PostgreSQL's 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

export interface ActivityEntry {
  verb: ActivityVerb;
  objectType: ActivityObjectType;
  objectId: string;
  /** Never a person's name or address, which would outlive the deletion of their data. */
  objectName: string;
  objectCount?: number;
  memberUserId?: string | null;
  projectId: string | null;
  fields?: string[];
  details?: ActivityDetails;
  /** One actor's entries with the same key merge into one event. Needs the document's lock. */
  burstKey?: string;
}

interface ActivityOrigin {
  orgId: string;
  /** Null for an actor whom the org must not learn. */
  actorId: string | null;
  at: string;
}

/** Matches an event unless someone else has since acted on its object, or may have. */
function buildUninterruptedFilter(transaction: Transaction, orgId: string, cutoff: string): SQL {
  const laterEvents = alias(activityEvents, "later_events");
  // An update of several objects stores the id of only one.
  const isBulkUpdate = and(
    eq(laterEvents.verb, "updated"),
    gt(laterEvents.objectCount, 1),
    eq(laterEvents.objectType, activityEvents.objectType),
    sql`${laterEvents.projectId} is not distinct from ${activityEvents.projectId}`,
  );
  const isInterruption = and(
    eq(laterEvents.orgId, orgId),
    gt(laterEvents.at, cutoff),
    gt(laterEvents.sequence, activityEvents.sequence),
    sql`${laterEvents.actorId} is distinct from ${activityEvents.actorId}`,
    or(eq(laterEvents.objectId, activityEvents.objectId), isBulkUpdate),
  );
  return notExists(
    transaction.select({ id: laterEvents.id }).from(laterEvents).where(isInterruption),
  );
}

/** Returns false when no burst is open for `entry`. */
async function extendBurst(
  transaction: Transaction,
  { orgId, actorId, at }: ActivityOrigin,
  {
    burstKey,
    verb,
    objectId,
    objectName,
    objectCount = 1,
    fields = [],
    details = {},
  }: ActivityEntry,
): Promise<boolean> {
  if (burstKey === undefined || actorId === null) return false;
  const cutoff = new Date(Date.parse(at) - BURST_TIMEOUT_MS).toISOString();
  const addedObjectCount = verb === "created" ? objectCount : 0;
  const { rowCount } = await transaction
    .update(activityEvents)
    .set({
      at,
      sequence: sql`default`,
      objectId,
      objectName,
      objectCount: sql`${activityEvents.objectCount} + ${addedObjectCount}`,
      fields: sql`array(select distinct unnest(${activityEvents.fields} || ${sql.param(fields)}::text[]) order by 1)`,
      // The stored keys win, so `previousName` stays the name from before the burst.
      details: sql`${JSON.stringify(details)}::jsonb || ${activityEvents.details}`,
    })
    .where(
      and(
        eq(activityEvents.actorId, actorId),
        eq(activityEvents.burstKey, burstKey),
        eq(activityEvents.orgId, orgId),
        gt(activityEvents.at, cutoff),
        buildUninterruptedFilter(transaction, orgId, cutoff),
      ),
    );
  return Boolean(rowCount);
}

/** The caller publishes an `activity` event after the commit. */
export async function recordActivity(
  transaction: Transaction,
  origin: ActivityOrigin,
  entries: ActivityEntry[],
): Promise<void> {
  const newRows: (ActivityOrigin & ActivityEntry)[] = [];
  for (const entry of entries) {
    if (!(await extendBurst(transaction, origin, entry))) newRows.push({ ...origin, ...entry });
  }
  for (let offset = 0; offset < newRows.length; offset += INSERT_BATCH_SIZE) {
    await transaction
      .insert(activityEvents)
      .values(newRows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}
