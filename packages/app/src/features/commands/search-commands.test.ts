import { expect, test } from "vitest";
import { searchCommands } from "./search-commands";

function searchLabels(labelsByTitle, query) {
  const groups = Object.entries(labelsByTitle).map(([title, labels]) => ({
    title,
    commands: labels.map((label) => ({ label })),
  }));
  return searchCommands(groups, query).flatMap((group) => group.commands.map(({ label }) => label));
}

test("an exact match comes before a prefix, and a prefix before a substring", () => {
  expect(
    searchLabels({ Screens: ["Display", "Playlist", "Home"], Actions: ["Play"] }, "play"),
  ).toEqual(["Play", "Playlist", "Display"]);
});

test("an empty query keeps the given order", () => {
  expect(searchLabels({ Screens: ["B", "A"], Actions: ["C"] }, "")).toEqual(["B", "A", "C"]);
});

test("the best match of 2,000 is never cut off", () => {
  const labels = Array.from({ length: 2000 }, (_, index) => `Screen ${2000 - index}`);

  expect(searchLabels({ Screens: labels }, "screen 1")[0]).toBe("Screen 1");
});
