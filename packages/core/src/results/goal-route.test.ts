import { expect, test } from "vitest";
import {
  buildField,
  buildLink,
  buildOverlayLink,
  buildPrototype,
} from "../../../../test/support/prototypes";
import { classifyRoute } from "./goal-route";

const linkTo = (...screenIds: string[]) => ({ hotspots: screenIds.map((id) => buildLink(id)) });
const advanceTo = (targetId: string) => ({ timer: { durationMs: 1000, targetId } });

const PROTOTYPE = buildPrototype({
  splash: { ...advanceTo("tour"), ...linkTo("home") },
  tour: advanceTo("home"),
  home: {
    hotspots: [
      ...linkTo("plant", "offer", "guides").hotspots,
      buildOverlayLink("menu", "drawer-left"),
      buildOverlayLink("saved", "toast"),
    ],
  },
  menu: {
    hotspots: [buildLink("plant"), buildLink("account"), buildOverlayLink("about", "dialog")],
  },
  about: {},
  saved: {},
  account: {},
  guides: linkTo("guide"),
  guide: linkTo("author"),
  author: linkTo("plant"),
  plant: linkTo("basket"),
  offer: linkTo("basket"),
  basket: linkTo("paying"),
  paying: advanceTo("paid"),
  paid: {},
});

test.each([
  ["a shortest route", "direct", "home plant basket paying paid"],
  ["another route of the same length", "direct", "home offer basket paying paid"],
  [
    "six steps for a three-step task",
    "indirect",
    "home guides guide author plant basket paying paid",
  ],
  ["going back", "indirect", "home plant home plant basket paying paid"],
  ["a closed overlay", "direct", "home menu home plant basket paying paid"],
  ["two closed overlays, one on the other", "direct", "home menu about menu home plant basket"],
  ["a toast that was still open", "direct", "home saved plant basket"],
  ["a longer route through an overlay", "indirect", "home menu plant basket"],
  ["the only route, through a reopened overlay", "direct", "home menu home menu account"],
  ["a goal that is an overlay", "direct", "home menu about"],
  ["waiting for timers that can be skipped", "direct", "splash tour home plant"],
  ["skipping timers", "direct", "splash home plant"],
])("%s is %s", (_description, expectedRoute, path) => {
  const screenIndexes = path
    .split(" ")
    .map((screenId) => PROTOTYPE.screens.findIndex(({ id }) => id === screenId));
  expect(classifyRoute(PROTOTYPE, screenIndexes)).toBe(expectedRoute);
});

test("a route through a text field's Enter is direct", () => {
  const prototype = buildPrototype({
    home: { hotspots: [buildLink("search")] },
    search: { hotspots: [buildField("results")] },
    results: {},
  });

  expect(classifyRoute(prototype, [0, 1, 2])).toBe("direct");
});
