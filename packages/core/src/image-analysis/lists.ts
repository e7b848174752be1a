import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { findMedian } from "../collections/median";
import { getCenter } from "../geometry/rect";
import { clusterRects, getGap, type Cluster } from "./box-math";
import type { Column } from "./columns";
import { FINGER_SIZE, MAX_CARD_HEIGHT } from "./control-sizes";
import { isText } from "./label-shapes";

export const MENU_WIDTH = { min: 120, max: 430 };
export const MENU_PITCH = { min: 24, max: 66 };
const MAX_MENU_ITEM_HEIGHT = 34;
const MAX_BADGE_WIDTH = 50;
const MAX_LINE_ITEM_COUNT = 5;
const MAX_MENU_INDENT = 56;
/** The lines of a paragraph are closer together than this. */
const MIN_ITEM_GAP = 9;
const MIN_ROW_COUNT = 3;
const PITCH_TOLERANCE = 0.15;
/** Lines that do not fill a card are its text. */
const MIN_FILLED_FRACTION = 0.65;
const MEDIA_ROW_HEIGHT = { min: 36, max: 140 };

/** Groups `items` into horizontal bands at least `minGap` apart, from the top. */
export function listBands<Item extends Rect>(
  items: Item[],
  minGap = MIN_ITEM_GAP,
): Cluster<Item>[] {
  return clusterRects(items, (first, second) => getGap(first, second).y < minGap, minGap);
}

export function getPitch(first: Rect, second: Rect): number {
  return Math.abs(getCenter(first).y - getCenter(second).y);
}

export function createRow(band: Rect, { x, w }: Rect, h: number): Rect {
  return { x, y: getCenter(band).y - h / 2, w, h };
}

/** The most common distance between adjacent `bands` that satisfy `isItem`, if it repeats. */
export function findRepeatedPitch(
  bands: Cluster[],
  isItem: (band: Cluster) => boolean,
): number | null {
  const pitches = bands
    .flatMap((band, index) => {
      const nextBand = bands[index + 1];
      return nextBand && isItem(band) && isItem(nextBand) ? getPitch(band, nextBand) : [];
    })
    .sort((first, second) => first - second);
  const [repeats = []] = pitches
    .map((pitch) => pitches.filter((other) => Math.abs(other - pitch) <= PITCH_TOLERANCE * pitch))
    .sort((first, second) => second.length - first.length);
  if (repeats.length < MIN_ROW_COUNT - 1) return null;
  return findMedian(repeats) ?? null;
}

/** A line of text with its icons, and at most a badge or a value. */
export function isSingleLine(band: Cluster): boolean {
  const [text, secondText, thirdText] = band.members.filter(isText);
  const isLinkPair =
    text &&
    secondText &&
    Math.min(text.w, secondText.w) > MAX_BADGE_WIDTH &&
    getGap(text, secondText).x <= FINGER_SIZE;
  return (
    band.h <= MAX_MENU_ITEM_HEIGHT &&
    isText(band) &&
    !thirdText &&
    band.members.length <= MAX_LINE_ITEM_COUNT &&
    !isLinkPair &&
    band.members.every((member) => getPitch(member, band) <= 5)
  );
}

/** Evenly spaced single lines with no dividers: a sidebar, a drawer or a menu. */
export function findMenuRows(column: Column): Rect[] {
  if (column.w < MENU_WIDTH.min || column.w > MENU_WIDTH.max) return [];
  const isCard = column.h <= MAX_CARD_HEIGHT;
  function isItem(band: Cluster): boolean {
    const isCentered = Math.abs(getCenter(band).x - getCenter(column).x) <= 2;
    return isSingleLine(band) && (band.x - column.x <= MAX_MENU_INDENT || (isCard && isCentered));
  }

  const bands = listBands(column.items);
  const pitch = findRepeatedPitch(bands, isItem);
  if (pitch === null || pitch < MENU_PITCH.min || pitch > MENU_PITCH.max) return [];
  const items = bands.filter(isItem);
  if (items.length < MIN_FILLED_FRACTION * (isCard ? column.h / pitch : bands.length)) return [];
  return items.map((band) => createRow(band, column, pitch));
}

/** Evenly spaced rows with no dividers, each a picture followed by several lines of text. */
export function findMediaRows(column: Column, labels: Rect[]): Rect[] {
  const texts = new Set(labels.filter(isText));
  function isItem(band: Cluster): boolean {
    const lines = band.members.filter(
      (member) => texts.has(member) && member.x - band.x >= MEDIA_ROW_HEIGHT.min,
    );
    const hasAlignedLines = lines.some((line) =>
      lines.some((other) => other.y > line.y + line.h && Math.abs(other.x - line.x) <= 2),
    );
    return band.h >= MEDIA_ROW_HEIGHT.min && band.h <= MEDIA_ROW_HEIGHT.max && hasAlignedLines;
  }

  const bands = listBands(column.items);
  const pitch = column.w <= MENU_WIDTH.max ? findRepeatedPitch(bands, isItem) : null;
  return pitch === null ? [] : bands.filter(isItem).map((band) => createRow(band, column, pitch));
}
