import { randomUUID } from "node:crypto";
import type { ContentDocument } from "@taptrail/core/documents/document";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf, type RowWrite } from "@taptrail/core/edits/edit-batch";
import {
  compareProjects,
  countScreenChanges,
  type ScreenComparison,
} from "@taptrail/core/versions/compare";
import { isVersionRestore } from "@taptrail/core/versions/plan-restore";
import type { Edit } from "@taptrail/protocol/edits";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import type { Transaction } from "../database/connection";
import { saveSnapshot } from "../snapshots/save-snapshot";
import { versions } from "./tables";

const PREVIEW_SCREEN_COUNT = 3;

type NewVersion = Pick<ProjectVersion, "id" | "name" | "reason" | "authorId" | "createdAt">;

/** Saves `view` under its document's lock. `comparisons` is what History shows as the change. */
export async function saveVersion(
  transaction: Transaction,
  view: ProjectView,
  version: NewVersion,
  comparisons: ScreenComparison[],
): Promise<void> {
  const changedScreens = comparisons
    .filter(({ status }) => status !== "unchanged")
    .flatMap(({ row }) => view.screensById.get(row.id) ?? []);
  const previewScreens = changedScreens.length > 0 ? changedScreens : view.screens;
  await transaction.insert(versions).values({
    ...version,
    projectId: view.project.id,
    snapshotId: await saveSnapshot(transaction, view),
    screenCount: view.screens.length,
    changes: countScreenChanges(comparisons),
    previewScreenIds: previewScreens.slice(0, PREVIEW_SCREEN_COUNT).map((screen) => screen.id),
  });
}

function replacesImage(write: RowWrite): boolean {
  if (!isWriteOf(write, "screen")) return false;
  const { before, after }: RowWrite<"screen"> = write;
  return before !== null && before.imageKey !== after.imageKey;
}

interface PendingCommit {
  /** The document before `commit`. */
  document: ContentDocument;
  edits: readonly Edit[];
  commit: Commit;
  authorId: string | null;
  timestamp: string;
}

export interface AutomaticVersion {
  id: string;
  reason: "update" | "restore";
}

/** Saves the document as it was before a commit that replaces an image or restores a version. */
export async function saveAutomaticVersion(
  transaction: Transaction,
  { document, edits, commit, authorId, timestamp }: PendingCommit,
): Promise<AutomaticVersion | null> {
  const isRestore = isVersionRestore(edits);
  if (!isRestore && !commit.writes.some(replacesImage)) return null;
  const before = selectProjectView(document);
  const after = selectProjectView(commit.document);
  if (!before || !after) return null;
  const version: AutomaticVersion = { id: randomUUID(), reason: isRestore ? "restore" : "update" };
  await saveVersion(
    transaction,
    before,
    { ...version, name: null, authorId, createdAt: timestamp },
    compareProjects(before, after),
  );
  return version;
}
