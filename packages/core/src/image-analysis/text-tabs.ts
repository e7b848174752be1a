import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { growToSize, inflateRect, listGaps, getGap, type Cluster } from "./box-math";
import { FINGER_SIZE, MAX_CONTROL_HEIGHT, MAX_LINE_HEIGHT, MAX_PHONE_WIDTH } from "./control-sizes";
import { groupLabels } from "./label-boxes";
import { isText, isToolbarIcon } from "./label-shapes";
import type { Label } from "./labels";
import { listBands } from "./lists";

const GAP = { min: 14, max: 90 };
/** Wider than a space. */
const MIN_ICON_GAP = 6;
const MAX_PADDING = 40;
const SPACING_TOLERANCE = 4;
/** A centred pair leaves at least this on each side. A title and its value stand at the ends. */
const MIN_PAIR_MARGIN = 50;

function areNearlyEqual(values: number[]): boolean {
  return Math.max(...values) - Math.min(...values) <= SPACING_TOLERANCE;
}

function startsWithIcon({ members }: Cluster<Label>): boolean {
  const [icon, text] = members
    .flatMap(({ words }) => words)
    .sort((first, second) => first.x - second.x);
  return (
    icon !== undefined &&
    text !== undefined &&
    isToolbarIcon(icon) &&
    getGap(icon, text).x >= MIN_ICON_GAP
  );
}

/** `items` come from the left. */
function areEvenlySpaced(items: Cluster<Label>[], container: Rect): boolean {
  const gaps = listGaps(items);
  if (gaps.some((gap) => gap < GAP.min || gap > GAP.max)) return false;
  if (items.every(startsWithIcon)) return true;
  if (items.length === 2) {
    const pair = getBounds(items);
    const offset = Math.abs(getCenter(pair).x - getCenter(container).x);
    return offset <= SPACING_TOLERANCE && pair.x - container.x >= MIN_PAIR_MARGIN;
  }
  const centers = items.map((item) => ({ ...getCenter(item), w: 0, h: 0 }));
  return areNearlyEqual(gaps) || areNearlyEqual(listGaps(centers));
}

/** On a phone, the tabs and links in one line that do not divide `container` into equal cells. */
export function findTextTabs(labels: Label[], container: Rect, page: Rect): Rect[] {
  if (page.w > MAX_PHONE_WIDTH) return [];
  return listBands(groupLabels(labels, page)).flatMap((band) => {
    // The last of a bar that scrolls is cut off.
    const items = band.members
      .filter(({ x, w }) => x + w < container.x + container.w - 2)
      .sort((first, second) => first.x - second.x);
    const isTextLine = band.h <= MAX_LINE_HEIGHT && items.filter(isText).length >= 2;
    if (!isTextLine || !areEvenlySpaced(items, container)) return [];
    const padding = Math.min(Math.min(...listGaps(items)) / 2, MAX_PADDING);
    return items.map((item) => {
      const box = inflateRect(item, padding, 0);
      if (container.h <= MAX_CONTROL_HEIGHT) return { ...box, y: container.y, h: container.h };
      return growToSize(box, 0, Math.min(box.w, FINGER_SIZE));
    });
  });
}
