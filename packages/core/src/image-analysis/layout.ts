import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";
import { getGap, inflateRect, isInside } from "./box-math";
import { splitIntoColumns } from "./columns";
import {
  FINGER_SIZE,
  groupLabels,
  isAmongPlainText,
  padLabel,
  selectActionLabels,
} from "./label-boxes";
import { findMediaRows, findMenuRows } from "./lists";
import { findRows } from "./rows";
import { findTabs } from "./tabs";

const MAX_CONTROL_HEIGHT = 68;
const MAX_BAR_HEIGHT = 100;
const MAX_CARD_HEIGHT = 360;

/** What the pixels of `page` show, in points. */
export interface PageFeatures {
  page: Rect;
  surfaces: Rect[];
  labels: Rect[];
  links: Rect[];
  dividers: Rect[];
  verticalEdges: Rect[];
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

/** True for a segment or a cell of a grid, which a thumbnail resembles when it comes first. */
function hasAdjacentCell(surface: Rect, surfaces: Rect[]): boolean {
  return surfaces.some(
    (other) =>
      Math.abs(other.y - surface.y) <= 2 &&
      Math.abs(other.h - surface.h) <= 2 &&
      Math.abs(getGap(other, surface).x - 3) <= 6,
  );
}

/** All rows of a grouped list. Its rounded corners keep the first and the last from being surfaces. */
function completeSections(container: Rect, children: Rect[]): Rect[] {
  const [section, nextSection] = children.filter(
    (child) => child.w >= container.w - 4 && hasEqualSections(child, container),
  );
  if (!section || !nextSection || container.h > MAX_CARD_HEIGHT) return [];
  const sectionCount = Math.round(container.h / section.h);
  if (children.length < sectionCount - 2) return [];
  const h = container.h / sectionCount;
  return [container.y, container.y + container.h - h].map((y) => ({ ...container, y, h }));
}

function isSameRow(first: Rect, second: Rect): boolean {
  return getArea(getOverlap(first, second)) > Math.min(getArea(first), getArea(second)) / 2;
}

function findStructures({ page, surfaces, labels, dividers, verticalEdges }: PageFeatures): {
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
      .filter(
        ({ w, h }) =>
          h <= (w < container.w / 2 && container.h <= MAX_BAR_HEIGHT ? container.h : FINGER_SIZE),
      )
      .flatMap((surface) => listChildren(labels, surface));
    const cells = findTabs([...childLabels, ...indicatorLabels], container);
    const hasBareLabel = (cell: Rect): boolean =>
      childLabels.some((label) => getGap(label, cell).y < 0);
    tabs.push(...cells.filter(hasBareLabel));
    const thumbnails = childSurfaces.filter(({ w }) => w < container.w / 2);
    if (container.h <= MAX_CONTROL_HEIGHT + 20) continue;
    for (const column of splitIntoColumns(
      [...childLabels, ...thumbnails],
      verticalEdges,
      container,
    )) {
      const rowSets = [
        findMediaRows(column, childLabels),
        findRows(column.items, dividers, column).filter((row) => row.h < 0.6 * container.h),
        findMenuRows(column),
        completeSections(container, childSurfaces),
      ];
      for (const rowSet of rowSets)
        rows.push(...rowSet.filter((row) => !rows.some((other) => isSameRow(row, other))));
    }
  }
  return { tabs, rows };
}

/** A full-width surface is a bar or a section background, unless it is a button with one label. */
function isBackground(surface: Rect, { page, labels }: PageFeatures): boolean {
  const isTopBar =
    surface.y <= 1 && surface.x + surface.w >= page.w - 1 && surface.w > 0.7 * page.w;
  if (surface.w < page.w - 2 && !isTopBar) return false;
  const isAtPageEdge = surface.y <= 1 || surface.y + surface.h >= page.h - 1;
  const labelCount = labels.filter((label) => isInside(label, surface)).length;
  return surface.h > MAX_BAR_HEIGHT || labelCount === 0 || (isAtPageEdge && labelCount > 1);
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
    return !parent || !isPartOf(surface, parent) || hasAdjacentCell(surface, surfaces);
  });
  const parents = new Map(labels.map((label) => [label, findSmallestEnclosing(label, controls)]));
  const listLabelsIn = (control: Rect | undefined): Rect[] =>
    labels.filter((label) => parents.get(label) === control);
  const actionLabels = controls.flatMap((control) =>
    selectActionLabels(control, listLabelsIn(control), rows.includes(control)),
  );
  // Text outside any control can still be a link.
  const labelGroups = groupLabels([...listLabelsIn(undefined), ...actionLabels]);
  const links = features.links.filter(isOutsideTabs).filter((link) => {
    const parent = findSmallestEnclosing(link, [...controls, ...labelGroups]);
    return parent && isAmongPlainText(inflateRect(parent, 1), labels, features.links);
  });
  const labelBoxes = [...labelGroups.filter(features.hasPlainBackground), ...links].map((label) =>
    padLabel(label, features.page),
  );
  return [...tabs, ...selectableSurfaces, ...rows, ...labelBoxes];
}

/** Boxes that Narrow and Widen can reach: the labels and pictures in controls, and the bars around them. */
export function listAlternatives({ surfaces, labels, hasPlainBackground }: PageFeatures): Rect[] {
  const labelBoxes = labels.filter(hasPlainBackground).map((label) => inflateRect(label, 6));
  return [...surfaces, ...labelBoxes];
}
