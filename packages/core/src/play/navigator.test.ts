import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { buildPrototype, startEngine } from "../../../../test/support/prototypes";

const TALL = { height: 4000 };
const TIMER_TO_C = { timer: { durationMs: 2000, targetId: "c" } };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function listLayerKeys(engine) {
  return engine.getScene().layers.map((layer) => layer.key);
}

describe("loading", () => {
  test("the old screen stays current until the new one is decoded", () => {
    const engine = startEngine({ a: {}, b: {} }, { slowScreenIds: ["b"] });

    engine.pressLink("b");
    expect(engine.getScene().layers).toMatchObject([
      { key: "a", pose: { opacity: 1 } },
      { key: "b", pose: { opacity: 0 } },
    ]);
    engine.markLayerReady("b");

    expect(engine.getScene().layers).toMatchObject([{ key: "b", pose: { opacity: 1 } }]);
  });

  test("a second tap replaces a navigation that is still loading", () => {
    const engine = startEngine({ a: {}, b: {}, c: {} }, { slowScreenIds: ["b"] });

    engine.pressLink("b");
    engine.pressLink("c");
    engine.markLayerReady("b");

    expect(engine.listScreenIds()).toEqual(["a", "c"]);
  });

  test("a scroll made while the next screen loads is kept for Back", () => {
    const engine = startEngine({ a: TALL, b: {} }, { slowScreenIds: ["b"] });

    engine.pressLink("b");
    engine.handleScroll("a", 0.25);
    engine.markLayerReady("b");

    expect(engine.getHistory()[0].scrollY).toBe(0.25);
  });
});

describe("transitions", () => {
  const describeLayers = (engine) =>
    engine.getScene().layers.map(({ pose, animation }) =>
      [pose, animation?.to]
        .filter(Boolean)
        .map(({ x, y, opacity }) => `${x},${y},${opacity}`)
        .join(" to "),
    );

  test.each([
    ["push", "0,0,1 to -0.3,0,1", "1,0,1 to 0,0,1"],
    ["slide-left", "0,0,1", "1,0,1 to 0,0,1"],
    ["slide-right", "0,0,1", "-1,0,1 to 0,0,1"],
    ["slide-up", "0,0,1", "0,1,1 to 0,0,1"],
    ["fade", "0,0,1", "0,0,0 to 0,0,1"],
  ])("%s takes the old screen %s and the new one %s", (transition, ...expectedLayers) => {
    const engine = startEngine({ a: {}, b: {} });

    engine.pressLink("b", { transition });

    expect(describeLayers(engine)).toEqual(expectedLayers);
  });

  test("Back reverses the transition", () => {
    const engine = startEngine({ a: {}, b: {} });
    engine.pressLink("b", { transition: "push" });
    vi.advanceTimersByTime(300);

    engine.goBack();

    expect(describeLayers(engine)).toEqual(["-0.3,0,1 to 0,0,1", "0,0,1 to 1,0,1"]);
  });

  test("reduced motion turns movement into a fade", () => {
    const engine = startEngine({ a: {}, b: {} });
    engine.setReducedMotion(true);

    engine.pressLink("b", { transition: "push" });

    expect(describeLayers(engine)).toEqual(["0,0,1", "0,0,0 to 0,0,1"]);
  });

  test("a tap during a transition is ignored", () => {
    const engine = startEngine({ a: {}, b: {}, c: {} });

    engine.pressLink("b", { transition: "push" });
    engine.pressLink("c");

    expect(engine.listScreenIds()).toEqual(["a", "b"]);
  });
});

describe("timers", () => {
  test("a timer starts when its screen is shown", () => {
    const engine = startEngine({ b: TIMER_TO_C, c: {} }, { slowScreenIds: ["b"] });
    vi.advanceTimersByTime(5000);
    engine.markLayerReady("b");

    vi.advanceTimersByTime(1999);
    expect(engine.getCurrentScreen().id).toBe("b");
    vi.advanceTimersByTime(1);

    expect(engine.getCurrentScreen().id).toBe("c");
  });

  test("a timer keeps its remaining time while paused", () => {
    const engine = startEngine({ b: TIMER_TO_C, c: {} });
    vi.advanceTimersByTime(1500);
    engine.setPaused(true);
    vi.advanceTimersByTime(60_000);
    engine.setPaused(false);

    vi.advanceTimersByTime(499);
    expect(engine.getCurrentScreen().id).toBe("b");
    vi.advanceTimersByTime(1);

    expect(engine.getCurrentScreen().id).toBe("c");
  });

  test("a timer ends on leaving its screen", () => {
    const engine = startEngine({ b: TIMER_TO_C, c: {}, d: {} });

    engine.pressLink("d");
    vi.advanceTimersByTime(60_000);

    expect(engine.getCurrentScreen().id).toBe("d");
  });

  test("a passive engine runs no timer", () => {
    const engine = startEngine({ b: TIMER_TO_C, c: {} }, { isPassive: true });

    vi.advanceTimersByTime(60_000);

    expect(engine.getCurrentScreen().id).toBe("b");
  });
});

describe("live updates", () => {
  test("an unrelated edit does not restart a running timer", () => {
    const engine = startEngine({ b: TIMER_TO_C, c: {} });
    vi.advanceTimersByTime(1500);

    engine.updatePrototype(buildPrototype({ b: { ...TIMER_TO_C, name: "Renamed" }, c: {} }));
    vi.advanceTimersByTime(500);

    expect(engine.getCurrentScreen().id).toBe("c");
  });

  test("a timer added to the current screen starts", () => {
    const engine = startEngine({ b: {}, c: {} });

    engine.updatePrototype(buildPrototype({ b: TIMER_TO_C, c: {} }));
    vi.advanceTimersByTime(2000);

    expect(engine.getCurrentScreen().id).toBe("c");
  });

  test("a taller image keeps the distance scrolled", () => {
    const engine = startEngine({ a: TALL });
    engine.handleScroll("a", 0.5);

    engine.updatePrototype(buildPrototype({ a: { height: 8000 } }));

    expect(engine.getHistory()[0].scrollY).toBe(0.25);
  });

  test("a deleted current screen stays on show until the previous one is decoded", () => {
    const slowScreenIds = [];
    const engine = startEngine({ a: {}, b: {} }, { slowScreenIds });
    engine.pressLink("b");
    slowScreenIds.push("a");

    engine.updatePrototype(buildPrototype({ a: {} }));
    expect(listLayerKeys(engine)).toEqual(["b", "a"]);
    engine.markLayerReady("a");

    expect(engine.listScreenIds()).toEqual(["a"]);
  });
});

test("after any run of actions, one base screen is on show and every layer is distinct", () => {
  const screens = { a: TALL, b: TIMER_TO_C, c: { isLoading: true }, d: {} };
  const screenId = fc.constantFrom(...Object.keys(screens));
  const link = fc.record({
    transition: fc.constantFrom("push", "none"),
    isOverlay: fc.boolean(),
    keepScroll: fc.boolean(),
  });
  const action = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(screenId, link).map((args) => (engine) => engine.pressLink(...args)),
    },
    fc.constantFrom(
      (engine) => engine.goBack(),
      (engine) => engine.restart(),
    ),
    {
      weight: 2,
      arbitrary: fc.nat(2500).map((durationMs) => () => vi.advanceTimersByTime(durationMs)),
    },
    fc
      .subarray(Object.entries(screens), { minLength: 1 })
      .map(
        (entries) => (engine) =>
          engine.updatePrototype(buildPrototype(Object.fromEntries(entries))),
      ),
  );

  fc.assert(
    fc.property(fc.array(action, { maxLength: 40, size: "max" }), (actions) => {
      const engine = startEngine(screens);
      for (const runAction of actions) {
        runAction(engine);
        const shownBases = engine
          .getScene()
          .layers.filter(
            ({ overlay, pose }) => overlay === null && pose.x === 0 && pose.opacity === 1,
          );
        expect(shownBases).not.toEqual([]);
        expect(listLayerKeys(engine)).toEqual([...new Set(listLayerKeys(engine))]);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
