import { groupBy } from "../collections/group-by";
import { Z_SCORE_95 } from "./outcomes";

const SIGNIFICANCE_LEVEL = 0.05;
/** Below this size in either sample, the normal approximation of U claims too much. */
const MIN_RANK_SAMPLE_SIZE = 4;
/** Keeps rounding from separating two tables that are equally likely. */
const PROBABILITY_TOLERANCE = 1 + 1e-7;

export interface Proportion {
  count: number;
  total: number;
}

/** The two-sided p-value of Fisher's exact test. */
export function computeFisherP(first: Proportion, second: Proportion): number {
  const [count, total] = [first.count + second.count, first.total + second.total];
  const logFactorials = [0];
  for (let value = 1; value <= total; value++)
    logFactorials.push((logFactorials[value - 1] ?? 0) + Math.log(value));
  const getLogBinomial = (n: number, k: number): number =>
    (logFactorials[n] ?? 0) - (logFactorials[k] ?? 0) - (logFactorials[n - k] ?? 0);
  const getProbability = (firstCount: number): number =>
    Math.exp(
      getLogBinomial(first.total, firstCount) +
        getLogBinomial(second.total, count - firstCount) -
        getLogBinomial(total, count),
    );

  const threshold = getProbability(first.count) * PROBABILITY_TOLERANCE;
  const [minCount, maxCount] = [Math.max(count - second.total, 0), Math.min(count, first.total)];
  let pValue = 0;
  for (let firstCount = minCount; firstCount <= maxCount; firstCount++) {
    const probability = getProbability(firstCount);
    if (probability <= threshold) pValue += probability;
  }
  return pValue;
}

/** The absolute z-score of the Mann-Whitney U test, corrected for ties and for continuity. */
export function computeMannWhitneyZ(first: number[], second: number[]): number {
  const values = [...first, ...second].sort((left, right) => left - right);
  const total = values.length;
  const rankByValue = new Map<number, number>();
  let [lowerCount, tieTerm] = [0, 0];
  for (const [value, { length: tieCount }] of groupBy(values, (item) => item)) {
    rankByValue.set(value, lowerCount + (tieCount + 1) / 2);
    lowerCount += tieCount;
    tieTerm += tieCount ** 3 - tieCount;
  }
  const rankSum = first.reduce((sum, value) => sum + (rankByValue.get(value) ?? 0), 0);
  const deviation = Math.abs(rankSum - (first.length * (total + 1)) / 2);
  const variance =
    ((first.length * second.length) / 12) * (total + 1 - tieTerm / (total * (total - 1)));
  return variance > 0 ? Math.max(deviation - 0.5, 0) / Math.sqrt(variance) : 0;
}

export function doProportionsDiffer(first: Proportion, second: Proportion): boolean {
  return computeFisherP(first, second) < SIGNIFICANCE_LEVEL;
}

export function doSamplesDiffer(first: number[], second: number[]): boolean {
  if (Math.min(first.length, second.length) < MIN_RANK_SAMPLE_SIZE) return false;
  return computeMannWhitneyZ(first, second) > Z_SCORE_95;
}
