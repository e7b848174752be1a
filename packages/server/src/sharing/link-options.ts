import type { ProjectView } from "@taptrail/core/documents/project-view";
import { restrictView } from "@taptrail/core/play/prototype-scope";
import { ApiError } from "@taptrail/protocol/errors";
import type { LinkOptions } from "@taptrail/protocol/routes/sharing";
import { and, eq, isNotNull } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { findSnapshot } from "../snapshots/read-snapshot";
import { versions } from "../versions/tables";

/** Only a named version can be held, since an automatic one expires. */
export async function findHeldView(
  executor: Executor,
  projectId: string,
  versionId: string,
): Promise<ProjectView | null> {
  const [version] = await executor
    .select({ snapshotId: versions.snapshotId })
    .from(versions)
    .where(
      and(eq(versions.id, versionId), eq(versions.projectId, projectId), isNotNull(versions.name)),
    );
  return version ? findSnapshot(executor, version.snapshotId) : null;
}

function createOptionError(field: keyof LinkOptions, message: string): ApiError {
  return new ApiError("invalid", message, { field });
}

/** Checks the options in `changes`. Those in `current` may refer to rows that were deleted since. */
export async function checkLinkOptions(
  { database, clock }: ServerContext,
  liveView: ProjectView,
  changes: LinkOptions,
  current: LinkOptions = {},
): Promise<void> {
  const { versionId, sectionIds = null } = { ...current, ...changes };
  const view = versionId ? await findHeldView(database, liveView.project.id, versionId) : liveView;
  if (!view) throw createOptionError("versionId", "Choose a named version of this project");
  if (changes.sectionIds?.some((id) => !view.sections.some((section) => section.id === id)))
    throw createOptionError("sectionIds", "That section isn't in this project or version");
  const { screensById } = restrictView(view, { startScreenId: null, sectionIds });
  if (changes.startScreenId && !screensById.has(changes.startScreenId))
    throw createOptionError("startScreenId", "Choose a start screen that this link shows");
  if (changes.expiresAt && changes.expiresAt <= getTimestamp(clock))
    throw createOptionError("expiresAt", "Choose an expiry in the future");
}
