import { expect, test } from "vitest";
import { computeFisherP, computeMannWhitneyZ, doSamplesDiffer } from "./significance";

// The expected values are those of SciPy 1.17: fisher_exact, and mannwhitneyu(method="asymptotic").
test.each([
  [9, 12, 11, 12, 0.5900621118],
  [3, 10, 11, 12, 0.0061919505],
  [0, 3, 3, 3, 0.1],
  [0, 4, 4, 4, 0.0285714286],
  [500, 1000, 545, 1000, 0.0488414256],
  [5, 5, 5, 5, 1],
])(
  "%i of %i against %i of %i has the p-value %f",
  (count, total, otherCount, otherTotal, expected) => {
    const pValue = computeFisherP({ count, total }, { count: otherCount, total: otherTotal });
    expect(pValue).toBeCloseTo(expected, 8);
  },
);

test.each([
  [[31, 45, 52, 60, 88], [20, 22, 29, 33, 35, 41], 2.0996031371],
  [[3, 4, 4, 5, 2, 4], [6, 7, 7, 5, 6, 7, 4], 2.5568254383],
  [[5, 5, 5, 5], [5, 5, 5, 5], 0],
])("%j against %j has the z-score %f", (first, second, expected) => {
  expect(computeMannWhitneyZ(first, second)).toBeCloseTo(expected, 8);
});

test("samples of three never differ significantly", () => {
  expect(doSamplesDiffer([1, 1, 1], [7, 7, 7])).toBe(false);
});
