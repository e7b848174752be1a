import { expect, test } from "vitest";
import { getExportFileName } from "./file-name";

test.each([
  ["Cabin booking", "Cabin booking.pdf"],
  ["予約アプリ 🏕", "予約アプリ 🏕.pdf"],
  ["../Q3/Q4: [draft]?", "Q3 Q4 draft.pdf"],
  ["...", "Prototype.pdf"],
])("%j is saved as %j", (title, expected) => {
  expect(getExportFileName(title, "pdf")).toBe(expected);
});

test("a name of 120 emoji stays under 255 bytes", () => {
  expect(getExportFileName("🏕".repeat(120), "zip")).toBe(`${"🏕".repeat(60)}.zip`);
});
