import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading, ScreenReadings } from "@taptrail/protocol/screen-reading";
import { memoizeByIdentity } from "../documents/row-index";
import { createTextMatcher } from "../text/search";

/** One or two letters are on nearly every screen. */
const MIN_TEXT_QUERY_LENGTH = 3;

interface ScreenMatch<S> {
  screen: S;
  /** The text on the screen that matched, or null when its name did. */
  excerpt: string | null;
}

const getScreenText = memoizeByIdentity(({ phrases }: ScreenReading) =>
  phrases.map(({ text }) => text).join(" "),
);

/** The screens whose name matches `query`, and then those that show its words. */
export function searchScreens<S extends Pick<Screen, "name" | "imageKey">>(
  screens: readonly S[],
  readings: ScreenReadings,
  query: string,
): ScreenMatch<S>[] {
  const isMatch = createTextMatcher(query);
  const hasFirstWord = createTextMatcher(query.trim().split(/\s+/)[0] ?? "");
  const searchesText = query.trim().length >= MIN_TEXT_QUERY_LENGTH;
  const nameMatches: ScreenMatch<S>[] = [];
  const textMatches: ScreenMatch<S>[] = [];
  for (const screen of screens) {
    const reading = readings.get(screen.imageKey);
    if (isMatch(screen.name)) {
      nameMatches.push({ screen, excerpt: null });
    } else if (searchesText && reading && isMatch(getScreenText(reading))) {
      const texts = reading.phrases.map(({ text }) => text);
      textMatches.push({ screen, excerpt: texts.find(isMatch) ?? texts.find(hasFirstWord) ?? "" });
    }
  }
  return [...nameMatches, ...textMatches];
}
