import { memoizeByIdentity } from "@taptrail/core/documents/row-index";
import {
  COLOR_GRID_SIZE,
  compareColors,
  compareProfiles,
  compareSignatures,
  computeSignature,
  getSignatureSize,
  sampleColors,
  type ImageSignature,
} from "@taptrail/core/images/image-similarity";
import type { ImageComparer } from "@taptrail/core/images/match-images";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Account } from "@/data/open-account";
import type { PickedImage } from "./inspect-files";
import { readThumbnailPixels } from "./read-pixels";
import { createSignatureReader } from "./screen-signatures";

const LIKELY_SCREEN_COUNT = 4;
/** Among more screens than this, the placeholders select those whose thumbnails are decoded. */
const MAX_THUMBNAIL_COUNT = 100;
const DECODE_BATCH_SIZE = 8;

async function readFileSignature(image: PickedImage): Promise<ImageSignature> {
  const controller = new AbortController();
  try {
    const uri = await image.file.openUri(controller.signal);
    return computeSignature(await readThumbnailPixels(uri, getSignatureSize(image)));
  } finally {
    controller.abort();
  }
}

async function readPlaceholderColors(screen: Screen): Promise<number[] | null> {
  if (screen.placeholder === null) return null;
  return sampleColors(await readThumbnailPixels(screen.placeholder, COLOR_GRID_SIZE));
}

const getScreenColors = memoizeByIdentity((screen: Screen) =>
  readPlaceholderColors(screen).catch(() => null),
);

/** `getScore` gives null for a screen that cannot be compared. */
async function selectBestScreens(
  screens: Screen[],
  count: number,
  getScore: (screen: Screen) => Promise<number | null>,
): Promise<Screen[]> {
  if (screens.length <= count) return screens;
  const results = [];
  for (let start = 0; start < screens.length; start += DECODE_BATCH_SIZE) {
    const batch = screens.slice(start, start + DECODE_BATCH_SIZE).map(async (screen) => {
      const score = await getScore(screen);
      return score === null ? [] : [{ screen, score }];
    });
    results.push(...(await Promise.all(batch)).flat());
  }
  return results
    .sort((first, second) => second.score - first.score)
    .slice(0, count)
    .map(({ screen }) => screen);
}

/** For one import. An image that cannot be read resembles nothing, so the names decide alone. */
export function createImageComparer(
  account: Account,
  onDecodeFile: () => void,
): ImageComparer<PickedImage> {
  const getFileSignature = memoizeByIdentity((image: PickedImage) => {
    onDecodeFile();
    return readFileSignature(image).catch(() => null);
  });
  const getScreenSignature = createSignatureReader(account);

  return {
    async measureSimilarity(image, screen) {
      const [first, second] = await Promise.all([
        getFileSignature(image),
        getScreenSignature(screen),
      ]);
      return first && second ? compareSignatures(first, second) : 0;
    },
    async selectLikelyScreens(image, screens) {
      if (screens.length <= LIKELY_SCREEN_COUNT) return screens;
      const signature = await getFileSignature(image);
      if (!signature) return [];
      const similarlyColoredScreens = await selectBestScreens(
        screens,
        MAX_THUMBNAIL_COUNT,
        async (screen) => {
          const colors = await getScreenColors(screen);
          return colors && compareColors(signature.colors, colors);
        },
      );
      return selectBestScreens(similarlyColoredScreens, LIKELY_SCREEN_COUNT, async (screen) => {
        const screenSignature = await getScreenSignature(screen);
        return screenSignature && compareProfiles(signature, screenSignature);
      });
    },
  };
}
