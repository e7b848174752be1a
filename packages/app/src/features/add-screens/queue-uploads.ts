import type { NewUpload } from "@taptrail/client/uploads/open-uploads";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { describeImageProblem, type ImageProblem } from "@taptrail/core/images/image-problem";
import { countMatches } from "@taptrail/core/images/import-match";
import { captureReplacedImage } from "@taptrail/core/images/replaced-image";
import { formatCount } from "@taptrail/core/text/format";
import { ENTITIES } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import type { Account } from "@/data/open-account";
import { runWithProgress } from "./import-progress";
import { getCurrentView, type ImportTarget } from "./import-target";
import type { PickedImage, PickedMatch } from "./inspect-files";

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
  const remainingCount = ENTITIES.screen.maxRowCount - view.screens.length;
  if (countMatches(matches).new <= remainingCount) return;
  throw new ApiError(
    "invalid",
    `A project holds ${formatCount(ENTITIES.screen.maxRowCount, "screen")}, so this one has room for ${remainingCount} more.`,
  );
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

interface QueuedImport {
  matches: PickedMatch[];
  /** One user-facing message per file that could not be copied. */
  refusals: string[];
}

/**
 * Copies the files into app storage and queues their uploads. Call it before the edits are applied,
 * so that no screen can wait for an image that was lost.
 */
export async function queueUploads(
  target: ImportTarget,
  reviewedMatches: PickedMatch[],
): Promise<QueuedImport> {
  const { account } = target;
  const view = getCurrentView(target);
  const matches = reviewedMatches.map((match) => refreshMatch(view, match));
  checkScreenLimit(view, matches);

  const refusals: string[] = [];
  const uploadsByMatch = new Map<PickedMatch, NewUpload>();
  const needsUpload = ({ status }: PickedMatch): boolean => status !== "unchanged";
  await runWithProgress("Adding", matches.filter(needsUpload), async (match) => {
    const upload = createUpload(view, match);
    const problem = await storeFile(account, upload, match.image);
    if (problem) refusals.push(describeImageProblem(upload.fileName, problem));
    else uploadsByMatch.set(match, upload);
  });
  await account.uploads.enqueue([...uploadsByMatch.values()]);
  return {
    matches: matches.filter((match) => !needsUpload(match) || uploadsByMatch.has(match)),
    refusals,
  };
}
