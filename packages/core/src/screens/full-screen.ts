import type { Size } from "../geometry/rect";
import type { Viewport } from "../play/viewport";

/** The width ratios between two exports of one frame at different scales. */
const EXPORT_SCALE_RATIOS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];
/** Fractions of the viewport. A screen that was drawn for a smaller device is still a screen. */
const MIN_FULL_HEIGHT = { phone: 0.8, tablet: 0.8, desktop: 0.6 };
const MAX_DRAWER_WIDTH = { phone: 0.93, tablet: 0.88, desktop: 0.8 };

function isNear(value: number, expectedValue: number, tolerance: number): boolean {
  return Math.abs(value / expectedValue - 1) < tolerance;
}

/** `width` and `height` are fractions of the viewport, at the scale of the screen beneath. */
export function isFullScreen({ width, height }: Size, { kind }: Viewport): boolean {
  if (height / width < MIN_FULL_HEIGHT[kind]) return false;
  if (width > MAX_DRAWER_WIDTH[kind]) return true;
  if (isNear(height, 1, 0.002)) return false;
  const hasDeviceShape = kind !== "desktop" && isNear(height, width, 0.03);
  return hasDeviceShape || EXPORT_SCALE_RATIOS.some((ratio) => isNear(width, ratio, 0.002));
}

export function measureInViewport(image: Size, baseWidthPx: number, viewport: Viewport): Size {
  return {
    width: image.width / baseWidthPx,
    height: (image.height * viewport.width) / (baseWidthPx * viewport.height),
  };
}
