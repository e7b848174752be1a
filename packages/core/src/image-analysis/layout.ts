import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import {
  findSmallestEnclosing,
  getGap,
  getIntersectionOverUnion,
  hasAdjacentCell,
  inflateRect,
  isInside,
} from "./box-math";
import { findCheckbox } from "./checkboxes";
import {
  FINGER_SIZE,
  MAX_BAR_HEIGHT,
  MAX_CARD_HEIGHT,
  MAX_CONTROL_HEIGHT,
  MAX_PHONE_WIDTH,
} from "./control-sizes";
import { findRowField, findUnderlinedFields } from "./fields";
import { padSwitch } from "./label-boxes";
import { selectLabelBoxes } from "./label-selection";
import type { Label } from "./labels";
import type { PageFeatures } from "./page-features";
import { findStructures } from "./structures";

const MIN_FIELD_MARGIN = 5;
const MAX_CHIP_GAP = 16;
const MAX_STATUS_BAR_HEIGHT = 36;
const MAX_PICTURE_MARGIN = 20;

/** A detail of an icon, a thumbnail at the start of `parent`, or a picture or panel that fills one end of it. */
function isPartOf(surface: Rect, parent: Rect): boolean {
  const isThumbnail =
    parent.w <= MAX_PHONE_WIDTH &&
    surface.x - parent.x <= 28 &&
    surface.h >= 0.45 * parent.h &&
    surface.w <= 1.6 * surface.h &&
    surface.w < parent.w / 2;
  const isIconDetail = Math.max(parent.w, parent.h) <= MAX_CONTROL_HEIGHT;
  const margin = surface.y - parent.y <= MAX_PICTURE_MARGIN ? surface.y - parent.y : 0;
  const isEndPanel =
    surface.w >= parent.w - 2 * margin - 4 &&
    surface.h >= Math.max(0.3 * parent.h, MAX_CONTROL_HEIGHT + 12);
  return isThumbnail || isIconDetail || isEndPanel;
}

/** A segment, a chip or a row with another of its kind next to it. */
function isRepeated(surface: Rect, surfaces: Rect[]): boolean {
  const hasAdjacentRow = surfaces.some(
    (other) =>
      Math.abs(getGap(other, surface).y) <= 3 &&
      getIntersectionOverUnion({ ...other, y: surface.y }, surface) >= 0.95,
  );
  const isChip = surface.h <= FINGER_SIZE && hasAdjacentCell(surface, surfaces, MAX_CHIP_GAP);
  return hasAdjacentRow || isChip || hasAdjacentCell(surface, surfaces);
}

/** Android's status bar, with marks at both ends, has another colour than the top bar below it. */
function isBelowStatusBar(surface: Rect, labels: Rect[]): boolean {
  if (surface.y > MAX_STATUS_BAR_HEIGHT) return false;
  const marks = labels.filter(({ y }) => y < surface.y);
  return marks.length > 1 && getBounds(marks).w > 0.8 * surface.w;
}

/** A full-width surface is a bar or a section background, unless it is a button with one label. */
function isBackground(surface: Rect, { page, labels }: PageFeatures): boolean {
  const isTopBar =
    (surface.y <= 1 || isBelowStatusBar(surface, labels)) &&
    surface.x + surface.w >= page.w - 1 &&
    surface.w > 0.7 * page.w;
  if (surface.w < page.w - 2 && !isTopBar) return false;
  const isAtPageEdge = surface.y <= 1 || surface.y + surface.h >= page.h - 1;
  const labelCount = labels.filter((label) => isInside(label, surface)).length;
  return (
    surface.h > MAX_BAR_HEIGHT || isTopBar || labelCount === 0 || (isAtPageEdge && labelCount > 1)
  );
}

/** A hollow square at the start of `row` is more often its icon. */
function isTrailingCheckbox(label: Label, row: Rect): boolean {
  return isInside(label, row) && label.x > row.x + row.w / 2 && findCheckbox(label) !== undefined;
}

/** True when the line under `field` is the bottom of `row`. */
function endsAtDivider(field: Rect, row: Rect): boolean {
  return (
    containsPoint(row, getCenter(field)) && row.y + row.h - field.y - field.h < MIN_FIELD_MARGIN
  );
}

/** Decides which boxes a tap should select: a label gives its button, and a thumbnail its row. */
export function selectElements(features: PageFeatures): Rect[] {
  const { tabs, rows, menuRows } = findStructures(features);
  const switches = features.switches.map(padSwitch);
  const indivisibleBoxes = [...tabs.map((tab) => inflateRect(tab, 4)), ...menuRows, ...switches];
  const isSelectable = (rect: Rect): boolean =>
    !indivisibleBoxes.some((box) => isInside(rect, box));
  const surfaces = features.surfaces.filter(
    (surface) => !isBackground(surface, features) && isSelectable(surface),
  );
  const labels = features.labels.filter(
    (label) => isSelectable(label) || menuRows.some((row) => isTrailingCheckbox(label, row)),
  );
  const underlinedFields = findUnderlinedFields({ ...features, labels }).filter(
    (field) => !rows.some((row) => endsAtDivider(field, row)),
  );
  const controls = [
    ...surfaces.filter((surface) => surface.h <= MAX_CARD_HEIGHT),
    ...rows,
    ...underlinedFields,
  ];
  const wholeSurfaces = surfaces.filter((surface) => {
    const parent = findSmallestEnclosing(surface, controls);
    return !parent || !isPartOf(surface, parent) || isRepeated(surface, surfaces);
  });
  return [
    ...switches,
    ...tabs,
    ...wholeSurfaces,
    ...rows,
    ...underlinedFields,
    ...controls.flatMap((control) => findRowField(control, { ...features, labels }) ?? []),
    ...selectLabelBoxes(
      { ...features, labels, surfaces },
      { controls, rows, obstacles: features.labels },
    ),
  ];
}

/** Boxes that Narrow and Widen can reach: the labels and pictures in controls, and the bars around them. */
export function listAlternatives({ surfaces, labels }: PageFeatures): Rect[] {
  const plainLabels = labels.filter((label) => label.hasPlainBackground);
  return [...surfaces, ...plainLabels.map((label) => inflateRect(label, 6))];
}
