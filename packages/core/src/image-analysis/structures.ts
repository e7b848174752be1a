import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";
import { findSmallestEnclosing, getGap } from "./box-math";
import { splitIntoColumns } from "./columns";
import { FINGER_SIZE, MAX_BAR_HEIGHT, MAX_CARD_HEIGHT, MAX_CONTROL_HEIGHT } from "./control-sizes";
import { findMediaRows, findMenuRows } from "./lists";
import { findMenus } from "./menus";
import type { PageFeatures } from "./page-features";
import { findRows } from "./rows";
import { findTabs } from "./tabs";

/** The controls that have no outline of their own, and are known by repeating. */
interface Structures {
  tabs: Rect[];
  rows: Rect[];
  /** Those of `rows` that hold no other control. */
  menuRows: Rect[];
}

/** The rows of a grouped list divide it evenly; a card's picture and caption do not. */
function hasEqualSections(surface: Rect, parent: Rect): boolean {
  const sectionCount = parent.h / surface.h;
  return (
    surface.h <= MAX_CONTROL_HEIGHT + 12 && Math.abs(sectionCount - Math.round(sectionCount)) < 0.08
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

/** Where two of `rowSets` find the same row, the earlier one's box is kept. */
function mergeRowSets(rowSets: Rect[][]): Rect[] {
  const rows: Rect[] = [];
  for (const rowSet of rowSets)
    rows.push(...rowSet.filter((row) => !rows.some((other) => isSameRow(row, other))));
  return rows;
}

export function findStructures(features: PageFeatures): Structures {
  const { page, surfaces, labels, dividers, verticalEdges } = features;
  const parents = new Map(
    [...labels, ...surfaces].map((rect) => [rect, findSmallestEnclosing(rect, surfaces) ?? page]),
  );
  const listChildren = (rects: Rect[], container: Rect): Rect[] =>
    rects.filter((rect) => parents.get(rect) === container);

  function listTabs(container: Rect): Rect[] {
    const childLabels = listChildren(labels, container);
    // The selected tab's label lies on an indicator, which is a surface of its own.
    const indicatorLabels = listChildren(surfaces, container)
      .filter(
        ({ w, h }) =>
          h <= (w < container.w / 2 && container.h <= MAX_BAR_HEIGHT ? container.h : FINGER_SIZE),
      )
      .flatMap((surface) => listChildren(labels, surface));
    return findTabs([...childLabels, ...indicatorLabels], container, dividers).filter((cell) =>
      childLabels.some((label) => getGap(label, cell).y < 0),
    );
  }

  function listRowSets(container: Rect): Rect[][] {
    if (container.h <= MAX_CONTROL_HEIGHT + 20) return [];
    const childLabels = listChildren(labels, container);
    const childSurfaces = listChildren(surfaces, container);
    const thumbnails = childSurfaces.filter(({ w }) => w < container.w / 2);
    const columns = splitIntoColumns([...childLabels, ...thumbnails], verticalEdges, container);
    return columns.flatMap((column) => [
      findMediaRows(column, childLabels),
      findRows(column.items, dividers, column).filter((row) => row.h < 0.6 * container.h),
      findMenuRows(column),
      completeSections(container, childSurfaces),
    ]);
  }

  const containers = [page, ...surfaces];
  const menuRows = mergeRowSets(findMenus(features));
  return {
    tabs: containers.flatMap(listTabs),
    rows: mergeRowSets([menuRows, ...containers.flatMap(listRowSets)]),
    menuRows,
  };
}
