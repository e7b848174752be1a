import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Patch } from "@taptrail/protocol/entities/registry";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { OverlayKind } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import { getCenter } from "../geometry/rect";
import { getThumbnailCoverage } from "../images/renditions";
import { WHOLE_IMAGE } from "../play/overlay-shape";
import { resolveViewport } from "../play/viewport";
import { isFullScreen, measureInViewport } from "../screens/full-screen";

/** Fractions of the viewport. */
const MIN_FULL_WIDTH = 0.97;
const MIN_LANDSCAPE_WIDTH = 1.3;
const MIN_DRAWER_HEIGHT = 0.88;
/** In points. The narrowest system dialog is iOS's alert, at 270. */
const MAX_MENU_WIDTH = { phone: 264, tablet: 264, desktop: 340 };
const MAX_TOAST_HEIGHT = 96;
const MIN_TOAST_ASPECT_RATIO = 3;

/** The width of a full screen at the scale of `screen`, which may itself be an overlay. */
export function getBaseWidthPx(view: ProjectView, screen: Screen): number {
  const viewport = resolveViewport(view.project.viewport, view.screens);
  const { width } = view.screensById.get(view.project.startScreenId ?? "") ?? screen;
  const isNarrowOverlay =
    screen.width < width && !isFullScreen(measureInViewport(screen, width, viewport), viewport);
  return isNarrowOverlay ? width : screen.width;
}

/** True when the placeholder shows the whole image and has a WebP alpha chunk. */
export function hasTransparency(screen: Screen): boolean {
  const base64 = screen.placeholder?.split(",")[1] ?? "";
  return getThumbnailCoverage(screen) === 1 && atob(base64).includes("ALPH");
}

/** Null for a full screen. `bounds` is the solid part of the target's image. */
export function suggestOverlayKind(
  view: ProjectView,
  hotspot: Hotspot,
  target: Screen,
  bounds: Rect = WHOLE_IMAGE,
): OverlayKind | null {
  const viewport = resolveViewport(view.project.viewport, view.screens);
  const baseWidthPx = getBaseWidthPx(view, view.screensById.get(hotspot.screenId) ?? target);
  const isFullFrame = isFullScreen(measureInViewport(target, baseWidthPx, viewport), viewport);
  if (isFullFrame && Math.min(bounds.w, bounds.h) >= MIN_FULL_WIDTH) return null;
  const content = { width: target.width * bounds.w, height: target.height * bounds.h };
  const { width, height } = measureInViewport(content, baseWidthPx, viewport);
  const [widthInPoints, heightInPoints] = [width * viewport.width, height * viewport.height];
  if (
    heightInPoints <= MAX_TOAST_HEIGHT &&
    widthInPoints >= MIN_TOAST_ASPECT_RATIO * heightInPoints
  )
    return hotspot.trigger === "hover" ? "menu" : "toast";
  if (width >= MIN_LANDSCAPE_WIDTH) return null;
  if (width >= MIN_FULL_WIDTH) return "sheet";
  if (height >= MIN_DRAWER_HEIGHT)
    return getCenter(isFullFrame ? bounds : hotspot).x > 0.5 ? "drawer-right" : "drawer-left";
  return widthInPoints <= MAX_MENU_WIDTH[viewport.kind] ? "menu" : "dialog";
}

/** A kind has its own motion, and its own natural position. */
export function buildOverlayPatch(
  { transition }: Hotspot,
  overlayKind: OverlayKind,
): Patch<"hotspot"> {
  return {
    isOverlay: true,
    overlayKind,
    overlayOffsetX: 0,
    overlayOffsetY: 0,
    ...(overlayKind !== "full" && transition === "none" && { transition: "fade" }),
  };
}

/** What picking a target with `suggestedKind` changes, besides the target. */
export function buildPresentationPatch(
  hotspot: Hotspot,
  suggestedKind: OverlayKind | null,
): Patch<"hotspot"> {
  const { isOverlay, overlayKind, targetId, trigger } = hotspot;
  const hasKind = isOverlay && overlayKind !== "full";
  const keepsKind = hasKind && (targetId === null || overlayKind === suggestedKind);
  if (keepsKind) return {};
  if (suggestedKind) return buildOverlayPatch(hotspot, suggestedKind);
  return hasKind ? { isOverlay: trigger === "hover", overlayKind: "full" } : {};
}
