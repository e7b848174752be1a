import { expect, test } from "vitest";
import { listFeedRows } from "./feed-rows";

test("days are divided at local midnight", () => {
  const localTimes = [
    "2027-03-10T09:00",
    "2027-03-10T00:01",
    "2027-03-09T23:59",
    "2027-03-01T12:00",
    "2026-12-31T12:00",
  ];
  const events = localTimes.map((time) => ({ at: new Date(time).toISOString() }));

  const rows = listFeedRows(events, Date.parse("2027-03-10T10:00"));

  expect(rows.map(({ dayLabel, isLastOfDay }) => [dayLabel, isLastOfDay])).toEqual([
    ["Today", false],
    [undefined, true],
    ["Yesterday", true],
    [expect.stringMatching(/^Monday,? 1 March$/), true],
    ["31 December 2026", true],
  ]);
});
