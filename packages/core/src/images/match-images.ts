import type { Screen } from "@taptrail/protocol/entities/screen";
import { getMatchKey } from "./file-names";
import { createMatch, type ImportedImage, type ImportMatch, type MatchBasis } from "./import-match";
import {
  getDirectoryKey,
  listNameCandidates,
  listSourcePaths,
  type MatchableProject,
  type NameCandidate,
} from "./name-candidates";

/** Two exports of one screen mostly exceed this. So do two states of one screen. */
const MIN_SIMILARITY = 0.68;
/** One pair of similar images, such as two empty states, does not identify a directory. */
const MIN_CONFIRMED_IMAGE_COUNT = 2;
/** How far the best of several screens must lead to be suggested. */
const SUGGESTION_MARGIN = 0.05;
const TIE_MARGIN = 0.005;
const ASPECT_RATIO_TOLERANCE = 0.01;

/** Compares pixels, which needs the platform's decoder. */
export interface ImageComparer<Image> {
  /** From 0 to 1, and 0 when either image cannot be read. */
  measureSimilarity(image: Image, screen: Screen): Promise<number>;
  /** The few of `screens` that are worth measuring. */
  selectLikelyScreens(image: Image, screens: Screen[]): Promise<Screen[]>;
}

interface MatchOptions<Image> {
  project: MatchableProject;
  /** The section that the user is adding to. */
  sectionId: string | null;
  comparer: ImageComparer<Image>;
}

type Candidate<Image> = NameCandidate<Image> & { similarity: number };

/** Of one frame that was exported at several scales, keeps the largest file. */
function keepLargestScales<Image extends ImportedImage>(images: readonly Image[]): Image[] {
  const getFrameKey = (image: Image): string =>
    [...image.directories, getMatchKey(image.fileName)].join("/");
  const byAscendingWidth = [...images].sort((first, second) => first.width - second.width);
  const largestImages = new Map(byAscendingWidth.map((image) => [getFrameKey(image), image]));
  return images.filter((image) => {
    const largest = largestImages.get(getFrameKey(image)) ?? image;
    const shapeRatio = (image.height * largest.width) / (image.width * largest.height);
    return image.width === largest.width || Math.abs(shapeRatio - 1) > ASPECT_RATIO_TOLERANCE;
  });
}

function isIdentical({ image, screen }: NameCandidate<ImportedImage>): boolean {
  return image.imageHash === screen.imageHash;
}

/** The others that want the same file or screen, and whose names and directories fit as well. */
function listCompetitors<C extends NameCandidate<ImportedImage>>(
  candidate: C,
  candidates: C[],
): C[] {
  return candidates.filter(
    (other) =>
      (other.image === candidate.image) !== (other.screen === candidate.screen) &&
      other.isExactName === candidate.isExactName &&
      other.directoryAffinity === candidate.directoryAffinity,
  );
}

/** Reads pixels only where names leave a doubt. */
async function measureCandidates<Image extends ImportedImage>(
  nameCandidates: NameCandidate<Image>[],
  comparer: ImageComparer<Image>,
): Promise<Candidate<Image>[]> {
  const candidates: Candidate<Image>[] = [];
  for (const candidate of nameCandidates) {
    const isDoubtful =
      candidate.directoryAffinity < 0 || listCompetitors(candidate, nameCandidates).length > 0;
    const needsPixels = isDoubtful && !isIdentical(candidate);
    const similarity = needsPixels
      ? await comparer.measureSimilarity(candidate.image, candidate.screen)
      : 1;
    candidates.push({ ...candidate, similarity });
  }
  return candidates;
}

function compareCandidates(
  first: Candidate<ImportedImage>,
  second: Candidate<ImportedImage>,
): number {
  return (
    second.directoryAffinity - first.directoryAffinity ||
    Number(second.isExactName) - Number(first.isExactName) ||
    second.similarity - first.similarity
  );
}

function getMatchBasis(
  candidate: Candidate<ImportedImage>,
  candidates: Candidate<ImportedImage>[],
): MatchBasis {
  if (isIdentical(candidate)) return "name";
  const competitors = listCompetitors(candidate, candidates);
  if (
    competitors.some(({ similarity }) => Math.abs(similarity - candidate.similarity) < TIE_MARGIN)
  )
    return "order";
  return competitors.length > 0 || candidate.directoryAffinity < 0 ? "image" : "name";
}

/** The matches so far. Each file and each screen is used once. */
class Pairing<Image extends ImportedImage> {
  readonly matches = new Map<Image, ImportMatch<Image>>();
  readonly claimedScreens = new Set<Screen>();

  isOpen({ image, screen }: NameCandidate<Image>): boolean {
    return !this.matches.has(image) && !this.claimedScreens.has(screen);
  }

  /** Makes the closest pairs first. */
  addCandidates(candidates: Candidate<Image>[]): void {
    for (const candidate of [...candidates].sort(compareCandidates)) {
      if (!this.isOpen(candidate)) continue;
      const { image, screen } = candidate;
      this.matches.set(image, createMatch(image, screen, getMatchBasis(candidate, candidates)));
      this.claimedScreens.add(screen);
    }
  }
}

function listKnownDirectoryKeys({ screens, sections }: MatchableProject): Set<string> {
  const directories = screens
    .flatMap(listSourcePaths)
    .flatMap((path) => path.directories.slice(-1));
  return new Set([...directories, ...sections.map(({ name }) => name)].map(getDirectoryKey));
}

/**
 * A directory that the project does not know is a new flow, or a new export such as "Week 2". It is
 * an export if most of its files that share a name with a screen also look like it.
 */
function selectRenamedDirectories<Image extends ImportedImage>(
  candidates: Candidate<Image>[],
): Candidate<Image>[] {
  const getDirectory = ({ image }: Candidate<Image>): string => image.directories.join("/");
  const countImages = (list: Candidate<Image>[]): number =>
    new Set(list.map(({ image }) => image)).size;
  return [...new Set(candidates.map(getDirectory))].flatMap((directory) => {
    const members = candidates.filter((candidate) => getDirectory(candidate) === directory);
    // Only a second download of the same frame has " (1)" in its name.
    const confirmedMembers = members.filter(
      ({ similarity, isExactName }) => similarity >= MIN_SIMILARITY || !isExactName,
    );
    const confirmedCount = countImages(confirmedMembers);
    return confirmedCount >= MIN_CONFIRMED_IMAGE_COUNT && 2 * confirmedCount > countImages(members)
      ? members
      : [];
  });
}

/** The screen that `image` resembles more than any other of `screens`. */
async function findSimilarScreen<Image>(
  image: Image,
  screens: Screen[],
  comparer: ImageComparer<Image>,
): Promise<{ screen: Screen; similarity: number } | null> {
  const results = [];
  for (const screen of await comparer.selectLikelyScreens(image, screens))
    results.push({ screen, similarity: await comparer.measureSimilarity(image, screen) });
  const [best, runnerUp] = results.sort((first, second) => second.similarity - first.similarity);
  const threshold = Math.max(MIN_SIMILARITY, (runnerUp?.similarity ?? 0) + SUGGESTION_MARGIN);
  return best && best.similarity >= threshold ? best : null;
}

/** Suggests each of `screens` to at most one of `images`. */
async function findSuggestions<Image>(
  images: Image[],
  screens: Screen[],
  comparer: ImageComparer<Image>,
): Promise<Map<Image, Screen>> {
  const bestImages = new Map<Screen, { image: Image; similarity: number }>();
  for (const image of images) {
    const result = await findSimilarScreen(image, screens, comparer);
    if (result && result.similarity > (bestImages.get(result.screen)?.similarity ?? 0))
      bestImages.set(result.screen, { image, similarity: result.similarity });
  }
  return new Map([...bestImages].map(([screen, { image }]) => [image, screen]));
}

/** Pairs each frame among `files` with at most one screen: by directory, by name, and then by pixels. */
export async function matchImages<Image extends ImportedImage>(
  files: readonly Image[],
  { project, sectionId, comparer }: MatchOptions<Image>,
): Promise<ImportMatch<Image>[]> {
  const images = keepLargestScales(files);
  const candidates = listNameCandidates(images, project, sectionId);
  const pairing = new Pairing<Image>();
  const localCandidates = candidates.filter(({ directoryAffinity }) => directoryAffinity >= 0);
  pairing.addCandidates(await measureCandidates(localCandidates, comparer));

  const knownKeys = listKnownDirectoryKeys(project);
  const isInUnknownDirectory = ({ directories }: Image): boolean =>
    directories.slice(-1).some((name) => !knownKeys.has(getDirectoryKey(name)));
  const remoteCandidates = candidates.filter(
    (candidate) => pairing.isOpen(candidate) && isInUnknownDirectory(candidate.image),
  );
  pairing.addCandidates(
    selectRenamedDirectories(await measureCandidates(remoteCandidates, comparer)),
  );

  const suggestions = await findSuggestions(
    images.filter((image) => !pairing.matches.has(image)),
    project.screens.filter((screen) => !pairing.claimedScreens.has(screen)),
    comparer,
  );
  return images.map(
    (image) =>
      pairing.matches.get(image) ?? { status: "new", image, suggestion: suggestions.get(image) },
  );
}
