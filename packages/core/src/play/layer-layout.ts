import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Size } from "../geometry/rect";
import { layOutScreen, scaleRect, type ScreenLayout } from "./layout";
import { WHOLE_IMAGE } from "./overlay-shape";
import type { PixelRegion } from "./pixels";
import type { ScreenLayer } from "./scene";

/** The fill colour is read this many points inside the content, clear of any border. */
const FILL_SAMPLE_INSET = 3;

export function layOutLayer(layer: ScreenLayer, viewport: Size): ScreenLayout {
  const { screen, designViewport, overlay } = layer;
  return layOutScreen(
    screen,
    viewport,
    designViewport,
    overlay?.getFrame?.(layer, overlay, viewport),
  );
}

/** The part of a frame below an image that is too short. */
interface Fill {
  /** Relative to the frame. It starts one point inside the image, so that no seam shows. */
  rect: Rect;
  /** The pixel whose colour it takes. */
  sample: PixelRegion;
}

export function getFill(
  { overlay }: Pick<ScreenLayer, "overlay">,
  layout: ScreenLayout,
): Fill | null {
  const { width, imageHeight, frameHeight, contentHeight } = layout;
  if (imageHeight >= frameHeight - 1) return null;
  const content = scaleRect(overlay?.shape?.bounds ?? WHOLE_IMAGE, width, imageHeight);
  const y = Math.min(contentHeight, content.y + content.h) - 1;
  const sampleRect = {
    // A screen's left edge is often a sidebar, whose colour is not the background's.
    x: overlay ? content.x + FILL_SAMPLE_INSET : width - FILL_SAMPLE_INSET,
    y: Math.max(y - FILL_SAMPLE_INSET, 0),
    w: 1,
    h: 1,
  };
  return {
    rect: { ...content, y, h: frameHeight - y },
    sample: { rect: scaleRect(sampleRect, 1 / width, 1 / imageHeight), width: 1, height: 1 },
  };
}
