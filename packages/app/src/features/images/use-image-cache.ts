import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useAccount, useIsOnline } from "@/data/account";
import { useProject } from "@/data/page-scope";

/** Lets the page request its own images first, and joins the arrivals of one import. */
const PREFETCH_DELAY_MS = 500;
const PREFETCH_RETRY_DELAY_MS = 30_000;

interface ImageCacheUsage {
  /** Undefined while it is being measured. */
  byteCount: number | undefined;
  clear(): Promise<void>;
}

export function useImageCacheUsage(): ImageCacheUsage {
  const { imageCache } = useAccount();
  const { data: byteCount, refetch } = useQuery({
    queryKey: ["image-cache-usage"],
    queryFn: () => imageCache.measureBytes(),
    staleTime: 0,
  });
  return {
    byteCount,
    async clear() {
      await imageCache.clear();
      await refetch();
    },
  };
}

/** Downloads every image of an open project, so that it plays offline. */
export function useCacheProjectImages(): void {
  const screens = useProject((view) => view.screens);
  const { imageCache } = useAccount();
  const isOnline = useIsOnline();
  // Settings may have cleared the cache while this project stayed mounted beneath it.
  const isFocused = useIsFocused();
  const images = useMemo(() => screens.filter(({ placeholder }) => placeholder), [screens]);
  const joinedKeys = useMemo(() => images.map(({ imageKey }) => imageKey).join(), [images]);
  const prefetchImages = useEffectEvent((signal: AbortSignal) =>
    imageCache.prefetchImages(images, signal),
  );

  useEffect(() => {
    if (!isOnline || !isFocused || joinedKeys === "") return;
    const controller = new AbortController();
    let timer = setTimeout(startPrefetch, PREFETCH_DELAY_MS);
    function startPrefetch(): void {
      prefetchImages(controller.signal).catch(() => {
        if (!controller.signal.aborted) timer = setTimeout(startPrefetch, PREFETCH_RETRY_DELAY_MS);
      });
    }
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [isOnline, isFocused, joinedKeys]);
}
