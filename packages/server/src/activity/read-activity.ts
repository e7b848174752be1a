import type { ActivityEvent } from "@taptrail/protocol/activity";
import { ApiError } from "@taptrail/protocol/errors";
import type { Page } from "@taptrail/protocol/route";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { endpoints, folders, projects, screens, tests } from "../content/tables";
import type { Executor } from "../database/connection";
import { memberships } from "../orgs/tables";
import { activityEvents as events } from "./tables";

const PAGE_SIZE = 50;

/** The timestamp in milliseconds and the sequence number of the previous page's last event. */
const CURSOR_PATTERN = /^(\d{1,13})-(\d{1,15})$/;

const memberUsers = alias(users, "member_users");

function buildCursorFilter(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [, timeMs, sequence] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!timeMs) throw new ApiError("invalid", "This isn't a valid cursor", { field: "cursor" });
  const at = new Date(Number(timeMs)).toISOString();
  return sql`(${events.at}, ${events.sequence}) < (${at}::timestamptz, ${sequence}::bigint)`;
}

function buildLiveRowCheck(
  table: typeof folders | typeof screens | typeof tests | typeof endpoints,
): SQL {
  return sql`(select ${table.deletedAt} is null from ${table} where ${table.id} = ${events.objectId}) is true`;
}

const isProjectAvailable = sql<boolean>`${projects.id} is not null and ${projects.deletedAt} is null`;

const isObjectAvailable = sql<boolean>`(${events.projectId} is null or ${isProjectAvailable})
  and case ${events.objectType}
    when 'folder' then ${buildLiveRowCheck(folders)}
    when 'screen' then ${buildLiveRowCheck(screens)}
    when 'test' then ${buildLiveRowCheck(tests)}
    when 'endpoint' then ${buildLiveRowCheck(endpoints)}
    else true
  end`;

/** People's names are joined here and never stored, so deleting a user removes them from the feed. */
export async function readActivityPage(
  executor: Executor,
  orgId: string,
  cursor: string | undefined,
): Promise<Page<ActivityEvent>> {
  const rows = await executor
    .select({
      sequence: events.sequence,
      id: events.id,
      orgId: events.orgId,
      actorId: events.actorId,
      actorName: users.displayName,
      verb: events.verb,
      objectType: events.objectType,
      objectId: events.objectId,
      objectName: sql<string>`coalesce(${memberUsers.displayName}, ${memberships.invitedEmail}, ${events.objectName})`,
      objectCount: events.objectCount,
      isObjectAvailable,
      fields: events.fields,
      details: events.details,
      project: { id: projects.id, name: projects.name, deletedAt: projects.deletedAt },
      at: events.at,
    })
    .from(events)
    .leftJoin(users, eq(users.id, events.actorId))
    .leftJoin(memberUsers, eq(memberUsers.id, events.memberUserId))
    .leftJoin(
      memberships,
      and(
        eq(events.objectType, "membership"),
        eq(memberships.id, events.objectId),
        eq(memberships.orgId, orgId),
      ),
    )
    .leftJoin(projects, and(eq(projects.id, events.projectId), eq(projects.orgId, orgId)))
    .where(and(eq(events.orgId, orgId), buildCursorFilter(cursor)))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(PAGE_SIZE + 1);

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ sequence: _sequence, project, ...event }) => ({
      ...event,
      project: project && {
        id: project.id,
        name: project.name,
        isAvailable: project.deletedAt === null,
      },
    })),
    nextCursor: lastRow ? `${Date.parse(lastRow.at)}-${lastRow.sequence}` : null,
  };
}
