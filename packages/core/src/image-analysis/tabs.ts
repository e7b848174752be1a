import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { clusterRects, getGap, growToSize, inflateRect, isInside, type Cluster } from "./box-math";
import { MAX_BAR_HEIGHT, MAX_CONTROL_HEIGHT, MAX_LINE_HEIGHT } from "./control-sizes";
import { isText } from "./label-shapes";

const MIN_TAB_HEIGHT = 48;
const MAX_TAB_CONTENT_HEIGHT = 60;
const MAX_TAB_COUNT = 7;
/** The larger one keeps an icon with the text beside it. */
const MIN_TAB_GAPS = [10, 16];
const MIN_BAR_WIDTH = 100;
/** The largest gap between a tab's icon and its caption. */
const CAPTION_GAP = 20;
const MAX_BOUNDARY_GAP = 30;
const CENTER_TOLERANCE = 3;
/** A badge moves the centre of a tab's icon by up to this. */
const BADGE_OFFSET = 8;
/** A badge beside a tab's text moves its centre by up to this fraction of the tab's width. */
const MAX_OFFSET = 0.17;

/** The centre of the caption, if `item` has one below its icon. */
function getItemCenterX(item: Cluster): number {
  const captions = item.members.filter(({ y }) => y > getCenter(item).y);
  return getCenter(captions.length > 0 ? getBounds(captions) : item).x;
}

/** How far each of `centers` lies to the right of its cell's, when the cells are centred on `middleX`. */
function listOffsets(centers: number[], cellWidth: number, middleX: number): number[] {
  const middleIndex = (centers.length - 1) / 2;
  return centers.map((center, index) => center - middleX - (index - middleIndex) * cellWidth);
}

/** The width of equal cells across `container` that have `centers`. Badges and carets move a few. */
function findCellWidth(centers: number[], container: Rect): number | undefined {
  const middleX = getCenter(container).x;
  const middleIndex = (centers.length - 1) / 2;
  const fullWidth = container.w / centers.length;
  function matchesCenters(cellWidth: number): boolean {
    const offsets = listOffsets(centers, cellWidth, middleX);
    const exactCount = offsets.filter((offset) => Math.abs(offset) <= CENTER_TOLERANCE).length;
    // Any other width was taken from one of the centres, which then fits for that reason.
    const minExactCount = Math.min(
      centers.length,
      centers.length / 2 + (cellWidth === fullWidth ? 0.5 : 1),
    );
    const isWholeBar =
      cellWidth === fullWidth && container.x <= 1 && container.h <= MAX_CONTROL_HEIGHT;
    return (
      cellWidth >= 0.8 * fullWidth &&
      cellWidth <= (centers.length > 2 ? 1.15 : 1.03) * fullWidth &&
      offsets.every((offset) => offset >= -CENTER_TOLERANCE && offset <= MAX_OFFSET * cellWidth) &&
      (exactCount >= minExactCount || (isWholeBar && Math.max(...offsets) <= BADGE_OFFSET))
    );
  }
  const impliedWidths = centers.map((center, index) => (center - middleX) / (index - middleIndex));
  return [fullWidth, ...impliedWidths].find(matchesCenters);
}

/** Equal cells around the items of `band`, which are `minGap` apart and spread across `container`. */
function divideIntoCells(band: Cluster, minGap: number, container: Rect): Rect[] {
  const centers = clusterRects(band.members, (first, second) => getGap(first, second).x < minGap)
    .map(getItemCenterX)
    .sort((first, second) => first - second);
  if (centers.length < 2 || centers.length > MAX_TAB_COUNT) return [];
  const w = findCellWidth(centers, container);
  if (w === undefined) return [];
  const left = getCenter(container).x - (w * centers.length) / 2;
  const isCentered = Math.abs(getCenter(band).y - getCenter(container).y) <= CENTER_TOLERANCE;
  const isTrack =
    container.h <= (isCentered && band.h > MAX_LINE_HEIGHT ? MAX_BAR_HEIGHT : MAX_CONTROL_HEIGHT);
  const { y, h } = isTrack ? container : growToSize(inflateRect(band, 0, 6), 0, MIN_TAB_HEIGHT);
  return centers.map((_, index) => ({ x: left + index * w, y, w, h }));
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
  if (container.w < MIN_BAR_WIDTH && labels.some(isText)) return [];
  const containedLabels = labels.filter((label) => isInside(label, container));
  const bands = clusterRects(containedLabels, (first, second) => {
    const isStacked = Math.abs(getCenter(first).x - getCenter(second).x) <= BADGE_OFFSET;
    return getGap(first, second).y < (isStacked ? CAPTION_GAP : 0);
  });
  return bands.flatMap((band) => {
    if (band.h > MAX_TAB_CONTENT_HEIGHT || isLooseText(band, container, dividers)) return [];
    const cellSets = MIN_TAB_GAPS.map((minGap) => divideIntoCells(band, minGap, container));
    return cellSets.find((cells) => cells.length > 0) ?? [];
  });
}
