import type { Size } from "@taptrail/core/geometry/rect";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { PlainView } from "@/ui/plain-view";
import type { RasterImageProps } from "./raster-image-props";

const MAX_BITMAP_PIXELS = 12_000_000;
const MAX_BITMAP_SIDE_PX = 8192;

/**
 * expo-image decodes at the view's size, and again whenever that size changes. The width is rounded
 * up to a power of two pixels, so that a pinch does not decode on every frame. The limits apply to
 * the local copy of a tall screen, which is not tiled yet.
 */
function getLayoutSize(width: number, height: number): Size {
  const pixelRatio = PixelRatio.get();
  const heightRatio = height / width;
  const steppedWidthPx = 2 ** Math.ceil(Math.log2(width * pixelRatio));
  const maxWidthPx = Math.min(
    Math.sqrt(MAX_BITMAP_PIXELS / heightRatio),
    MAX_BITMAP_SIDE_PX / Math.max(heightRatio, 1),
  );
  const widthPx = Math.max(Math.floor(Math.min(steppedWidthPx, maxWidthPx)), 1);
  const heightPx = Math.max(Math.round(widthPx * heightRatio), 1);
  return { width: widthPx / pixelRatio, height: heightPx / pixelRatio };
}

export function RasterImage(props: RasterImageProps): ReactNode {
  const { uri, top, width, height, isOriginal, onDecode, onError } = props;
  if (width <= 0 || height <= 0) return null;
  const layoutSize = getLayoutSize(width, height);
  return (
    <PlainView
      testID="raster-frame"
      style={{
        position: "absolute",
        top,
        left: 0,
        ...layoutSize,
        transformOrigin: "top left",
        transform: [{ scaleX: width / layoutSize.width }, { scaleY: height / layoutSize.height }],
      }}
    >
      <Image
        source={{ uri }}
        // A second disk cache would outlive Clear, sign-out and a revoked link.
        cachePolicy="memory"
        // Without this, iOS decodes and caches the full bitmap even for a thumbnail.
        enforceEarlyResizing={isOriginal}
        onDisplay={onDecode}
        onError={onError}
        style={layoutSize}
      />
    </PlainView>
  );
}

export async function preloadRaster(uri: string, signal: AbortSignal): Promise<void> {
  // Android would request a file URI over HTTP. There, UnseenPictures decodes ahead instead.
  if (Platform.OS === "android" && uri.startsWith("file:")) return;
  if (!signal.aborted) await Image.prefetch(uri, "memory");
}
