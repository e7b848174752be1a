import { expect, test } from "vitest";
import { buildPrototype } from "../../../../test/support/prototypes";
import { createHistory, followLink, popHistory, TIMER_LINK } from "./history";

const prototype = buildPrototype({
  a: { height: 2000 },
  b: { width: 800, height: 8000 },
  menu: {},
  loading: { isLoading: true },
  splash: { timer: { durationMs: 500, targetId: "b" } },
});

function walk(...links) {
  return links.reduce(
    (history, link) => followLink(prototype, history, { ...TIMER_LINK, ...link }).history,
    createHistory(prototype),
  );
}

const listScreenIds = (history) => history.map((visit) => visit.screenId);

test("an unknown first screen falls back to the start screen", () => {
  expect(listScreenIds(createHistory(prototype, "deleted"))).toEqual(["a"]);
});

test("there is no way back from the first screen", () => {
  expect(popHistory(walk())).toBeNull();
});

test.each(["loading", "splash"])(
  "Back skips %s and reverses the transition that led to it",
  (screenId) => {
    const { history, motion } = popHistory(
      walk({ screenId, transition: "slide-up" }, { screenId: "b" }),
    );

    expect([listScreenIds(history), motion]).toEqual([
      ["a"],
      { transition: "slide-up", durationMs: 300, isReversed: true },
    ]);
  },
);

test("a loading screen that returns to where it began adds no visit", () => {
  expect(listScreenIds(walk({ screenId: "loading" }, { screenId: "a" }))).toEqual(["a"]);
});

test("Back does not reopen an overlay that was left by a link", () => {
  expect(listScreenIds(walk({ screenId: "menu", isOverlay: true }, { screenId: "b" }))).toEqual([
    "a",
    "b",
  ]);
});

test("a loading overlay is replaced by the overlay that it leads to", () => {
  const history = walk(
    { screenId: "loading", isOverlay: true },
    { screenId: "menu", isOverlay: true },
  );

  expect(listScreenIds(history)).toEqual(["a", "menu"]);
});

test("an overlay's link to the screen beneath closes it", () => {
  expect(listScreenIds(walk({ screenId: "menu", isOverlay: true }, { screenId: "a" }))).toEqual([
    "a",
  ]);
});

test("keep scroll carries the distance over to an image of another scale and height", () => {
  const history = [{ ...walk()[0], scrollY: 0.5 }];

  const navigation = followLink(prototype, history, {
    ...TIMER_LINK,
    screenId: "b",
    keepScroll: true,
  });

  expect(navigation.history.at(-1).scrollY).toBe(0.25);
});

test.each([
  ["menu", 1],
  ["b", 0],
])("the overlay %s slides up at scroll %i", (screenId, expectedScrollY) => {
  expect(walk({ screenId, isOverlay: true, transition: "slide-up" }).at(-1).scrollY).toBe(
    expectedScrollY,
  );
});

test("the history is bounded", () => {
  const links = Array.from({ length: 500 }, (_, index) => ({ screenId: index % 2 ? "a" : "b" }));

  expect(walk(...links)).toHaveLength(200);
});
