import { describe, expect, test } from "vitest";
import { buildLink, startEngine } from "../../../../test/support/prototypes";

const ON_LINK = { x: 100, y: 40 };
const ON_NOTHING = { x: 300, y: 400 };

describe("the reveal", () => {
  test("a tap on nothing reveals and goes nowhere", () => {
    const engine = startEngine({ a: { hotspots: [buildLink("b")] }, b: {} });

    engine.handleTap(ON_NOTHING);

    expect(engine.listEvents("reveal")).toEqual([
      { type: "reveal", layerKey: "a", glowingEdges: [] },
    ]);
    expect(engine.listScreenIds()).toEqual(["a"]);
  });

  test.each([
    [0, ["bottom"]],
    [0.4, ["top", "bottom"]],
    [0.8, ["top"]],
  ])("at scroll %f these edges glow: %j", (scrollY, glowingEdges) => {
    const engine = startEngine({
      a: { height: 4000, hotspots: [buildLink("a"), buildLink("a", { y: 0.9 })] },
    });
    engine.handleScroll("a", scrollY);

    engine.handleTap(ON_NOTHING);

    expect(engine.listEvents("reveal")).toMatchObject([{ glowingEdges }]);
  });

  test("with hints off, a miss is recorded and nothing is drawn", () => {
    const engine = startEngine({ a: {} }, { showHints: false });

    engine.handleTap(ON_NOTHING);

    expect(["tap", "ripple", "reveal"].flatMap(engine.listEvents)).toEqual([
      { type: "tap", screenId: "a", x: 0.75, y: 0.5, hotspotId: null, isMiss: true },
    ]);
  });
});

describe("overlays", () => {
  function openSheet(transition) {
    const engine = startEngine({
      a: { hotspots: [buildLink("b")] },
      b: {},
      sheet: { height: 200 },
    });
    const [visit] = engine.getHistory();
    engine.showHistory([visit, { ...visit, screenId: "sheet", isOverlay: true, transition }]);
    return engine;
  }

  test("a tap outside closes the overlay and does not reach the screen beneath", () => {
    const engine = openSheet("fade");

    engine.handleTap(ON_LINK);

    expect(engine.listScreenIds()).toEqual(["a"]);
  });

  test.each([
    ["fade", 400],
    ["slide-up", 700],
  ])("a short overlay that opens with %s holds the point at y = %i", (transition, y) => {
    const engine = openSheet(transition);

    engine.handleTap({ x: 300, y });

    expect(engine.listEvents("tap")).toMatchObject([{ screenId: "sheet", y: 0.5, isMiss: true }]);
  });
});

test.each([
  ["example.test/a", ["https://example.test/a"]],
  ["tel:+15550100", ["tel:+15550100"]],
  ["javascript:alert(1)", []],
])("the URL %s is checked again on opening", (url, expectedUrls) => {
  const engine = startEngine({ a: {} });

  engine.pressLink("a", { target: { type: "url", url } });

  expect(engine.listEvents("open-url").map((event) => event.url)).toEqual(expectedUrls);
});

test("taps follow a change of viewport", () => {
  const engine = startEngine({ a: { hotspots: [buildLink("b")] }, b: {} });
  engine.setViewport({ width: 800, height: 1600 });

  engine.handleTap({ x: 390, y: 150 });

  expect(engine.listScreenIds()).toEqual(["a", "b"]);
});

test("a saved history resumes at the same screen and offset", () => {
  const screens = { a: {}, b: { height: 4000 } };
  const engine = startEngine(screens);
  engine.pressLink("b");
  engine.handleScroll("b", 0.3);

  const resumed = startEngine(screens, {
    history: JSON.parse(JSON.stringify(engine.getHistory())),
  });

  expect(resumed.getScene().layers).toMatchObject([{ key: "b", initialScrollY: 0.3 }]);
  expect(resumed.goBack()).toBe(true);
});
