import type { NewUpload } from "@taptrail/client/uploads/open-uploads";
import { selectProjectView, type ProjectView } from "@taptrail/core/documents/project-view";
import { describeImageProblem, type ImageProblem } from "@taptrail/core/images/image-problem";
import {
  countMatches,
  planImportEdits,
  type ImportDestination,
  type ImportMatch,
} from "@taptrail/core/images/import-plan";
import { captureReplacedImage } from "@taptrail/core/images/replaced-image";
import { formatCount } from "@taptrail/core/text/format";
import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import type { Account } from "@/data/open-account";
import type { ApplyEdits } from "@/data/use-apply-edits";
import { runWithProgress } from "./import-progress";
import type { PickedImage } from "./inspect-files";

export interface ImportTarget extends ImportDestination {
  account: Account;
  applyEdits: ApplyEdits;
}

export type PickedMatch = ImportMatch<PickedImage>;

/** The project as it is now: a teammate may have edited it while a picker or a sheet was open. */
export function getCurrentView({ account, projectId }: ImportTarget): ProjectView {
  const document = account.client.views.getView({ kind: "project", id: projectId });
  const view = document && selectProjectView(document);
  if (!view) throw new ApiError("invalid", "This project no longer exists");
  return view;
}

function createUpload(view: ProjectView, match: PickedMatch): NewUpload {
  const { imageKey, fileName, imageFormat, width, height } = match.image;
  const { orgId, id: projectId } = view.project;
  const upload = { orgId, projectId, imageKey, fileName, imageFormat, width, height };
  if (match.status === "new") return upload;
  return { ...upload, replacedImage: captureReplacedImage(view, match.screen) };
}

/** An image whose screen was deleted in the meantime is added as a new one. */
function refreshMatch(view: ProjectView, match: PickedMatch): PickedMatch {
  if (match.status === "new") return match;
  const screen = view.screensById.get(match.screen.id);
  return screen ? { ...match, screen } : { status: "new", image: match.image };
}

function checkScreenLimit(view: ProjectView, matches: PickedMatch[]): void {
  const remainingCount = LIMITS.rowCount.screen - view.screens.length;
  if (countMatches(matches).new <= remainingCount) return;
  throw new ApiError(
    "invalid",
    `A project holds ${formatCount(LIMITS.rowCount.screen, "screen")}, so this one has room for ${remainingCount} more.`,
  );
}

function describeImport(matches: PickedMatch[]): string {
  const { new: addedCount, changed: replacedCount } = countMatches(matches);
  if (replacedCount === 0) return `Added ${formatCount(addedCount, "screen")}`;
  const description = `Updated ${formatCount(replacedCount, "screen")}`;
  return addedCount === 0 ? description : `${description} and added ${addedCount}`;
}

async function storeFile(
  { uploads }: Account,
  upload: NewUpload,
  image: PickedImage,
): Promise<ImageProblem | null> {
  const bytes = await image.file.readBytes().catch(() => null);
  if (!bytes) return "unreadable";
  return uploads.storeFile(upload, bytes).then(
    () => null,
    () => "storage-full",
  );
}

/**
 * Copies the files into app storage, queues their uploads and applies the edits as one undo step.
 * Returns a user-facing message for each file that could not be copied.
 */
export async function commitImport(
  target: ImportTarget,
  reviewedMatches: PickedMatch[],
): Promise<string[]> {
  const { account, projectId, sectionId, applyEdits } = target;
  const view = getCurrentView(target);
  const matches = reviewedMatches
    .map((match) => refreshMatch(view, match))
    .filter(({ status }) => status !== "unchanged");
  checkScreenLimit(view, matches);

  const refusals: string[] = [];
  const uploadsByMatch = new Map<PickedMatch, NewUpload>();
  await runWithProgress("Adding", matches, async (match) => {
    const upload = createUpload(view, match);
    const problem = await storeFile(account, upload, match.image);
    if (problem) refusals.push(describeImageProblem(upload.fileName, problem));
    else uploadsByMatch.set(match, upload);
  });

  // Uploads are stored before the edit, so that no screen can wait for an image that was lost.
  await account.uploads.enqueue([...uploadsByMatch.values()]);
  const storedMatches = [...uploadsByMatch.keys()];
  applyEdits(planImportEdits(storedMatches, { projectId, sectionId }), {
    undoMessage: describeImport(storedMatches),
  });
  return refusals;
}
