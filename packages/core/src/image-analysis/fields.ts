import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getGap, isInside } from "./box-math";
import { FINGER_SIZE, MAX_CONTROL_HEIGHT, MAX_PHONE_WIDTH } from "./control-sizes";
import { isChevron, isText } from "./label-shapes";
import type { PageFeatures } from "./page-features";

const FIELD_HEIGHT = 32;
const MIN_FIELD_WIDTH = 90;
const MIN_FORM_ROW_WIDTH = 280;
const MAX_UNDERLINE_WIDTH = 900;
const MAX_UNDERLINE_GAP = 20;
/** Where the value of a form's row starts, as a fraction of the row's width. */
const VALUE_START = { min: 0.18, max: 0.45 };
const FIELD_MARGIN = 12;

/** The field with no border that follows the caption of `row`, as in an iOS form. */
export function findRowField(row: Rect, { labels, surfaces }: PageFeatures): Rect | undefined {
  if (row.w < MIN_FORM_ROW_WIDTH || row.w > MAX_PHONE_WIDTH || row.h > MAX_CONTROL_HEIGHT)
    return undefined;
  const items = [...labels, ...surfaces]
    .filter((rect) => isInside(rect, row) && rect.w < 0.8 * row.w)
    .sort((first, second) => first.x - second.x);
  const hasLeadingIcon = items[0] !== undefined && !isText(items[0]);
  const [caption, value, accessory] = hasLeadingIcon ? items.slice(1) : items;
  if (!caption || !value || !isText(value) || (accessory && isChevron(accessory))) return undefined;
  const start = (value.x - row.x) / row.w;
  const gap = getGap(caption, value);
  const w = (accessory?.x ?? row.x + row.w) - FIELD_MARGIN - value.x;
  const isField =
    isText(caption) &&
    gap.x >= FIELD_MARGIN &&
    gap.y < 0 &&
    start >= VALUE_START.min &&
    start <= VALUE_START.max &&
    w >= MIN_FIELD_WIDTH;
  const y = getCenter(value).y - FIELD_HEIGHT / 2;
  return isField ? { x: value.x - 2, y, w: w + 2, h: FIELD_HEIGHT } : undefined;
}

function isTopSide(line: Rect, bottomLine: Rect): boolean {
  const h = bottomLine.y - line.y;
  return Math.abs(line.x - bottomLine.x) <= 3 && h >= FIELD_HEIGHT && h <= MAX_CONTROL_HEIGHT;
}

/** Fields that are only a line under their text, as in Material Design. */
export function findUnderlinedFields({ dividers, labels }: PageFeatures): Rect[] {
  return dividers.flatMap((line) => {
    const [text, otherText] = labels.filter((label) => {
      const gap = getGap(label, line);
      return isText(label) && label.y < line.y && gap.x < 0 && gap.y <= MAX_UNDERLINE_GAP;
    });
    if (!text || otherText || line.w > MAX_UNDERLINE_WIDTH) return [];
    // With a line above it too, this is a box that an attached button keeps from being a surface.
    const maxIndent = dividers.some((other) => isTopSide(other, line)) ? FINGER_SIZE : 4;
    if (Math.abs(text.x - line.x) > maxIndent || text.w > 0.9 * line.w) return [];
    const bottom = line.y + line.h;
    const h = Math.max(2 * (bottom - getCenter(text).y), FIELD_HEIGHT);
    return { x: line.x, y: bottom - h, w: line.w, h };
  });
}
