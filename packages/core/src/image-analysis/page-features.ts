import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea } from "../geometry/rect-math";
import { hasAdjacentCell, scaleRect } from "./box-math";
import { findVerticalEdges } from "./columns";
import { findGlyphBoxes, MAX_ICON_SIZE } from "./glyph-boxes";
import { computeGradientMap, type RgbImage } from "./gradient-map";
import { findLabels, type Label } from "./labels";
import { findDividers } from "./rows";
import { findShapes } from "./surfaces";
import { findSwitches } from "./switches";

/** What the pixels of `page` show, in points. */
export interface PageFeatures {
  page: Rect;
  surfaces: Rect[];
  switches: Rect[];
  labels: Label[];
  dividers: Rect[];
  verticalEdges: Rect[];
}

export function findPageFeatures(image: RgbImage, pixelsPerPoint: number): PageFeatures {
  const map = computeGradientMap(image);
  const page = scaleRect({ x: 0, y: 0, w: image.width, h: image.height }, 1 / pixelsPerPoint);
  const { roundedRects, discs } = findShapes(map, pixelsPerPoint);
  const surfaces = roundedRects
    .filter(
      (shape) => Math.max(shape.w, shape.h) > MAX_ICON_SIZE || hasAdjacentCell(shape, roundedRects),
    )
    .filter((shape) => getArea(shape) < 0.98 * getArea(page));
  const glyphs = findGlyphBoxes(image, map, pixelsPerPoint, surfaces);
  return {
    page,
    surfaces,
    switches: findSwitches(map, pixelsPerPoint, discs),
    labels: findLabels(map, pixelsPerPoint, glyphs, surfaces),
    dividers: findDividers(map, pixelsPerPoint, surfaces),
    verticalEdges: findVerticalEdges(map, pixelsPerPoint),
  };
}
