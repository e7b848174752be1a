import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea } from "../geometry/rect-math";
import { hasAdjacentCell, scaleRect } from "./box-math";
import { findVerticalEdges } from "./columns";
import { findGlyphBoxes, MAX_ICON_SIZE } from "./glyph-boxes";
import { computeGradientMap, type RgbImage } from "./gradient-map";
import { findLabels, type Label } from "./labels";
import { findDividers } from "./rows";
import { findSurfaces } from "./surfaces";

/** What the pixels of `page` show, in points. */
export interface PageFeatures {
  page: Rect;
  surfaces: Rect[];
  labels: Label[];
  dividers: Rect[];
  verticalEdges: Rect[];
}

export function findPageFeatures(image: RgbImage, pixelsPerPoint: number): PageFeatures {
  const map = computeGradientMap(image);
  const page = scaleRect({ x: 0, y: 0, w: image.width, h: image.height }, 1 / pixelsPerPoint);
  const shapes = findSurfaces(map, pixelsPerPoint);
  const surfaces = shapes
    .filter((shape) => Math.max(shape.w, shape.h) > MAX_ICON_SIZE || hasAdjacentCell(shape, shapes))
    .filter((shape) => getArea(shape) < 0.98 * getArea(page));
  return {
    page,
    surfaces,
    labels: findLabels(map, pixelsPerPoint, findGlyphBoxes(image, map, pixelsPerPoint, surfaces)),
    dividers: findDividers(map, pixelsPerPoint, surfaces),
    verticalEdges: findVerticalEdges(map, pixelsPerPoint),
  };
}
