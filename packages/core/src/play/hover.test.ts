import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { buildLink, buildOverlayLink, startEngine } from "../../../../test/support/prototypes";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const ON_HOTSPOT = { x: 100, y: 40 };
const ON_MENU = { x: 100, y: 150 };
const ON_NOTHING = { x: 300, y: 600 };

function startWithMenu(...otherHotspots) {
  const menuLink = buildOverlayLink("menu", "menu", { trigger: "hover" });
  return startEngine({
    a: { height: 1600, hotspots: [{ ...menuLink, h: 0.05 }, ...otherHotspots] },
    menu: { width: 200, height: 200 },
    b: {},
  });
}

function hoverOver(engine, ...points) {
  for (const point of points) {
    engine.handleHover(point);
    vi.advanceTimersByTime(500);
  }
}

test.each([
  ["its hotspot", [ON_HOTSPOT], ["a", "menu"]],
  ["its hotspot and then itself", [ON_HOTSPOT, ON_MENU], ["a", "menu"]],
  ["its hotspot and then the screen", [ON_HOTSPOT, ON_NOTHING], ["a"]],
  ["its hotspot and then out of the surface", [ON_HOTSPOT, null], ["a"]],
])("a menu after the pointer moves over %s", (_path, points, expectedIds) => {
  const engine = startWithMenu();

  hoverOver(engine, ...points);

  expect(engine.listScreenIds()).toEqual(expectedIds);
});

test("scrolling the hotspot from under the pointer closes its overlay", () => {
  const engine = startWithMenu();
  hoverOver(engine, ON_HOTSPOT);

  engine.handleScroll("a", 0.4);
  vi.advanceTimersByTime(500);

  expect(engine.listScreenIds()).toEqual(["a"]);
});

test("a click on a hovered hotspot leaves its overlay open", () => {
  const engine = startWithMenu();
  hoverOver(engine, ON_HOTSPOT);

  engine.handleTap(ON_HOTSPOT);

  expect(engine.listScreenIds()).toEqual(["a", "menu"]);
});

test("a button with a tooltip can be clicked", () => {
  const engine = startWithMenu(buildLink("b", { h: 0.06 }));
  hoverOver(engine, ON_HOTSPOT);

  engine.handleTap(ON_HOTSPOT);

  expect(engine.listScreenIds()).toEqual(["a", "b"]);
});

test("by touch, a tap opens the overlay until a tap outside it", () => {
  const engine = startWithMenu();

  engine.handleTap(ON_HOTSPOT);
  vi.advanceTimersByTime(5000);
  expect(engine.listScreenIds()).toEqual(["a", "menu"]);
  engine.handleTap(ON_NOTHING);

  expect(engine.listScreenIds()).toEqual(["a"]);
});
