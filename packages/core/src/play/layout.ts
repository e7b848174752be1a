import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getRectRegion, type ScreenRegion } from "../geometry/anchor";
import { clamp, type Size } from "../geometry/rect";
import type { VerticalRange } from "../images/renditions";
import type { PrototypeHotspot, PrototypeScreen } from "./prototype";

/** Bars that would cover more of the viewport than this scroll with the body. */
const MAX_BAR_COVERAGE = 0.85;

/** A base screen fills the viewport; an overlay is only as high as its image. */
export type Alignment = "fill" | "center" | "bottom";

export interface HotspotBox {
  hotspot: PrototypeHotspot;
  region: ScreenRegion;
  /** Relative to the scrolling content for the body, and to the frame for a bar. */
  rect: Rect;
}

/** A screen fitted to the width of a viewport. All lengths are viewport points. */
export interface ScreenLayout {
  width: number;
  imageHeight: number;
  /** The frame is the part of the viewport that the screen occupies. */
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

export function layOutScreen(
  screen: PrototypeScreen,
  viewport: Size,
  alignment: Alignment = "fill",
): ScreenLayout {
  const { width } = viewport;
  const scale = width / screen.width;
  const imageHeight = screen.height * scale;
  const frameHeight =
    alignment === "fill" ? viewport.height : Math.min(imageHeight, viewport.height);
  const areBarsPinned =
    (screen.headerPx + screen.footerPx) * scale <= viewport.height * MAX_BAR_COVERAGE;
  const bars = areBarsPinned ? screen : { height: screen.height, headerPx: 0, footerPx: 0 };
  const footerHeight = bars.footerPx * scale;

  function createBox(hotspot: PrototypeHotspot): HotspotBox {
    const region = getRectRegion(hotspot, bars);
    const y = hotspot.y * imageHeight + (region === "footer" ? frameHeight - imageHeight : 0);
    const rect = { x: hotspot.x * width, y, w: hotspot.w * width, h: hotspot.h * imageHeight };
    return { hotspot, region, rect };
  }

  return {
    width,
    imageHeight,
    frameTop: (viewport.height - frameHeight) * (alignment === "center" ? 0.5 : 1),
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
