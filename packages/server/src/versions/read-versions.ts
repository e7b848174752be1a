import { ApiError } from "@taptrail/protocol/errors";
import type { Page } from "@taptrail/protocol/route";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import { users } from "../auth/tables";
import { projects } from "../content/tables";
import type { Executor } from "../database/connection";
import { images } from "../media/tables";
import { isRowInSnapshot, snapshotRows, snapshots } from "../snapshots/tables";
import { versions } from "./tables";

const PAGE_SIZE = 50;

/** The sequence number of the previous page's last version. */
const CURSOR_PATTERN = /^\d{1,15}$/;

const previewScreens = sql<ProjectVersion["previewScreens"]>`(
  select coalesce(json_agg(json_build_object(
    'id', ${snapshotRows.rowId},
    'name', ${snapshotRows.row} -> 'name',
    'imageKey', ${snapshotRows.imageKey},
    'width', ${snapshotRows.row} -> 'width',
    'height', ${snapshotRows.row} -> 'height',
    'placeholder', ${images.placeholder}
  ) order by array_position(${versions.previewScreenIds}, ${snapshotRows.rowId})), '[]')
  from ${snapshotRows}
  left join ${images} on ${images.key} = ${snapshotRows.imageKey} and ${images.orgId} = ${projects.orgId}
  where ${isRowInSnapshot} and ${snapshotRows.entity} = 'screen'
    and ${snapshotRows.rowId} = any(${versions.previewScreenIds})
)`;

export function createMissingVersionError(): ApiError {
  return new ApiError("not_found", "This version no longer exists");
}

function selectVersions(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<(ProjectVersion & { sequence: number })[]> {
  const { sequence, id, projectId, name, reason, authorId, createdAt, screenCount, changes } =
    versions;
  return executor
    .select({
      sequence,
      id,
      projectId,
      name,
      reason,
      authorId,
      authorName: users.displayName,
      createdAt,
      screenCount,
      changes,
      previewScreens,
    })
    .from(versions)
    .innerJoin(projects, eq(projects.id, versions.projectId))
    .innerJoin(snapshots, eq(snapshots.id, versions.snapshotId))
    .leftJoin(users, eq(users.id, versions.authorId))
    .where(condition)
    .orderBy(desc(versions.sequence))
    .limit(limit);
}

export async function readVersion(executor: Executor, id: string): Promise<ProjectVersion> {
  const [row] = await selectVersions(executor, eq(versions.id, id), 1);
  if (!row) throw createMissingVersionError();
  const { sequence: _sequence, ...version } = row;
  return version;
}

export async function readVersionPage(
  executor: Executor,
  projectId: string,
  cursor: string | undefined,
): Promise<Page<ProjectVersion>> {
  if (cursor && !CURSOR_PATTERN.test(cursor))
    throw new ApiError("invalid", "This isn't a valid cursor", { field: "cursor" });
  const isOnPage = and(
    eq(versions.projectId, projectId),
    cursor ? lt(versions.sequence, Number(cursor)) : undefined,
  );
  const rows = await selectVersions(executor, isOnPage, PAGE_SIZE + 1);
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ sequence: _sequence, ...version }) => version),
    nextCursor: lastRow ? String(lastRow.sequence) : null,
  };
}
