import { memoizeByIdentity } from "@taptrail/core/documents/row-index";
import {
  computeSignature,
  getSignatureSize,
  type ImageSignature,
} from "@taptrail/core/images/image-similarity";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Account } from "@/data/open-account";
import { readThumbnailPixels } from "./read-pixels";

/** For all thumbnails together, so that a slow connection does not hold up an import. */
const DOWNLOAD_TIMEOUT_MS = 5000;

/** For one task. The returned function gives null for a screen whose image cannot be read. */
export function createSignatureReader({
  imageCache,
  uploads,
}: Account): (screen: Screen) => Promise<ImageSignature | null> {
  let downloadTimeout: Promise<null> | undefined;

  async function findScreenUri({ imageKey }: Screen): Promise<string | null> {
    const storedUri =
      (await uploads.findLocalUri(imageKey)) ?? (await imageCache.findUri(imageKey, "thumbnail"));
    if (storedUri) return storedUri;
    downloadTimeout ??= new Promise((resolve) =>
      setTimeout(() => resolve(null), DOWNLOAD_TIMEOUT_MS),
    );
    return Promise.race([imageCache.loadUri(imageKey, "thumbnail"), downloadTimeout]);
  }

  async function readScreenSignature(screen: Screen): Promise<ImageSignature | null> {
    const uri = await findScreenUri(screen);
    return uri ? computeSignature(await readThumbnailPixels(uri, getSignatureSize(screen))) : null;
  }

  return memoizeByIdentity((screen: Screen) => readScreenSignature(screen).catch(() => null));
}
