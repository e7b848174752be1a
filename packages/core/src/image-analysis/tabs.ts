import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { clusterRects, getGap, growToSize, inflateRect, isInside, type Cluster } from "./box-math";
import { isText } from "./labels";

const MIN_TAB_HEIGHT = 48;
const MAX_TAB_CONTENT_HEIGHT = 60;
const MAX_TAB_COUNT = 7;
const MIN_TAB_GAP = 10;
/** The largest gap between a tab's icon and its caption. */
const CAPTION_GAP = 20;
const MAX_LINE_HEIGHT = 22;
const MAX_BOUNDARY_GAP = 30;
const CENTER_TOLERANCE = 3;
/** A badge moves the centre of a tab's icon by up to this. */
const BADGE_OFFSET = 8;

/** The centre of the caption, if `item` has one below its icon. */
function getItemCenterX(item: Cluster): number {
  const captions = item.members.filter(({ y }) => y > getCenter(item).y);
  return getCenter(captions.length > 0 ? getBounds(captions) : item).x;
}

/** Equal cells around `items` when they are evenly spread across `container`. */
function divideIntoCells(items: Cluster[], band: Rect, container: Rect): Rect[] {
  const centers = items.map(getItemCenterX).sort((first, second) => first - second);
  const [firstCenter = 0] = centers;
  const cellWidth = ((centers.at(-1) ?? 0) - firstCenter) / (centers.length - 1);
  const totalWidth = cellWidth * centers.length;
  const left = firstCenter - cellWidth / 2;
  const isEven = centers.every(
    (center, index) => Math.abs(center - firstCenter - index * cellWidth) <= CENTER_TOLERANCE,
  );
  const isCentered = Math.abs(left + totalWidth / 2 - getCenter(container).x) <= CENTER_TOLERANCE;
  const spansContainer =
    totalWidth >= 0.8 * container.w &&
    totalWidth <= (centers.length > 2 ? 1.15 : 1.03) * container.w;
  if (!isEven || !isCentered || !spansContainer) return [];
  const isTrack = container.h <= MAX_TAB_CONTENT_HEIGHT + 8;
  const { y, h } = isTrack ? container : growToSize(inflateRect(band, 0, 6), 0, MIN_TAB_HEIGHT);
  return centers.map((_, index) => ({ x: left + index * cellWidth, y, w: cellWidth, h }));
}

/** Words are evenly spread by chance too. As tabs they lie along a line or an end of `container`. */
function isLooseText(band: Cluster, container: Rect, dividers: Rect[]): boolean {
  const ends = [container.y, container.y + container.h].map((y) => ({ ...container, y, h: 0 }));
  return (
    band.h <= MAX_LINE_HEIGHT &&
    band.members.some(isText) &&
    [...ends, ...dividers].every((line) => getGap(line, band).y > MAX_BOUNDARY_GAP)
  );
}

/** The cells of tab bars and segmented controls among the `labels` of `container`. */
export function findTabs(labels: Rect[], container: Rect, dividers: Rect[]): Rect[] {
  const containedLabels = labels.filter((label) => isInside(label, container));
  const bands = clusterRects(containedLabels, (first, second) => {
    const isStacked = Math.abs(getCenter(first).x - getCenter(second).x) <= BADGE_OFFSET;
    return getGap(first, second).y < (isStacked ? CAPTION_GAP : 0);
  });
  return bands.flatMap((band) => {
    const items = clusterRects(
      band.members,
      (first, second) => getGap(first, second).x < MIN_TAB_GAP,
    );
    const isCandidate =
      band.h <= MAX_TAB_CONTENT_HEIGHT && items.length >= 2 && items.length <= MAX_TAB_COUNT;
    return isCandidate && !isLooseText(band, container, dividers)
      ? divideIntoCells(items, band, container)
      : [];
  });
}
