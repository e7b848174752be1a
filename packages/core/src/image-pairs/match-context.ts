import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { translateRect } from "../geometry/rect-math";
import { isClosedBox } from "./borders";
import { isOnOutline } from "./content-score";
import { collectContext, scoreContext } from "./context";
import type { ImagePair } from "./correlation";
import { listKeypointsIn, type FeatureMap } from "./feature-map";
import {
  isOccupied,
  MIN_CONTEXT_SCORE,
  MIN_SCORE,
  scoreOffsets,
  selectUniqueMatch,
  voteWithContext,
  type RectMatch,
} from "./match-rect";

/** The two states of a switch or a checkbox share little more than a part of their outline. */
const MIN_STATE_CHANGE_SCORE = 0.1;
const MAX_TOGGLE_WIDTH = 72;
/** The context score at which a position identifies a control whose look has changed. */
const STRONG_CONTEXT_SCORE = 0.6;

/** Finds a control that changed more than its twins differ, such as a toggled switch. */
export function matchByContext(pair: ImagePair, rect: Rect): RectMatch | null {
  const context = collectContext(pair.source, rect);
  const matches = scoreOffsets(pair, rect, voteWithContext(pair, context), MIN_STATE_CHANGE_SCORE)
    .filter(({ offset }) => scoreContext(pair, context, offset) >= STRONG_CONTEXT_SCORE)
    .filter((match) => match.score >= MIN_SCORE || rect.w <= MAX_TOGGLE_WIDTH)
    .filter(({ offset }) => !isOccupied(pair, rect, translateRect(rect, offset)));
  return selectUniqueMatch(rect, matches);
}

function isEmptyBox(map: FeatureMap, rect: Rect): boolean {
  return (
    isClosedBox(map, rect) &&
    listKeypointsIn(map, rect).every((keypoint) => isOnOutline(rect, keypoint))
  );
}

/** Finds a field whose placeholder was removed, by its outline and one side of its context. */
export function matchEmptiedField(pair: ImagePair, rect: Rect): RectMatch | null {
  if (!isClosedBox(pair.source, rect) || isEmptyBox(pair.source, rect)) return null;
  const context = collectContext(pair.source, rect);
  const matches = scoreOffsets(pair, rect, voteWithContext(pair, context), 0)
    .filter(({ offset }) => isEmptyBox(pair.target, translateRect(rect, offset)))
    .filter(({ offset }) => scoreContext(pair, context, offset) >= MIN_CONTEXT_SCORE)
    .filter(({ offset }) => !isOccupied(pair, rect, translateRect(rect, offset)));
  return selectUniqueMatch(rect, matches);
}
