import type { Appearance } from "@taptrail/protocol/screen-reading";
import { getColorDistance } from "../image-analysis/color-distance";

/** The least differences that a person notices at a glance. */
const NOTICEABLE = { colorDistance: 40, backgroundDistance: 14, inkRatio: 0.25 };

/** 1 or more when the two have noticeably different colours. */
export function compareColors(first: Appearance, second: Appearance): number {
  return Math.max(
    getColorDistance(first.color, second.color) / NOTICEABLE.colorDistance,
    getColorDistance(first.background, second.background) / NOTICEABLE.backgroundDistance,
  );
}

export function haveSameBackground(first: Appearance, second: Appearance): boolean {
  return getColorDistance(first.background, second.background) < NOTICEABLE.backgroundDistance;
}

/** 1 or more when `item` is noticeably bolder than `baseline`, or has other colours. */
function measureEmphasis(item: Appearance, baseline: Appearance): number {
  const inkGain = item.inkArea / Math.max(baseline.inkArea, 1) - 1;
  return Math.max(compareColors(item, baseline), inkGain / NOTICEABLE.inkRatio);
}

const MAX_SAMPLE_COUNT = 60;

/** The one of `items` whose colours are nearest to those of all the others. */
export function findTypicalAppearance(items: readonly Appearance[]): Appearance | undefined {
  const samples = items.slice(0, MAX_SAMPLE_COUNT);
  const distances = samples.map((item) =>
    samples.reduce((sum, other) => sum + compareColors(item, other), 0),
  );
  return samples[distances.indexOf(Math.min(...distances))];
}

/** The one of `items` that has colours of its own, if there is just one. */
export function findEmphasizedItem<Item extends Appearance>(
  items: readonly Item[],
): Item | undefined {
  const typical = findTypicalAppearance(items);
  const emphasizedItems = items.filter((item) => typical && compareColors(item, typical) >= 1);
  return emphasizedItems.length === 1 ? emphasizedItems[0] : undefined;
}

/** For each screen's copy of one bar, the index of its selected item, or -1. */
export function findSelectedIndexes(bars: readonly (readonly Appearance[])[]): number[] {
  const typical = findTypicalAppearance(bars.flat());
  if (!typical) return [];
  // An item's unselected look is the one, over all screens, that is most like the bar's other items.
  const getColorRank = (item: Appearance): number => Math.floor(compareColors(item, typical));
  const baselines = (bars[0] ?? []).map(
    (_item, index) =>
      bars
        .flatMap((bar) => bar[index] ?? [])
        .sort(
          (first, second) =>
            getColorRank(first) - getColorRank(second) || first.inkArea - second.inkArea,
        )[0],
  );
  return bars.map((bar) => {
    const emphases = bar.map((item, index) => measureEmphasis(item, baselines[index] ?? item));
    const [highest = 0, runnerUp = 0] = [...emphases].sort((first, second) => second - first);
    return highest >= 1 && highest >= 1.5 * runnerUp ? emphases.indexOf(highest) : -1;
  });
}
