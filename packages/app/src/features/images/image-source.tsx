import type { ImageCache } from "@taptrail/client/images/image-cache";
import type { RenditionName } from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { createContext, use, useEffect, useMemo, type ReactNode } from "react";
import { AccountContext } from "@/data/account";
import { preloadRaster } from "./raster-image";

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

/** Keeps the first tile of each of `images` decoded, so that it can be shown without a delay. */
export function usePreloadImages(images: readonly ScreenImage[]): void {
  const source = useImageSource();
  const joinedKeys = images
    .flatMap((image) => (image.placeholder === null ? [] : image.imageKey))
    .join(" ");
  useEffect(() => {
    const controller = new AbortController();
    for (const imageKey of joinedKeys.split(" ").filter(Boolean)) {
      source
        .loadUri(imageKey, "tile-0")
        .then((uri) => preloadRaster(uri, controller.signal))
        // The picture reports its own failure when it is shown.
        .catch(() => {});
    }
    return () => controller.abort();
  }, [source, joinedKeys]);
}
