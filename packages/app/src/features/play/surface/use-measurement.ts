import { placeTiles, type PixelRegion, type Pixels } from "@taptrail/core/play/pixels";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { useEffect, useEffectEvent, useState } from "react";
import { useImageSource } from "@/features/images/image-source";
import { useLocalCopy } from "@/features/images/use-local-copy";
import { readPixels } from "./read-pixels";

/** Skia's loader never settles for an unreachable URI, and a screen must not wait for ever. */
const TIMEOUT_MS = 3000;
const MAX_CACHED_REGION_COUNT = 24;

/** Spares a second decode of the tiles when a screen is shown again. Oldest first. */
const pixelsByKey = new Map<string, Pixels>();

function cachePixels(key: string, pixels: Pixels): void {
  pixelsByKey.set(key, pixels);
  for (const oldKey of [...pixelsByKey.keys()].slice(0, -MAX_CACHED_REGION_COUNT))
    pixelsByKey.delete(oldKey);
}

/**
 * Applies `measure` to the pixels of `region`, or to null when they cannot be read. Undefined until
 * the first result, and while `region` is null.
 */
export function useMeasurement<Result>(
  image: ScreenImage,
  region: PixelRegion | null,
  measure: (pixels: Pixels | null) => Result,
): Result | undefined {
  const source = useImageSource();
  const localUri = useLocalCopy(image.imageKey).uri;
  const [result, setResult] = useState<Result>();
  const isUploaded = image.placeholder !== null;
  const key = region && JSON.stringify([image.imageKey, isUploaded || localUri, region]);

  const readRegion = useEffectEvent(async (): Promise<Pixels | null> => {
    if (!region) return null;
    if (isUploaded) {
      const tiles = placeTiles(image, region).map(async (tile) => ({
        ...tile,
        uri: await source.loadUri(image.imageKey, tile.name),
      }));
      return readPixels(await Promise.all(tiles), region);
    }
    const wholeImage = placeTiles(image, region, [{ name: "tile-0", y: 0, h: 1 }]);
    return localUri
      ? readPixels(
          wholeImage.map((tile) => ({ ...tile, uri: localUri })),
          region,
        )
      : null;
  });
  const storeResult = useEffectEvent((pixels: Pixels | null) => setResult(measure(pixels)));

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    const timeout = setTimeout(() => storeResult(null), TIMEOUT_MS);

    async function updateResult(cacheKey: string): Promise<void> {
      const pixels = pixelsByKey.get(cacheKey) ?? (await readRegion().catch(() => null));
      clearTimeout(timeout);
      if (pixels) cachePixels(cacheKey, pixels);
      if (isCurrent) storeResult(pixels);
    }

    void updateResult(key);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [key]);

  return key === null ? undefined : result;
}
