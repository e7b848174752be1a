import type { ImageCache } from "@taptrail/client/images/image-cache";
import {
  getThumbnailCoverage,
  listTilesInRange,
  type RenditionName,
} from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { createContext, use, useEffect, useEffectEvent, useMemo, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { preloadRaster } from "./raster-image";

/** Two tiles fill any viewport. */
const MAX_PRELOADED_TILE_COUNT = 2;

type ImageSource = Pick<ImageCache, "getLoadedUri" | "findUri" | "loadUri">;

const RemoteSourceContext = createContext<ImageSource | null>(null);

interface RemoteImageProviderProps {
  getUrl(imageKey: string, name: RenditionName): string;
  children: ReactNode;
}

/** Shows the pictures below it from public URLs, for a tester who has no account. */
export function RemoteImageProvider({ getUrl, children }: RemoteImageProviderProps): ReactNode {
  const source = useMemo<ImageSource>(
    () => ({
      getLoadedUri: () => null,
      findUri: async () => null,
      loadUri: async (imageKey, name) => getUrl(imageKey, name),
    }),
    [getUrl],
  );
  return <RemoteSourceContext value={source}>{children}</RemoteSourceContext>;
}

/** The nearest RemoteImageProvider, or else the signed-in user's disk cache. */
export function useImageSource(): ImageSource {
  const source = use(RemoteSourceContext) ?? use(AccountContext)?.imageCache;
  if (!source) throw new Error("useImageSource needs an account or a <RemoteImageProvider>");
  return source;
}

async function preloadImage(
  source: ImageSource,
  image: ScreenImage,
  signal: AbortSignal,
): Promise<void> {
  const topTiles = listTilesInRange(image, { y: 0, h: getThumbnailCoverage(image) });
  for (const { name } of topTiles.slice(0, MAX_PRELOADED_TILE_COUNT))
    await preloadRaster(await source.loadUri(image.imageKey, name), signal);
}

/** Keeps the top of each of `images` decoded, so that it can be shown without a delay. */
export function usePreloadImages(images: readonly ScreenImage[]): void {
  const source = useImageSource();
  const uploadedImages = images.filter(({ placeholder }) => placeholder !== null);
  const joinedKeys = uploadedImages.map(({ imageKey }) => imageKey).join();
  const preloadImages = useEffectEvent((signal: AbortSignal) => {
    // A picture reports its own failure when it is shown.
    void Promise.allSettled(uploadedImages.map((image) => preloadImage(source, image, signal)));
  });
  useEffect(() => {
    if (joinedKeys === "") return;
    const controller = new AbortController();
    preloadImages(controller.signal);
    return () => controller.abort();
  }, [joinedKeys]);
}
