import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap, translateRect } from "../geometry/rect-math";
import { scaleRect } from "../image-analysis/box-math";
import { fitRectToBorders, hasBorders, isClosedBox } from "./borders";
import type { ImagePair } from "./correlation";
import { extendOverLabel } from "./extend-label";
import { matchByContext, matchEmptiedField } from "./match-context";
import { isOccupied, listStrongMatches, matchByContent, STRONG_SCORE } from "./match-rect";
import { matchResized } from "./match-resized";
import { matchAmongTwins } from "./match-twins";

const WHOLE_IMAGE = { x: 0, y: 0, w: 1, h: 1 };
/** A hotspot over this much of its screen means "tap anywhere", whatever the screen shows. */
const WHOLE_SCREEN_AREA = 0.9;
const MIN_ROW_WIDTH = 0.85;

/** True when the target shows the content of `rect` at a position that nothing else moved to. */
function hasFreeCandidate(pair: ImagePair, rect: Rect): boolean {
  return listStrongMatches(pair, rect).some(
    ({ offset }) => !isOccupied(pair, rect, translateRect(rect, offset)),
  );
}

function locatePixelRect(pair: ImagePair, rect: Rect): Rect | null {
  const match =
    matchByContent(pair, rect) ??
    matchByContext(pair, rect) ??
    matchAmongTwins(pair, rect) ??
    matchEmptiedField(pair, rect);
  const resizedRect =
    (match && match.score >= STRONG_SCORE) || hasFreeCandidate(pair, rect)
      ? null
      : matchResized(pair, rect);
  const fitRect = isClosedBox(pair.source, rect) ? fitRectToBorders : extendOverLabel;
  return resizedRect ?? (match && fitRect(pair, rect, match.offset));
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
