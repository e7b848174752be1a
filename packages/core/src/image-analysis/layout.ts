import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea } from "../geometry/rect-math";
import { clusterRects, getGap, growToSize, inflateRect, isInside } from "./box-math";
import { isIcon } from "./labels";
import { findRows } from "./rows";
import { findTabs } from "./tabs";

const FINGER_SIZE = 44;
const MAX_CONTROL_HEIGHT = 68;
const MAX_BAR_HEIGHT = 100;
const MAX_CARD_HEIGHT = 360;
/** An icon this close to text belongs to that text. */
const ICON_TEXT_GAP = 24;

/** What the pixels of `page` show, in points. */
export interface PageFeatures {
  page: Rect;
  surfaces: Rect[];
  labels: Rect[];
  dividers: Rect[];
  hasPlainBackground(label: Rect): boolean;
}

function findSmallestEnclosing(rect: Rect, candidates: Rect[]): Rect | undefined {
  const enclosingRects = candidates.filter((candidate) => isInside(rect, candidate));
  return enclosingRects.sort((first, second) => getArea(first) - getArea(second))[0];
}

/** A detail of an icon, a thumbnail at the start of `parent`, or a picture or panel that fills one end of it. */
function isPartOf(surface: Rect, parent: Rect): boolean {
  const isThumbnail =
    surface.x - parent.x <= 28 &&
    surface.h >= 0.45 * parent.h &&
    surface.w <= 1.6 * surface.h &&
    surface.w < parent.w / 2;
  const isIconDetail = Math.max(parent.w, parent.h) <= MAX_CONTROL_HEIGHT;
  return (
    isThumbnail ||
    isIconDetail ||
    (surface.w >= parent.w - 4 && surface.h >= 0.3 * parent.h && !hasEqualSections(surface, parent))
  );
}

/** The rows of a grouped list divide it evenly; a card's picture and caption do not. */
function hasEqualSections(surface: Rect, parent: Rect): boolean {
  const sectionCount = parent.h / surface.h;
  return (
    surface.h <= MAX_CONTROL_HEIGHT + 12 && Math.abs(sectionCount - Math.round(sectionCount)) < 0.08
  );
}

function findStructures({ page, surfaces, labels, dividers }: PageFeatures): {
  tabs: Rect[];
  rows: Rect[];
} {
  const parents = new Map(
    [...labels, ...surfaces].map((rect) => [rect, findSmallestEnclosing(rect, surfaces) ?? page]),
  );
  const listChildren = (rects: Rect[], container: Rect): Rect[] =>
    rects.filter((rect) => parents.get(rect) === container);
  const tabs: Rect[] = [];
  const rows: Rect[] = [];
  for (const container of [page, ...surfaces]) {
    const childLabels = listChildren(labels, container);
    const childSurfaces = listChildren(surfaces, container);
    // The selected tab's label lies on an indicator, which is a surface of its own.
    const indicatorLabels = childSurfaces
      .filter(({ h }) => h <= FINGER_SIZE)
      .flatMap((surface) => listChildren(labels, surface));
    const cells = findTabs([...childLabels, ...indicatorLabels], container);
    const hasBareLabel = (cell: Rect): boolean =>
      childLabels.some((label) => getGap(label, cell).y < 0);
    tabs.push(...cells.filter(hasBareLabel));
    const thumbnails = childSurfaces.filter(({ w }) => w < container.w / 2);
    if (container.h > MAX_CONTROL_HEIGHT + 20)
      rows.push(
        ...findRows([...childLabels, ...thumbnails], dividers, container).filter(
          (row) => row.h < 0.6 * container.h,
        ),
      );
  }
  return { tabs, rows };
}

/** An icon inside a card, a field or a toolbar that acts on its own. A leading icon is decoration. */
function isActionIcon(label: Rect, control: Rect, labels: Rect[]): boolean {
  const isChevron = label.w < 0.7 * label.h && label.w > 0.35 * label.h;
  if (!isIcon(label) || isChevron || control.w <= 2 * FINGER_SIZE) return false;
  const texts = labels.filter((other) => !isIcon(other) && isInside(other, control));
  return texts.every(
    (text) =>
      text.x + FINGER_SIZE < label.x &&
      (getGap(label, text).x >= ICON_TEXT_GAP || getGap(label, text).y >= 4),
  );
}

/** A full-width surface is a bar or a section background, unless it is a button with one label. */
function isBackground(surface: Rect, { page, labels }: PageFeatures): boolean {
  if (surface.w < page.w - 2) return false;
  const isAtPageEdge = surface.y <= 1 || surface.y + surface.h >= page.h - 1;
  const labelCount = labels.filter((label) => isInside(label, surface)).length;
  return surface.h > MAX_BAR_HEIGHT || labelCount === 0 || (isAtPageEdge && labelCount > 1);
}

/** Text outside any control can still be a link. A title and its subtitle are one box. */
function createLabelBoxes(labels: Rect[], { hasPlainBackground }: PageFeatures): Rect[] {
  const blocks = clusterRects(
    labels,
    (first, second) => Math.abs(first.x - second.x) <= 3 && getGap(first, second).y < 12,
  );
  return blocks
    .filter(hasPlainBackground)
    .map((block) => growToSize(inflateRect(block, 8, 4), FINGER_SIZE));
}

/** Decides which boxes a tap should select: a label gives its button, and a thumbnail its row. */
export function selectElements(features: PageFeatures): Rect[] {
  const { tabs, rows } = findStructures(features);
  const isOutsideTabs = (rect: Rect): boolean =>
    !tabs.some((tab) => isInside(rect, inflateRect(tab, 4)));
  const surfaces = features.surfaces.filter(
    (surface) => !isBackground(surface, features) && isOutsideTabs(surface),
  );
  const labels = features.labels.filter(isOutsideTabs);
  const controls = [...surfaces.filter((surface) => surface.h <= MAX_CARD_HEIGHT), ...rows];

  const selectableSurfaces = surfaces.filter((surface) => {
    const parent = findSmallestEnclosing(surface, controls);
    return !parent || !isPartOf(surface, parent);
  });
  const selectableLabels = labels.filter((label) => {
    const control = findSmallestEnclosing(label, controls);
    return !control || isActionIcon(label, control, labels);
  });
  return [...tabs, ...selectableSurfaces, ...rows, ...createLabelBoxes(selectableLabels, features)];
}
