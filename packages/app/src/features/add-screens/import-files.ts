import { countMatches } from "@taptrail/core/images/import-match";
import { planImportEdits } from "@taptrail/core/images/import-plan";
import { matchImages } from "@taptrail/core/images/match-images";
import { formatCount } from "@taptrail/core/text/format";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { router } from "expo-router";
import { paths } from "@/data/paths";
import { generateId } from "@/platform/generate-id";
import { createImageComparer } from "./image-comparer";
import { withProgress } from "./import-progress";
import { getCurrentView, type ImportTarget } from "./import-target";
import { inspectFiles, type PickedMatch } from "./inspect-files";
import type { PickedFile } from "./picked-file";
import { queueUploads } from "./queue-uploads";
import { showRefusedFiles } from "./refused-files-sheet";
import { reviewMatches } from "./review-sheet";

function describeImport(matches: PickedMatch[]): string {
  const { new: addedCount, changed: replacedCount } = countMatches(matches);
  if (addedCount + replacedCount === 0) return "Saved the new file names";
  if (replacedCount === 0) return `Added ${formatCount(addedCount, "screen")}`;
  const description = `Updated ${formatCount(replacedCount, "screen")}`;
  return addedCount === 0 ? description : `${description} and added ${addedCount}`;
}

/** Applies `reviewedMatches` as one undo step, and reports the outcome. */
async function commitImport(
  target: ImportTarget,
  reviewedMatches: PickedMatch[],
  inspectionRefusals: string[],
): Promise<void> {
  const { projectId, sectionId, applyEdits } = target;
  const { matches, refusals: storageRefusals } = await queueUploads(target, reviewedMatches);
  const edits = planImportEdits(matches, {
    projectId,
    sectionId,
    generateId,
    project: getCurrentView(target),
  });
  const refusals = [...inspectionRefusals, ...storageRefusals];
  if (refusals.length === 0) {
    const compareAction = { label: "Compare", run: () => router.push(paths.compare(projectId)) };
    const toastAction = countMatches(matches).changed > 0 ? compareAction : undefined;
    applyEdits(edits, { undoMessage: describeImport(matches), toastAction });
    return;
  }
  // A toast would cover the sheet, so the sheet carries the outcome.
  const isApplied = edits.length > 0 && applyEdits(edits);
  await showRefusedFiles(refusals, isApplied ? describeImport(matches) : null);
}

/** Adds `files` as screens. When some match existing screens, the user reviews the matches first. */
export async function importFiles(target: ImportTarget, files: PickedFile[]): Promise<void> {
  const { images, refusals } = await inspectFiles(files, getCurrentView(target).screens.length);
  const matches = await withProgress("Comparing", images.length, (startItem) =>
    matchImages(images, {
      project: getCurrentView(target),
      sectionId: target.sectionId,
      comparer: createImageComparer(target.account, startItem),
    }),
  );
  const needsReview = matches.some((match) => match.status !== "new" || match.suggestion);
  const reviewedMatches = needsReview ? await reviewMatches(target.projectStore, matches) : matches;
  await commitImport(target, reviewedMatches, refusals);
}

export async function replaceImage(
  target: ImportTarget,
  screen: Screen,
  files: PickedFile[],
): Promise<void> {
  const { images, refusals } = await inspectFiles(files, getCurrentView(target).screens.length);
  const matches = images
    .slice(0, 1)
    .map((image): PickedMatch => ({ status: "changed", image, screen, basis: "user" }));
  await commitImport(target, matches, refusals);
}
