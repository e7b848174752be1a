import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getRectRegion, type ScreenRegion } from "../geometry/anchor";
import { clamp, getCenter, type Size } from "../geometry/rect";
import type { VerticalRange } from "../images/renditions";
import type { PrototypeHotspot, PrototypeScreen } from "./prototype";

/** Bars that would cover more of the viewport than this scroll with the body. */
const MAX_BAR_COVERAGE = 0.85;
/** Between the footer and an element that was drawn too low to fit, as a fraction of the width. */
const FLOATING_MARGIN = 0.04;

export interface HotspotBox {
  hotspot: PrototypeHotspot;
  /** A floating box stays in the viewport, above the body and the bars. */
  region: ScreenRegion | "floating";
  /** Relative to the scrolling content for the body, and otherwise to the frame. */
  rect: Rect;
}

/** A screen's image at its displayed size. All lengths are viewport points. */
export interface ScreenLayout {
  width: number;
  imageHeight: number;
  /** The frame is the rectangle that the screen occupies. An overlay's can exceed the viewport. */
  frameLeft: number;
  frameTop: number;
  frameHeight: number;
  headerHeight: number;
  footerHeight: number;
  /** The height of the scrolling content. It ends above the footer on a screen that is too short. */
  contentHeight: number;
  maxScrollOffset: number;
  /** In reading order. */
  boxes: HotspotBox[];
}

/** Converts `rect` from fractions of an image to points. */
export function scaleRect({ x, y, w, h }: Rect, width: number, height: number): Rect {
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/** Fits `screen` to the width of `frame`. `designViewport` is the device that it was drawn for. */
export function layOutScreen(
  screen: PrototypeScreen,
  viewport: Size,
  designViewport: Size = viewport,
  frame: Rect = { x: 0, y: 0, w: viewport.width, h: viewport.height },
): ScreenLayout {
  const { w: width, h: frameHeight } = frame;
  const scale = width / screen.width;
  const imageHeight = screen.height * scale;
  const areBarsPinned =
    (screen.headerPx + screen.footerPx) * scale <= viewport.height * MAX_BAR_COVERAGE;
  const bars = areBarsPinned ? screen : { height: screen.height, headerPx: 0, footerPx: 0 };
  const footerHeight = bars.footerPx * scale;

  /** Designers draw a floating element in the first viewport, or at the foot of a long image. */
  function getFloatingTop(rect: Rect): number {
    const designHeight = (viewport.width * designViewport.height) / designViewport.width;
    const centerY = getCenter(rect).y;
    const lowestTop = frameHeight - footerHeight - rect.h - FLOATING_MARGIN * width;
    if (centerY < Math.min(designHeight, imageHeight) / 2) return Math.min(rect.y, lowestTop);
    if (centerY > imageHeight - designHeight / 2) return rect.y + frameHeight - imageHeight;
    return Math.min(rect.y + frameHeight - designHeight, lowestTop);
  }

  function createBox(hotspot: PrototypeHotspot): HotspotBox {
    const rect = scaleRect(hotspot, width, imageHeight);
    if (hotspot.keepInView && Math.abs(imageHeight - frameHeight) >= 1)
      return {
        hotspot,
        region: "floating",
        rect: { ...rect, y: Math.max(getFloatingTop(rect), 0) },
      };
    const region = getRectRegion(hotspot, bars);
    const y = rect.y + (region === "footer" ? frameHeight - imageHeight : 0);
    return { hotspot, region, rect: { ...rect, y } };
  }

  return {
    width,
    imageHeight,
    frameLeft: frame.x,
    frameTop: frame.y,
    frameHeight,
    headerHeight: bars.headerPx * scale,
    footerHeight,
    contentHeight: imageHeight < frameHeight - 1 ? imageHeight - footerHeight : imageHeight,
    maxScrollOffset: Math.max(imageHeight - frameHeight, 0),
    boxes: [...screen.hotspots]
      .sort((first, second) => first.y - second.y || first.x - second.x)
      .map(createBox),
  };
}

/** Where `box` appears in the viewport. */
export function projectBox(
  layout: ScreenLayout,
  scrollOffset: number,
  { rect, region }: HotspotBox,
): Rect {
  const y = layout.frameTop + rect.y - (region === "body" ? scrollOffset : 0);
  return { ...rect, x: layout.frameLeft + rect.x, y };
}

/** Converts `scrollY`, a fraction of the image's height, to a reachable offset in points. */
export function getScrollOffset(layout: ScreenLayout, scrollY: number): number {
  return clamp(scrollY * layout.imageHeight, 0, layout.maxScrollOffset);
}

/** The part of the image that each region shows at `scrollOffset`. */
export function getVisibleRanges(
  { imageHeight, frameHeight, headerHeight, footerHeight }: ScreenLayout,
  scrollOffset: number,
): Record<ScreenRegion, VerticalRange> {
  return {
    header: { y: 0, h: headerHeight / imageHeight },
    body: { y: scrollOffset / imageHeight, h: frameHeight / imageHeight },
    footer: { y: 1 - footerHeight / imageHeight, h: footerHeight / imageHeight },
  };
}

/** The body, and each bar that has a height. */
export function listRegions({ headerHeight, footerHeight }: ScreenLayout): ScreenRegion[] {
  const regions: ScreenRegion[] = ["body"];
  if (headerHeight > 0) regions.push("header");
  if (footerHeight > 0) regions.push("footer");
  return regions;
}
