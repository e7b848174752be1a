import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio } from "react-native";
import type { RasterImageProps } from "./raster-image-props";

const MAX_BITMAP_PIXELS = 12_000_000;
const MAX_BITMAP_SIDE_PX = 8192;

/** expo-image decodes at the view's size, and the local copy of a tall screen is not tiled yet. */
function getLayoutScale(width: number, height: number): number {
  const [widthPx, heightPx] = [width * PixelRatio.get(), height * PixelRatio.get()];
  return Math.min(
    Math.sqrt(MAX_BITMAP_PIXELS / (widthPx * heightPx)),
    MAX_BITMAP_SIDE_PX / Math.max(widthPx, heightPx),
    1,
  );
}

export function RasterImage(props: RasterImageProps): ReactNode {
  const { uri, top, width, height, onDecode, onError } = props;
  const layoutScale = getLayoutScale(width, height);
  return (
    <Image
      source={{ uri }}
      // A second disk cache would outlive Clear, sign-out and a revoked link.
      cachePolicy="memory"
      onDisplay={onDecode}
      onError={onError}
      style={{
        position: "absolute",
        top,
        left: 0,
        width: width * layoutScale,
        height: height * layoutScale,
        transformOrigin: "top left",
        transform: [{ scale: 1 / layoutScale }],
      }}
    />
  );
}

export async function preloadRaster(uri: string, signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await Image.prefetch(uri, "memory");
}
