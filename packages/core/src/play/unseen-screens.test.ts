import { expect, test } from "vitest";
import { buildLink, startEngine } from "../../../../test/support/prototypes";

const SCREENS = { home: { hotspots: [buildLink("next")] }, next: {} };
const ON_LINK = { x: 10, y: 10 };

test("a first screen that is still loading takes no tap", () => {
  const engine = startEngine(SCREENS, { slowScreenIds: ["home"] });
  engine.handleTap(ON_LINK);
  expect(engine.listEvents("tap")).toEqual([]);
});

test("a screen whose image failed takes taps only once a retry has succeeded", () => {
  const engine = startEngine(SCREENS);
  for (const hasFailed of [true, false]) {
    engine.setLayerFailed("home", hasFailed);
    engine.handleTap(ON_LINK);
  }
  expect(engine.listEvents("tap")).toMatchObject([{ screenId: "home" }]);
});
