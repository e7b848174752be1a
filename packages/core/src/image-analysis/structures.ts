import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap, pickRect } from "../geometry/rect-math";
import { findSmallestEnclosing, getGap, isInside } from "./box-math";
import { splitIntoColumns } from "./columns";
import { FINGER_SIZE, MAX_BAR_HEIGHT, MAX_CARD_HEIGHT, MAX_CONTROL_HEIGHT } from "./control-sizes";
import { isText } from "./label-shapes";
import { findMediaRows, findMenuRows } from "./lists";
import { findMenus } from "./menus";
import type { PageFeatures } from "./page-features";
import { findRows } from "./rows";
import { findSettingRows } from "./setting-rows";
import { findTabs } from "./tabs";
import { findTextTabs } from "./text-tabs";
import { findTiles } from "./tiles";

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

/** The segments of a bar that merge with its border: each label that lies alone between two others. */
function completeSegments(container: Rect, children: Rect[], labels: Rect[]): Rect[] {
  const segments = children.filter(({ h }) => h >= container.h - 6);
  if (container.h > MAX_CONTROL_HEIGHT || segments.length < 2) return [];
  const sides = segments.flatMap(({ x, w }) => [x, x + w]).map((x) => ({ ...container, x, w: 0 }));
  return splitIntoColumns(labels, sides, container)
    .filter(({ items }) => items.filter(isText).length <= 1)
    .map(pickRect);
}

function isSameBox(first: Rect, second: Rect): boolean {
  return getArea(getOverlap(first, second)) > Math.min(getArea(first), getArea(second)) / 2;
}

/** Where two of `boxSets` find the same control, the earlier one's box is kept. */
function mergeBoxSets(boxSets: Rect[][]): Rect[] {
  const boxes: Rect[] = [];
  for (const boxSet of boxSets)
    boxes.push(...boxSet.filter((box) => !boxes.some((other) => isSameBox(box, other))));
  return boxes;
}

export function findStructures(features: PageFeatures): Structures {
  const { page, surfaces, labels, dividers, verticalEdges } = features;
  const parents = new Map(
    [...labels, ...surfaces].map((rect) => [rect, findSmallestEnclosing(rect, surfaces) ?? page]),
  );
  const listChildren = <Child extends Rect>(rects: Child[], container: Rect): Child[] =>
    rects.filter((rect) => parents.get(rect) === container);

  function listTabSets(container: Rect): Rect[][] {
    const childLabels = listChildren(labels, container);
    // The selected tab's label lies on an indicator, which is a surface of its own.
    const indicators = listChildren(surfaces, container).filter(
      ({ w, h }) =>
        h <= (w < container.w / 2 && container.h <= MAX_BAR_HEIGHT ? container.h : FINGER_SIZE),
    );
    const tabLabels = [
      ...childLabels,
      ...indicators.flatMap((surface) => listChildren(labels, surface)),
    ];
    return [
      findTabs(tabLabels, container, dividers).filter((cell) =>
        childLabels.some((label) => getGap(label, cell).y < 0),
      ),
      completeSegments(container, listChildren(surfaces, container), childLabels),
      findTextTabs(tabLabels, container, page).filter((cell) =>
        childLabels.some((label) => isInside(label, cell)),
      ),
    ];
  }

  function listRowSets(container: Rect): Rect[][] {
    if (container.h <= MAX_CONTROL_HEIGHT + 8) return [];
    const childLabels = listChildren(labels, container);
    const childSurfaces = listChildren(surfaces, container);
    const thumbnails = childSurfaces.filter(({ w }) => w < container.w / 2);
    const columns = splitIntoColumns([...childLabels, ...thumbnails], verticalEdges, container);
    return columns.flatMap((column) => [
      findMediaRows(column, childLabels),
      findSettingRows(column, childLabels, features),
      findRows(column.items, dividers, column).filter((row) => row.h < 0.6 * container.h),
      findMenuRows(column),
      completeSections(container, childSurfaces),
    ]);
  }

  const containers = [page, ...surfaces];
  const menuRows = mergeBoxSets(findMenus(features));
  return {
    tabs: mergeBoxSets([findTiles(features), ...containers.flatMap(listTabSets)]),
    rows: mergeBoxSets([menuRows, ...containers.flatMap(listRowSets)]),
    menuRows,
  };
}
