import {
  getThumbnailCoverage,
  type RenditionName,
  type Tile,
  type VerticalRange,
} from "@taptrail/core/images/renditions";
import type { ScreenImage } from "@taptrail/protocol/entities/screen";
import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from "react";
import { PictureNotice } from "./picture-notice";
import { RasterImage } from "./raster-image";
import { RenditionLayer, type LayerStatus } from "./rendition-layer";
import { useLocalCopy } from "./use-local-copy";

interface LayeredImageProps {
  image: ScreenImage;
  width: number;
  visibleRange: VerticalRange;
  visibleTiles: Tile[];
  /** `visibleTiles` and any others to load ahead, in order. */
  mountedTiles: Tile[];
  onReady?(hasFailed: boolean): void;
}

/** Draws tiles over a preview: the local copy or the placeholder. Mount one per image key. */
export function LayeredImage(props: LayeredImageProps): ReactNode {
  const { image, width, visibleRange, visibleTiles, mountedTiles, onReady } = props;
  const height = (width * image.height) / image.width;
  const previewHeight = height * getThumbnailCoverage(image);
  const localCopy = useLocalCopy(image.imageKey);
  const [isLocalCopySettled, setIsLocalCopySettled] = useState(false);
  const [statuses, setStatuses] = useState<Partial<Record<RenditionName, LayerStatus>>>({});
  const visibleStatuses = visibleTiles.map(({ name }) => statuses[name] ?? "loading");

  // The preview would show through a transparent image, so it goes once the tiles have covered it.
  const [hasPreview, setHasPreview] = useState(true);
  const isCovered =
    visibleTiles.length > 0 && visibleStatuses.every((status) => status === "decoded");
  if (hasPreview && isCovered) setHasPreview(false);

  const isReady = localCopy.isPending ? isLocalCopySettled : !visibleStatuses.includes("loading");
  const hasFailed = !localCopy.isPending && visibleStatuses.includes("failed");
  const reportReady = useEffectEvent((isFailure: boolean) => onReady?.(isFailure));
  useLayoutEffect(() => {
    if (isReady) reportReady(hasFailed);
  }, [isReady, hasFailed]);

  const noticeKind = visibleStatuses.find(
    (status) => status === "uploading" || status === "failed",
  );
  const noticeHeight = Math.min(visibleRange.h * height, previewHeight);
  return (
    <>
      {hasPreview && !localCopy.uri && image.placeholder ? (
        <RasterImage uri={image.placeholder} top={0} width={width} height={previewHeight} />
      ) : null}
      {hasPreview && localCopy.uri ? (
        <RasterImage
          uri={localCopy.uri}
          isOriginal
          top={0}
          width={width}
          height={height}
          onDecode={() => setIsLocalCopySettled(true)}
          onError={() => setIsLocalCopySettled(true)}
        />
      ) : null}
      {noticeKind && !localCopy.isPending && (
        <PictureNotice
          kind={localCopy.isRefused ? "refused" : noticeKind}
          frame={{ top: Math.max(visibleRange.y, 0) * height, width, height: noticeHeight }}
        />
      )}
      {!localCopy.isPending &&
        mountedTiles.map((tile) => (
          <RenditionLayer
            key={tile.name}
            image={image}
            tile={tile}
            width={width}
            height={height}
            onStatusChange={(status) =>
              setStatuses((current) => ({ ...current, [tile.name]: status }))
            }
          />
        ))}
    </>
  );
}
