import { afterEach, expect, test, vi } from "vitest";
import { buildLink, buildScreenSwipe, startEngine } from "../../../../test/support/prototypes";
import { findSpotAt, getRevealScrollY, projectPin } from "./play-pins";

const TALL_SCREEN = { height: 2000, headerPx: 100, footerPx: 100 };

afterEach(() => vi.useRealTimers());

function placeTallScreen(scrollY: number) {
  const engine = startEngine({ tall: TALL_SCREEN });
  engine.scrollTo(scrollY);
  return engine.listPlacedScreens();
}

test.each([
  ["header", 50, 50],
  ["body", 400, 1400],
  ["footer", 750, 1950],
])("a tap on the %s of a scrolled screen finds its spot in the image", (_region, y, imageY) => {
  expect(findSpotAt(placeTallScreen(0.5), { x: 100, y })).toMatchObject({
    x: 0.25,
    y: imageY / 2000,
  });
});

test("a pin that has scrolled under the header is hidden", () => {
  expect(projectPin(placeTallScreen(0.5), { screenId: "tall", x: 0.5, y: 1050 / 2000 })).toBeNull();
});

test("a revealed pin is in view", () => {
  const pin = { screenId: "tall", x: 0.5, y: 0.7 };
  const scrollY = getRevealScrollY(placeTallScreen(0), pin);
  expect(projectPin(placeTallScreen(scrollY), pin)).toEqual({ x: 200, y: expect.closeTo(240) });
});

test("a tap goes to an overlay, and beside it to the screen beneath", () => {
  const engine = startEngine({ home: {}, sheet: { height: 200 } });
  engine.pressLink("sheet", { isOverlay: true, overlayKind: "sheet" });
  const screenIds = [700, 100].map(
    (y) => findSpotAt(engine.listPlacedScreens(), { x: 200, y }).screenId,
  );
  expect(screenIds).toEqual(["sheet", "home"]);
});

test("an intercepted tap follows no hotspot", () => {
  const engine = startEngine({ home: { hotspots: [buildLink("next")] }, next: {} });
  const handleTap = vi.fn();
  engine.interceptTaps(handleTap);
  engine.handleTap({ x: 10, y: 10 });
  expect([handleTap.mock.calls, engine.listScreenIds()]).toEqual([[[{ x: 10, y: 10 }]], ["home"]]);
});

test("no swipe starts while taps are intercepted", () => {
  const engine = startEngine({
    home: { hotspots: [buildScreenSwipe("next", "swipe-left")] },
    next: {},
  });
  engine.interceptTaps(() => {});
  expect(engine.beginSwipe({ x: 300, y: 300 }, { x: -30, y: 0 })).toBeUndefined();
});

test("a timer waits until taps are no longer intercepted", () => {
  vi.useFakeTimers();
  const engine = startEngine({
    splash: { timer: { durationMs: 500, targetId: "home" } },
    home: {},
  });
  engine.interceptTaps(() => {});
  vi.advanceTimersByTime(1000);
  expect(engine.getCurrentScreen().id).toBe("splash");
  engine.interceptTaps(null);
  vi.advanceTimersByTime(1000);
  expect(engine.getCurrentScreen().id).toBe("home");
});
