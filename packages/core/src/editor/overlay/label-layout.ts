import { clamp, getCenter, type PixelRect } from "../../geometry/rect";

const LABEL_HEIGHT = 18;
const LABEL_WIDTH = { min: 44, max: 160 };
const LABEL_PADDING = 12;
/** Upper bounds of the mean advance of Inter at 11 points. */
const CHARACTER_WIDTH = { latin: 7, wideLatin: 10, otherScript: 12 };
const WIDE_LATIN_PATTERN = /[\p{Lu}mw]/u;
const LABEL_GAP = 3;
export const LABEL_ROW_HEIGHT = LABEL_HEIGHT + LABEL_GAP;
/** A box with this much room beside a label, or this high, has its own text elsewhere. */
const MIN_SPARE_WIDTH = 150;
const MIN_SPARE_HEIGHT = 90;
/** Beside a lower box, a label could belong to any of several. */
const MIN_OPTIONAL_BOX_HEIGHT = 12;

/** A hotspot's box and the text of its label. All rectangles here are in canvas points. */
interface LabelRequest {
  box: PixelRect;
  text: string;
  /** Such a label is omitted when it would cover another label, or its own box is too small for it. */
  isOptional?: boolean;
}

/** The room for a label, and the side to which a narrower label keeps. */
interface LabelSlot extends PixelRect {
  alignment: "flex-start" | "center" | "flex-end";
}

function estimateCharacterWidth(character: string): number {
  if (character >= "\u0590") return CHARACTER_WIDTH.otherScript;
  return WIDE_LATIN_PATTERN.test(character) ? CHARACTER_WIDTH.wideLatin : CHARACTER_WIDTH.latin;
}

function estimateLabelWidth(text: string): number {
  const textWidth = [...text].reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    0,
  );
  return Math.min(textWidth + LABEL_PADDING, LABEL_WIDTH.max);
}

function getOverlapArea(first: PixelRect, second: PixelRect): number {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/**
 * The width that leaves the other boxes in the row of `box` room for their own labels. In a row too
 * tight for that, labels alternate between two levels, so each has twice the room.
 */
function getRowShare(box: PixelRect, boxes: PixelRect[]): number {
  const center = getCenter(box);
  const distances = boxes
    .filter((other) => other !== box && Math.abs(other.y - box.y) < LABEL_HEIGHT)
    .map((other) => Math.abs(getCenter(other).x - center.x));
  const pitch = Math.min(...distances);
  const levelCount = pitch - LABEL_GAP < LABEL_WIDTH.min ? 2 : 1;
  return Math.max(levelCount * pitch - LABEL_GAP, LABEL_WIDTH.min);
}

/** The positions outside `box` that lie in `bounds`, best first. */
function listOuterSlots(
  box: PixelRect,
  width: number,
  rowShare: number,
  bounds: PixelRect,
): LabelSlot[] {
  const center = getCenter(box);
  const w = Math.min(width, rowShare);
  const x = clamp(center.x - w / 2, bounds.x, bounds.x + bounds.w - w);
  const [above, below] = [box.y - LABEL_ROW_HEIGHT, box.y + box.h + LABEL_GAP];
  const verticalSlots = [above, below, above - LABEL_ROW_HEIGHT, below + LABEL_ROW_HEIGHT].map(
    (y): LabelSlot => ({
      alignment: "center",
      x,
      y,
      w,
      h: LABEL_HEIGHT,
    }),
  );
  const sideSlots = [box.x + box.w + 2 * LABEL_GAP, box.x - width - 2 * LABEL_GAP].map(
    (left): LabelSlot => ({
      alignment: left > box.x ? "flex-start" : "flex-end",
      x: left,
      y: center.y - LABEL_HEIGHT / 2,
      w: width,
      h: LABEL_HEIGHT,
    }),
  );
  const isListRow = box.w > 3 * box.h && rowShare === Infinity;
  return (isListRow ? [...sideSlots, ...verticalSlots] : [...verticalSlots, ...sideSlots]).filter(
    (slot) => getOverlapArea(slot, bounds) > slot.w * slot.h - 1,
  );
}

/** A rectangle for each label that covers neither a hotspot's own text nor another label, if there is one. */
export function layOutLabels<Request extends LabelRequest>(
  requests: Request[],
  bounds: PixelRect,
): (Request & { slot: LabelSlot })[] {
  const boxes = requests.map(({ box }) => box);
  const obstacles = boxes.filter(({ h }) => h < MIN_SPARE_HEIGHT);
  const slots: LabelSlot[] = [];
  return requests.flatMap((request) => {
    const { box, text } = request;
    const width = estimateLabelWidth(text);
    const innerWidth = clamp(
      box.h >= MIN_SPARE_HEIGHT ? box.w - 2 * LABEL_GAP : box.w / 3,
      Math.min(width, LABEL_WIDTH.min),
      width,
    );
    const innerSlot: LabelSlot = {
      alignment: "flex-end",
      x: box.x + box.w - innerWidth - LABEL_GAP,
      y: box.y + LABEL_GAP,
      w: innerWidth,
      h: LABEL_HEIGHT,
    };
    const hasRoom = box.w - 2 * width >= MIN_SPARE_WIDTH;
    const outerSlots =
      box.h >= MIN_SPARE_HEIGHT ? [] : listOuterSlots(box, width, getRowShare(box, boxes), bounds);
    const freeSlot = outerSlots.find((slot) =>
      obstacles.every((obstacle) => getOverlapArea(slot, obstacle) === 0),
    );
    // Above or below a wide row, a label would seem to belong to the adjacent row.
    const isBesideBox = freeSlot !== undefined && freeSlot.y >= box.y && freeSlot.y < box.y + box.h;
    const prefersInside = !isBesideBox && (hasRoom || box.w > bounds.w / 2);
    const slot = prefersInside ? innerSlot : (freeSlot ?? innerSlot);
    const isObstructive =
      box.h < MIN_OPTIONAL_BOX_HEIGHT ||
      getOverlapArea(slot, box) > (box.w * box.h) / 2 ||
      slots.some((other) => getOverlapArea(slot, other) > 0);
    if (request.isOptional && isObstructive) return [];
    slots.push(slot);
    obstacles.push(slot);
    return { ...request, slot };
  });
}
