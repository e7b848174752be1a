import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Markup } from "./shapes";

/** All design coordinates are points of a phone of this size. */
export const PHONE = { width: 390, height: 844 };

type LinkOptions = Pick<
  Hotspot,
  "targetType" | "url" | "transition" | "isOverlay" | "overlayKind" | "trigger" | "keepInView"
>;

interface HotspotDesign<ScreenName extends string> extends Partial<LinkOptions> {
  rect: Rect;
  target?: ScreenName;
  /** Shares the hotspot, anchored to the bottom, with those of the same name on other screens. */
  isShared?: boolean;
}

export interface ScreenDesign<ScreenName extends string = string> {
  name: ScreenName;
  /** "none" keeps the image transparent. */
  background: string;
  markup: Markup;
  hotspots: Record<string, HotspotDesign<ScreenName>>;
  width?: number;
  height?: number;
  headerHeight?: number;
  footerHeight?: number;
  /** Makes this a loading screen that advances to the named screen. */
  loadingTarget?: ScreenName;
}

export interface ProjectDesign {
  name: string;
  sections: { name: string; screens: ScreenDesign[] }[];
}

/** Converts `rect` from points to fractions of the image of `screen`. */
export function normalizeRect(
  { x, y, w, h }: Rect,
  { width = PHONE.width, height = PHONE.height }: ScreenDesign,
): Rect {
  return { x: x / width, y: y / height, w: w / width, h: h / height };
}
