import type { ProjectView } from "@taptrail/core/documents/project-view";
import type { Permission } from "@taptrail/protocol/roles";
import { and, eq, isNull } from "drizzle-orm";
import { projects } from "../content/tables";
import type { Executor } from "../database/connection";
import { authorizeOrg } from "../orgs/access";
import { findSnapshot } from "../snapshots/read-snapshot";
import { createMissingVersionError } from "./read-versions";
import { versions } from "./tables";

export interface OwnedVersion {
  id: string;
  snapshotId: string;
  projectId: string;
  orgId: string;
}

/** Finds nothing in a deleted project. */
export async function authorizeVersion(
  executor: Executor,
  { user, params }: { user: { id: string }; params: { id: string } },
  permission: Permission,
): Promise<OwnedVersion> {
  const { id, snapshotId, projectId } = versions;
  const [version] = await executor
    .select({ id, snapshotId, projectId, orgId: projects.orgId })
    .from(versions)
    .innerJoin(projects, eq(projects.id, projectId))
    .where(and(eq(id, params.id), isNull(projects.deletedAt)));
  if (!version) throw createMissingVersionError();
  await authorizeOrg(executor, { orgId: version.orgId, userId: user.id, permission });
  return version;
}

export async function readVersionSnapshot(
  executor: Executor,
  { snapshotId }: Pick<OwnedVersion, "snapshotId">,
): Promise<ProjectView> {
  const snapshot = await findSnapshot(executor, snapshotId);
  if (!snapshot) throw createMissingVersionError();
  return snapshot;
}
