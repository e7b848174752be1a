import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";
import { scaleRect } from "../image-analysis/box-math";
import { fitRectToBorders, hasBorders } from "./borders";
import type { ImagePair } from "./correlation";
import { hasStrongCandidate, matchByContent, matchByContext, STRONG_SCORE } from "./match-rect";
import { matchResized } from "./match-resized";

const WHOLE_IMAGE = { x: 0, y: 0, w: 1, h: 1 };
/** A hotspot over this much of its screen means "tap anywhere", whatever the screen shows. */
const WHOLE_SCREEN_AREA = 0.9;
const MIN_ROW_WIDTH = 0.85;

function locatePixelRect(pair: ImagePair, rect: Rect): Rect | null {
  const match = matchByContent(pair, rect) ?? matchByContext(pair, rect);
  const resizedRect =
    (match && match.score >= STRONG_SCORE) || hasStrongCandidate(pair, rect)
      ? null
      : matchResized(pair, rect);
  return resizedRect ?? (match && fitRectToBorders(pair, rect, match.offset));
}

/** A row across the screen keeps its margins, wherever its label went and however wide the frame is. */
function keepRowMargins({ source, target }: ImagePair, rect: Rect, targetRect: Rect): Rect {
  if (rect.w < MIN_ROW_WIDTH * source.width || hasBorders(target, targetRect, "x"))
    return targetRect;
  return { ...targetRect, x: rect.x, w: rect.w + target.width - source.width };
}

/**
 * Where the content of `rect` is in the target, or null when that is not certain. Both rectangles
 * are in fractions of their images.
 */
export function locateRect(pair: ImagePair, rect: Rect): Rect | null {
  if (getArea(rect) >= WHOLE_SCREEN_AREA) return rect;
  const { source, target } = pair;
  const sourceRect = scaleRect(rect, source.width, source.height);
  const matchedRect = locatePixelRect(pair, sourceRect);
  if (!matchedRect) return null;
  const targetRect = keepRowMargins(pair, sourceRect, matchedRect);
  const visibleRect = getOverlap(
    scaleRect(targetRect, 1 / target.width, 1 / target.height),
    WHOLE_IMAGE,
  );
  return getArea(visibleRect) > 0 ? visibleRect : null;
}
