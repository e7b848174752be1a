import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";
import { clampRect, getCenter, type Size } from "../geometry/rect";
import { resolveViewport } from "../play/viewport";
import { removeDuplicateRects, scaleRect } from "./box-math";
import type { RgbImage } from "./gradient-map";
import { listAlternatives, selectElements } from "./layout";
import { findPageFeatures } from "./page-features";

const ANALYSIS_PIXELS_PER_POINT = 2;
const MAX_ANALYSIS_PIXELS = 24_000_000;
/** A tall image is analysed in overlapping windows, so time and memory stay linear in its height. */
const WINDOW_HEIGHT = 1400;
const WINDOW_MARGIN = 400;
const PHONE_WIDTHS = [360, 375, 390, 393, 402, 412, 414, 428, 430, 440];
const MIN_DESKTOP_WIDTH_PX = 720;
/** Between the two usual export scales. */
const CROP_PIXELS_PER_POINT = 2.5;

/** A cropped sheet, dialog or menu is wider than it is high, as a desktop screen is. */
function guessWidthInPoints(image: Size): number {
  const { kind, width } = resolveViewport(null, [image]);
  if (kind !== "desktop") return width;
  const phoneWidth = PHONE_WIDTHS.find((points) => [1, 2, 3].includes(image.width / points));
  return (
    phoneWidth ?? (image.width < MIN_DESKTOP_WIDTH_PX ? image.width / CROP_PIXELS_PER_POINT : width)
  );
}

/** The size to which `image` is scaled before `findBoxes`. */
export function getAnalysisSize(image: Size): Size {
  const preferredScale =
    (resolveViewport(null, [image]).width * ANALYSIS_PIXELS_PER_POINT) / image.width;
  const scale = Math.min(
    preferredScale,
    ANALYSIS_PIXELS_PER_POINT,
    Math.sqrt(MAX_ANALYSIS_PIXELS / (image.width * image.height)),
  );
  return { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
}

/** Boxes in image fractions, each list smallest first. */
export interface ImageBoxes {
  /** What a tap selects. */
  elements: Rect[];
  /** What only Narrow and Widen select. */
  alternatives: Rect[];
}

/** In the pixels of `window`. */
function findWindowBoxes(window: RgbImage, pixelsPerPoint: number): ImageBoxes {
  const features = findPageFeatures(window, pixelsPerPoint);
  const elements = removeDuplicateRects(selectElements(features));
  const boxes = removeDuplicateRects([...elements, ...listAlternatives(features)]).map((rect) =>
    scaleRect(getOverlap(rect, features.page), pixelsPerPoint),
  );
  return { elements: boxes.slice(0, elements.length), alternatives: boxes.slice(elements.length) };
}

/** The boxes of `image`, which shows `sourceSize`. */
export function findBoxes(image: RgbImage, sourceSize: Size): ImageBoxes {
  const { width, height } = image;
  const pixelsPerPoint = width / guessWidthInPoints(sourceSize);
  if (pixelsPerPoint < 1) return { elements: [], alternatives: [] };
  const stridePx = Math.round(WINDOW_HEIGHT * pixelsPerPoint);
  const marginPx = Math.round(WINDOW_MARGIN * pixelsPerPoint);
  const windows = Array.from({ length: Math.ceil(height / stridePx) }, (_, index) => {
    const topPx = Math.max(index * stridePx - marginPx, 0);
    const bottomPx = Math.min((index + 1) * stridePx + marginPx, height);
    const pixels = image.pixels.subarray(topPx * width * 3, bottomPx * width * 3);
    const boxes = findWindowBoxes({ width, height: bottomPx - topPx, pixels }, pixelsPerPoint);
    return { topPx, boxes };
  });
  const mergeWindows = (kind: keyof ImageBoxes): Rect[] =>
    windows
      .flatMap(({ topPx, boxes }, index) =>
        boxes[kind]
          .map((rect) => ({ ...rect, y: rect.y + topPx }))
          .filter((rect) => Math.floor(getCenter(rect).y / stridePx) === index),
      )
      .filter((rect) => getArea(rect) > 0)
      .sort((first, second) => getArea(first) - getArea(second))
      .map((rect) => clampRect(scaleRect(rect, 1 / width, 1 / height)));
  return { elements: mergeWindows("elements"), alternatives: mergeWindows("alternatives") };
}
