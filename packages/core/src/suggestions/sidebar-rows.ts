import type { Phrase } from "@taptrail/protocol/screen-reading";
import { groupBy } from "../collections/group-by";
import { findMedian } from "../collections/median";
import { groupIntoRows } from "../geometry/rect-math";
import { getPosition, isInSidebar } from "./positions";
import type { ReadScreen } from "./suggestion";

/** In the sidebar's median distance between rows. Further apart, a row between them was not recognised. */
const MAX_ADJACENT_DISTANCE = 1.6;
/** In the distance between the two rows while the menu is folded. */
const MIN_UNFOLDED_DISTANCE = 1.5;

/** The label of each row of the sidebar, from the top. What follows it in its row is a badge. */
export function listSidebarRows({ screen, reading }: ReadScreen): Phrase[] {
  const phrases = reading.phrases.filter(
    (phrase) => isInSidebar(screen, phrase) && /\p{L}{2}|\d{3}/u.test(phrase.text),
  );
  return groupIntoRows(phrases).map(([label]) => label);
}

/** The labels of the rows that unfold a menu: on some screen, it has pushed the next row down. */
export function findUnfoldingLabels(screens: readonly ReadScreen[]): Set<string> {
  const sidebars = screens.map((source) =>
    listSidebarRows(source).map((row) => ({
      label: row.text,
      y: getPosition(source.screen, row).y,
    })),
  );
  const foldedPairs = new Map<string, { upper: string; lower: string; distance: number }>();
  for (const rows of sidebars) {
    const pairs = rows.flatMap((upper, index) => {
      const lower = rows[index + 1];
      return lower ? { upper: upper.label, lower: lower.label, distance: lower.y - upper.y } : [];
    });
    const distances = pairs.map(({ distance }) => distance);
    const maxDistance = MAX_ADJACENT_DISTANCE * (findMedian(distances) ?? 0);
    for (const pair of pairs)
      if (pair.distance <= maxDistance) foldedPairs.set(`${pair.upper}\n${pair.lower}`, pair);
  }
  const pairsByUpper = groupBy([...foldedPairs.values()], ({ upper }) => upper);
  const labels = sidebars.flatMap((rows) =>
    rows.filter((row, index) =>
      pairsByUpper.get(row.label)?.some(({ lower, distance }) => {
        const next = rows.slice(index + 1).find(({ label }) => label === lower);
        return next !== undefined && next.y - row.y > MIN_UNFOLDED_DISTANCE * distance;
      }),
    ),
  );
  return new Set(labels.map(({ label }) => label));
}
