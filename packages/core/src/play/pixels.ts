import { clamp, type Point, type Size } from "../geometry/rect";
import { getThumbnailCoverage } from "../images/renditions";
import type { Alignment, ScreenLayout } from "./layout";
import type { PrototypeScreen } from "./prototype";

const CHANNEL_COUNT = 4;
/** A scrim that a designer draws around a dialog is more transparent than this. */
const MIN_SOLID_ALPHA = 200;
const DEFAULT_FILL_COLOR = "#ffffff";

/** A screen's decoded placeholder, as unpremultiplied RGBA bytes. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** True for an overlay, which may be transparent, and for a screen that leaves a gap to fill. */
export function needsPixels(layout: ScreenLayout, alignment: Alignment): boolean {
  return alignment !== "fill" || layout.imageHeight < layout.frameHeight - 1;
}

/** A point below the placeholder's coverage reads its last row. */
function readPixel({ width, height, data }: Pixels, screen: Size, imagePoint: Point): number[] {
  const column = clamp(Math.floor(imagePoint.x * width), 0, width - 1);
  const row = clamp(
    Math.floor((imagePoint.y / getThumbnailCoverage(screen)) * height),
    0,
    height - 1,
  );
  const offset = (row * width + column) * CHANNEL_COUNT;
  return [...data.subarray(offset, offset + CHANNEL_COUNT)];
}

export function isTransparentAt(pixels: Pixels, screen: Size, imagePoint: Point): boolean {
  const alpha = readPixel(pixels, screen, imagePoint).at(-1) ?? 0;
  return alpha < MIN_SOLID_ALPHA;
}

/** The colour in which the body ends. It fills the viewport below a screen that is too short. */
export function getFillColor(pixels: Pixels | null, screen: PrototypeScreen): string {
  if (!pixels) return DEFAULT_FILL_COLOR;
  const point = { x: 0, y: 1 - screen.footerPx / screen.height - 2 / pixels.height };
  if (isTransparentAt(pixels, screen, point)) return DEFAULT_FILL_COLOR;
  return `rgb(${readPixel(pixels, screen, point).slice(0, 3).join(", ")})`;
}
