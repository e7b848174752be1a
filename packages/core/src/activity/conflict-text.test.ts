import { expect, test } from "vitest";
import { describeConflict, formatConflictValue } from "./conflict-text";

const namesById = { "screen-id": "Cart" };

test.each([
  ["rect", { x: 0.1, y: 0.25, w: 0.5, h: 0.08 }, "50% × 8% at 10%, 25%"],
  [
    "target",
    { targetType: "url", targetId: null, url: "https://example.test" },
    "https://example.test",
  ],
  ["timer", { timerMs: 1500, timerTargetId: "screen-id" }, "1.5 s to Cart"],
  ["timer", { timerMs: null, timerTargetId: null }, "none"],
  ["startScreenId", { startScreenId: "screen-id" }, "Cart"],
  ["sectionId", { sectionId: null }, "none"],
  ["headerPx", { headerPx: 0 }, "0 px"],
  ["transition", { transition: "slide-up" }, "slide up"],
  ["isLoading", { isLoading: false }, "off"],
  ["headers", { headers: [{ key: "Accept", value: "*/*" }] }, "Accept: */*"],
  ["variables", { variables: { page: "1", size: "20" } }, "page: 1, size: 20"],
])("%s %j reads as %j", (field, values, expectedText) => {
  expect(formatConflictValue({ field, namesById }, values)).toBe(expectedText);
});

test("a long value is cut between characters", () => {
  const conflict = {
    field: "task",
    namesById,
    overwrittenValue: { task: "🌱".repeat(200) },
    newValue: { task: "Buy" },
  };
  expect(describeConflict(conflict)).toBe(`“${"🌱".repeat(120)}…” was replaced by “Buy”`);
});
