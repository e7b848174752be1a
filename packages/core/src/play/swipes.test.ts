import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { buildLink, buildScreenSwipe, startEngine } from "../../../../test/support/prototypes";
import { createGestureRecognizer } from "./gestures";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const CAROUSEL = {
  one: { hotspots: [buildScreenSwipe("two", "swipe-left")] },
  two: { hotspots: [buildScreenSwipe("one", "swipe-right")] },
};

/** Moves a finger from (200, 600) by `x` and `y` over `durationMs`. Returns the recognizer. */
function moveFinger(engine, x, y = 0, durationMs = 1000) {
  const recognizer = createGestureRecognizer({
    onTap: engine.handleTap,
    onSwipe: engine.beginSwipe,
  });
  recognizer.press(1, { x: 200, y: 600 });
  for (let step = 1; step <= 10; step++) {
    vi.advanceTimersByTime(durationMs / 10);
    recognizer.move(1, { x: 200 + (x * step) / 10, y: 600 + (y * step) / 10 });
  }
  return recognizer;
}

const listPoses = (layers, axis = "x") => layers.map(({ pose }) => pose[axis]);

test("both screens follow the finger", () => {
  const engine = startEngine(CAROUSEL);

  moveFinger(engine, -100);

  expect(listPoses(engine.listEvents("drag").at(-1).layers)).toEqual([-0.25, 0.75]);
});

test("the screens settle from where the finger left them", () => {
  const engine = startEngine(CAROUSEL);

  moveFinger(engine, -200).release(1);

  expect(listPoses(engine.getScene().layers)).toEqual([-0.5, 0.5]);
});

test.each([
  ["a long drag", [-200, 0, 1000], "two"],
  ["a short flick", [-60, 0, 60], "two"],
  ["a short drag", [-60, 0, 1000], "one"],
  ["a drag the other way", [200, 0, 1000], "one"],
  ["a slanted scroll", [-200, -190, 1000], "one"],
])("%s of %j ends on screen %s", (_gesture, movement, expectedId) => {
  const engine = startEngine(CAROUSEL);

  moveFinger(engine, ...movement).release(1);
  vi.advanceTimersByTime(300);

  expect(engine.getScene()).toMatchObject({ phase: "idle", layers: [{ key: expectedId }] });
});

test("nothing moves while the next screen is still loading", () => {
  const engine = startEngine(CAROUSEL, { slowScreenIds: ["two"] });

  moveFinger(engine, -200).release(1);

  expect(listPoses(engine.getScene().layers)).toEqual([0, 1]);
});

test("a second finger cancels the swipe", () => {
  const engine = startEngine(CAROUSEL);

  moveFinger(engine, -200).press(2, { x: 10, y: 10 });
  vi.advanceTimersByTime(300);

  expect(engine.getScene()).toMatchObject({ phase: "idle", layers: [{ key: "one" }] });
});

test("a swipe that starts outside its hotspot does nothing", () => {
  const engine = startEngine({
    ...CAROUSEL,
    one: { hotspots: [buildLink("two", { trigger: "swipe-left" })] },
  });

  moveFinger(engine, -200).release(1);

  expect(engine.listScreenIds()).toEqual(["one"]);
});

test("Back leaves a carousel from any of its pages", () => {
  const engine = startEngine({ list: {}, ...CAROUSEL });
  engine.pressLink("one");
  engine.handleSwipeKey("swipe-left");

  engine.goBack();

  expect(engine.listScreenIds()).toEqual(["list"]);
});

function openOverlay(overlayKind, overlay = {}) {
  const engine = startEngine({ a: {}, overlay });
  engine.pressLink("overlay", { isOverlay: true, overlayKind, transition: "push" });
  vi.advanceTimersByTime(300);
  return engine;
}

test.each([
  ["sheet", [0, 150], ["a"]],
  ["drawer-left", [-150, 0], ["a"]],
  ["drawer-right", [150, 0], ["a"]],
  ["drawer-right", [-150, 0], ["a", "overlay"]],
  ["dialog", [0, 150], ["a", "overlay"]],
])("a %s swiped by %j leaves %j", (overlayKind, movement, expectedIds) => {
  const engine = openOverlay(overlayKind);

  moveFinger(engine, ...movement).release(1);

  expect(engine.listScreenIds()).toEqual(expectedIds);
});

test("a sheet moves as far as the finger, and its backdrop fades with it", () => {
  const engine = openOverlay("sheet", { height: 400 });

  moveFinger(engine, 0, 100);

  expect(engine.listEvents("drag").at(-1).layers.slice(1)).toMatchObject([
    { pose: { opacity: 0.75 } },
    { pose: { y: 0.125 } },
  ]);
});

test("a scrolled sheet scrolls back instead of closing", () => {
  const engine = openOverlay("sheet", { height: 2000 });
  engine.handleScroll("overlay:overlay", 0.2);

  expect(moveFinger(engine, 0, 150).isSwiping()).toBe(false);
});
