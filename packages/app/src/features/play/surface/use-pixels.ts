import type { PlayEngine } from "@taptrail/core/play/engine";
import type { ScreenLayout } from "@taptrail/core/play/layout";
import { needsPixels, type Pixels } from "@taptrail/core/play/pixels";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useEffect, useState } from "react";
import { decodePixels } from "./decode-pixels";

/** Decodes a layer's placeholder when its pixels matter, and hands an overlay's to the engine. */
export function usePixels(
  engine: PlayEngine,
  layer: ScreenLayer,
  layout: ScreenLayout,
): Pixels | null {
  const { key, screen, alignment } = layer;
  const placeholder = needsPixels(layout, alignment) ? screen.placeholder : null;
  const [pixels, setPixels] = useState<Pixels | null>(null);
  useEffect(() => {
    if (placeholder !== null) void decodePixels(placeholder).then(setPixels);
  }, [placeholder]);
  useEffect(() => {
    if (alignment !== "fill") engine.setOverlayPixels(key, pixels);
  }, [engine, key, alignment, pixels]);
  return pixels;
}
