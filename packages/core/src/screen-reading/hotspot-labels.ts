import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Phrase, ScreenReading, ScreenReadings } from "@taptrail/protocol/screen-reading";
import { listLiveRows, type Tables } from "../documents/document";
import { isWriteOf, type EditBatch, type RowWrite } from "../edits/edit-batch";
import { RECT_FIELDS } from "../edits/following";
import { containsPoint, getCenter } from "../geometry/rect";
import { getArea, getOverlap } from "../geometry/rect-math";
import { getTextSize } from "./lettering";

const MIN_COVERED_FRACTION = 0.6;
/** A hotspot over more text than this is a region, which no one phrase names. */
const MAX_PHRASE_COUNT = 8;
const MAX_LABEL_LENGTH = 60;
const SIMILAR_SIZE_RATIO = 0.85;
const POSITION_FIELDS = [...RECT_FIELDS, "needsCheck"] as const;
const IMAGE_FIELDS = ["imageKey", "isAnalyzing"] as const;
/** The end of a wrapped line, or a dropdown's caret that was read as a character. */
const TRAILING_MARK_PATTERN = /\s*[,;:~]$/;
const ICON_LABELS = { back: "Back", close: "Close", logo: "Logo" };

/** The words of `phrase` that lie in `rect`. Their positions are estimated from their lengths. */
function slicePhrase(phrase: Phrase, rect: Rect): Phrase[] {
  const words = [...phrase.text.matchAll(/\S+/g)].filter(({ 0: word, index }) => {
    const x = phrase.x + (phrase.w * (index + word.length / 2)) / phrase.text.length;
    return containsPoint(rect, { x, y: getCenter(phrase).y });
  });
  const text = words.map(([word]) => word).join(" ");
  return text === "" ? [] : [{ ...phrase, ...getOverlap(phrase, rect), text }];
}

/** The phrases that `rect` covers or, for a link inside one line of text, its words. */
export function listPhrasesIn({ phrases }: ScreenReading, rect: Rect): Phrase[] {
  const coveredPhrases = phrases.filter(
    (phrase) => getArea(getOverlap(phrase, rect)) >= MIN_COVERED_FRACTION * getArea(phrase),
  );
  if (coveredPhrases.length > 0) return coveredPhrases;
  const [line, ...otherLines] = phrases.filter((phrase) => {
    const overlap = getOverlap(phrase, rect);
    return (
      overlap.w >= MIN_COVERED_FRACTION * rect.w && overlap.h >= MIN_COVERED_FRACTION * phrase.h
    );
  });
  return line && otherLines.length === 0 ? slicePhrase(line, rect) : [];
}

/** The first of the largest phrases in `rect`, or the name of the icon there. */
export function findLabel(reading: ScreenReading, rect: Rect): string | null {
  const phrases = listPhrasesIn(reading, rect).filter(({ text }) => /\p{L}/u.test(text));
  if (phrases.length > MAX_PHRASE_COUNT) return null;
  const maxSize = Math.max(...phrases.map(getTextSize));
  const text = phrases
    .find((phrase) => getTextSize(phrase) >= SIMILAR_SIZE_RATIO * maxSize)
    ?.text.replace(TRAILING_MARK_PATTERN, "");
  if (text) return text.length > MAX_LABEL_LENGTH ? `${text.slice(0, MAX_LABEL_LENGTH)}…` : text;
  const icon = reading.icons.find((candidate) => containsPoint(rect, getCenter(candidate)));
  return icon ? ICON_LABELS[icon.kind] : null;
}

/** The live hotspots that `writes` created, restored, moved, confirmed or put on another image. */
export function listRepositionedHotspots(tables: Tables, writes: readonly RowWrite[]): Hotspot[] {
  const movedHotspots = writes
    .filter((write) => isWriteOf(write, "hotspot"))
    .filter(({ after }) => after.deletedAt === null)
    .filter(
      ({ before, after }) =>
        before?.deletedAt !== null ||
        POSITION_FIELDS.some((field) => before[field] !== after[field]),
    )
    .map((write: RowWrite<"hotspot">) => write.after);
  const replacedScreenIds = new Set(
    writes
      .filter((write) => isWriteOf(write, "screen"))
      .filter(
        ({ before, after }) =>
          before && IMAGE_FIELDS.some((field) => before[field] !== after[field]),
      )
      .map(({ after }) => after.id),
  );
  if (replacedScreenIds.size === 0) return movedHotspots;
  return [
    ...movedHotspots,
    ...listLiveRows(tables.hotspot).filter(({ screenId }) => replacedScreenIds.has(screenId)),
  ];
}

/**
 * The new label, by id, of each of `hotspots` whose label is out of date. One that has not followed
 * its control into a new image keeps its label, which says what to look for.
 */
export function findLabelChanges(
  tables: Tables,
  hotspots: readonly Hotspot[],
  readings: ScreenReadings,
): Map<string, string | null> {
  const labelsById = new Map<string, string | null>();
  for (const hotspot of hotspots) {
    const screen = tables.screen.get(hotspot.screenId);
    if (hotspot.needsCheck || (hotspot.origin && screen?.isAnalyzing)) continue;
    const reading = readings.get(screen?.imageKey ?? "");
    const label = reading ? findLabel(reading, hotspot) : null;
    if (label !== hotspot.label) labelsById.set(hotspot.id, label);
  }
  return labelsById;
}

export function writeLabels(
  batch: EditBatch,
  labelsById: ReadonlyMap<string, string | null>,
): void {
  for (const [id, label] of labelsById)
    batch.putRow("hotspot", { ...batch.requireRow("hotspot", id), label }, []);
}
