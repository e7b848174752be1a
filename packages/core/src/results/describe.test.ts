import { expect, test } from "vitest";
import { formatPercent } from "../text/format";
import { getTaskHeadline } from "./headlines";
import { createOutcomeCounts, estimateSuccessInterval } from "./outcomes";

const counts = {
  ...createOutcomeCounts(),
  direct: 6,
  indirect: 3,
  "gave-up": 1,
  left: 2,
  active: 4,
};

test("those who left are in the denominator, and those in progress are not", () => {
  const findings = { task: { name: "Book" }, results: { outcomeCounts: counts } };
  expect(getTaskHeadline(findings)).toBe("9 of 12 completed “Book”");
});

test("9 of 12 gives an adjusted Wald interval from 46% to 92%", () => {
  expect(Object.values(estimateSuccessInterval(counts)).map(formatPercent)).toEqual(["46%", "92%"]);
});

test("a rate is never rounded to none or all", () => {
  expect([0, 0.001, 0.999, 1].map(formatPercent)).toEqual(["0%", "<1%", ">99%", "100%"]);
});
