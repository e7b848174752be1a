import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Size } from "../geometry/rect";
import { hasPhoneShape, resolveViewport, type Viewport } from "../play/viewport";
import { isFullScreen, measureInViewport } from "./full-screen";

/** A fraction of the viewport: a drawer's height, with a tolerance for rounding. */
const MAX_OVERLAY_HEIGHT = 1.002;

/** The image width with the largest total area, so that many small overlays do not decide it. */
function findMainWidthPx(screens: readonly Size[]): number {
  const areasByWidth = new Map<number, number>();
  for (const { width, height } of screens)
    areasByWidth.set(width, (areasByWidth.get(width) ?? 0) + width * height);
  const [mainEntry] = [...areasByWidth].sort(([, first], [, second]) => second - first);
  return mainEntry?.[0] ?? 0;
}

/** A phone's screen among desktop screens is no overlay, although it has a drawer's size. */
function isCroppedOverlay(image: Size, baseWidthPx: number, viewport: Viewport): boolean {
  const size = measureInViewport(image, baseWidthPx, viewport);
  const fitsViewport = size.width <= 1 && size.height <= MAX_OVERLAY_HEIGHT;
  return fitsViewport && !isFullScreen(size, viewport) && !hasPhoneShape(image);
}

/** The first of `screens` that is not a cropped dialog, sheet or menu, or else the very first. */
export function findDefaultStartScreen(screens: readonly Screen[]): Screen | undefined {
  const mainWidthPx = findMainWidthPx(screens);
  const mainScreens = screens.filter(({ width }) => width === mainWidthPx);
  const viewport = resolveViewport(null, mainScreens);
  return screens.find((screen) => !isCroppedOverlay(screen, mainWidthPx, viewport)) ?? screens[0];
}
