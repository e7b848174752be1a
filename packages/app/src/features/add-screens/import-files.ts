import { matchImages } from "@taptrail/core/images/import-plan";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { showErrorToast } from "@/ui/overlays/toast";
import { commitImport, getCurrentView, type ImportTarget } from "./commit-import";
import { inspectFiles } from "./inspect-files";
import type { PickedFile } from "./picked-file";
import { showRefusedFiles } from "./refused-files-sheet";
import { reviewMatches } from "./review-sheet";

/** Adds `files` as screens. When some match existing screens, the user reviews the matches first. */
export async function importFiles(target: ImportTarget, files: PickedFile[]): Promise<void> {
  const { images, refusals } = await inspectFiles(files, getCurrentView(target).screens.length);
  const matches = matchImages(images, getCurrentView(target).screens);
  const needsReview = matches.some(({ status }) => status !== "new");
  const reviewedMatches = needsReview ? await reviewMatches(matches) : matches;
  refusals.push(...(await commitImport(target, reviewedMatches)));
  if (refusals.length > 0) await showRefusedFiles(refusals);
}

export async function replaceImage(
  target: ImportTarget,
  screen: Screen,
  files: PickedFile[],
): Promise<void> {
  const { images, refusals } = await inspectFiles(files, getCurrentView(target).screens.length);
  const matches = images.map((image) => ({ status: "changed" as const, image, screen }));
  refusals.push(...(await commitImport(target, matches)));
  refusals.forEach(showErrorToast);
}
