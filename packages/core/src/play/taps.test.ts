import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import {
  buildField,
  buildLink,
  buildOverlayLink,
  buildToggle,
  startEngine,
} from "../../../../test/support/prototypes";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("a toast", () => {
  const toastLink = buildOverlayLink("toast", "toast", { transition: "fade" });
  const ON_TOAST = { x: 100, y: 730 };

  function showToast({ base = {}, toast = {} } = {}) {
    const engine = startEngine({
      first: {},
      a: { hotspots: [toastLink, buildLink("b", { y: 0.85 })], ...base },
      b: {},
      toast: { width: 300, height: 50, ...toast },
    });
    engine.pressLink("a");
    engine.handleHotspotPress(toastLink);
    return engine;
  }

  test("leaves by itself", () => {
    const engine = showToast();

    vi.advanceTimersByTime(3299);
    expect(engine.listScreenIds()).toEqual(["first", "a", "toast"]);
    vi.advanceTimersByTime(1);

    expect(engine.listScreenIds()).toEqual(["first", "a"]);
  });

  test("does not dim the screen", () => {
    expect(
      showToast()
        .getScene()
        .layers.map(({ type }) => type),
    ).toEqual(["screen", "screen"]);
  });

  test("passes a tap to the screen, even while it appears", () => {
    const engine = showToast();

    engine.handleTap(ON_TOAST);

    expect(engine.listScreenIds()).toEqual(["first", "a", "b"]);
  });

  test("is all that its own Back hotspot closes", () => {
    const engine = showToast({
      toast: { hotspots: [buildLink("", { h: 1, target: { type: "back" } })] },
    });

    engine.handleTap(ON_TOAST);

    expect(engine.listScreenIds()).toEqual(["first", "a"]);
  });

  test("does not take the system's Back", () => {
    const engine = showToast();

    engine.goBack();

    expect(engine.listScreenIds()).toEqual(["first"]);
  });

  test("does not delay the screen's timer", () => {
    const engine = showToast({ base: { timer: { durationMs: 5000, targetId: "b" } } });

    vi.advanceTimersByTime(5000);

    expect(engine.getCurrentScreen().id).toBe("b");
  });

  test.each([
    ["menu", ["a", "toast"]],
    ["dialog", ["a", "toast"]],
    ["sheet", ["a", "opener", "toast"]],
  ])("that a %s opens leaves %j", (overlayKind, expectedIds) => {
    const engine = startEngine({ a: {}, opener: {}, toast: {} });
    engine.pressLink("opener", { isOverlay: true, overlayKind });

    engine.handleHotspotPress(toastLink);

    expect(engine.listScreenIds()).toEqual(expectedIds);
  });
});

describe("controls", () => {
  const [first, second] = [
    buildToggle("on", { id: "first" }),
    buildToggle("on", { id: "second", y: 0.2 }),
  ];
  const field = buildField("b", { y: 0.4 });
  const startForm = () => startEngine({ a: { hotspots: [first, second, field] }, on: {}, b: {} });

  test("toggles flip independently, and stay on their screen", () => {
    const engine = startForm();

    for (const toggle of [first, second, first]) engine.handleHotspotPress(toggle);

    expect([engine.listScreenIds(), engine.getControlValues().toggledIds]).toEqual([
      ["a"],
      ["second"],
    ]);
  });

  test("their state outlasts a visit to another screen, until Restart", () => {
    const engine = startForm();
    engine.handleHotspotPress(first);
    engine.handleTextChange(field, "fern");

    engine.pressLink("b");
    expect(engine.getControlValues()).toEqual({
      toggledIds: ["first"],
      textsById: { field: "fern" },
    });
    engine.restart();

    expect(engine.getControlValues()).toEqual({ toggledIds: [], textsById: {} });
  });

  test("a field follows its link on Enter, and not on a tap", () => {
    const engine = startForm();

    engine.handleHotspotPress(field);
    expect(engine.listScreenIds()).toEqual(["a"]);
    engine.handleTextSubmit(field);

    expect(engine.listScreenIds()).toEqual(["a", "b"]);
  });
});

test.each([
  ["in the first viewport", 700],
  ["at the foot of the image", 3900],
])("an element kept in view, drawn %s, takes taps after a scroll", (_position, topPx) => {
  const button = buildLink("b", { y: topPx / 4000, h: 50 / 4000, keepInView: true });
  const engine = startEngine({ a: { height: 4000, hotspots: [button] }, b: {} });
  engine.setViewport({ width: 400, height: 700 });
  engine.handleScroll("a", 0.4);

  engine.handleTap({ x: 100, y: 625 });

  expect(engine.listEvents("tap")).toMatchObject([
    { hotspotId: button.id, y: expect.closeTo((topPx + 25) / 4000, 5) },
  ]);
});

test("a tap that dismisses an overlay is reported where it fell on the screen beneath", () => {
  const engine = startEngine({ home: {}, sheet: { height: 200 } });
  engine.pressLink("sheet", { isOverlay: true, overlayKind: "sheet" });

  engine.handleTap({ x: 100, y: 200 });

  expect(engine.listEvents("tap").at(-1)).toEqual({
    type: "tap",
    screenId: "home",
    x: 0.25,
    y: 0.25,
    hotspotId: null,
    isMiss: false,
  });
});
