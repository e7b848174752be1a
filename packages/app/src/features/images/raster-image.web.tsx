import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from "react";
import type { RasterImageProps } from "./raster-image-props";

export function RasterImage(props: RasterImageProps): ReactNode {
  const { uri, top, width, height, onDecode, onError } = props;
  const imageRef = useRef<HTMLImageElement>(null);
  const reportDecode = useEffectEvent(() => onDecode?.());
  useLayoutEffect(() => {
    // A preloaded image is complete at once, two frames before its load event and decode().
    const image = imageRef.current;
    if (!image?.complete || image.naturalWidth === 0) return;
    image.decoding = "sync";
    reportDecode();
  }, [uri]);
  return (
    <img
      ref={imageRef}
      decoding="async"
      alt=""
      src={uri}
      draggable={false}
      // decode() rejects when the browser's decode budget is full; the image is then decoded on paint.
      onLoad={({ currentTarget }) => void currentTarget.decode().then(onDecode, onDecode)}
      onError={onError}
      style={{
        position: "absolute",
        top,
        left: 0,
        width,
        height,
        // Keeps the browser's image menu and text selection away from gestures.
        pointerEvents: "none",
        userSelect: "none",
        WebkitUserSelect: "none",
      }}
    />
  );
}

/** The browser keeps the decoded image while an element refers to it, until `signal` aborts. */
export async function preloadRaster(uri: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const image = new Image();
  image.src = uri;
  signal.addEventListener("abort", () => image.removeAttribute("src"));
  await image.decode();
}
