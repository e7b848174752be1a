import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import {
  buildField,
  buildOverlayLink,
  buildScreenSwipe,
  buildToggle,
  startEngine,
} from "../../../../test/support/prototypes";
import { createEventRecorder } from "../recording/event-recorder";
import { listReplaySteps } from "./replay-timeline";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const FIELD = buildField("two", { y: 0.5 });
const SCREENS = {
  one: {
    height: 2000,
    hotspots: [
      buildOverlayLink("menu", "menu", { trigger: "hover", h: 0.02 }),
      buildOverlayLink("toast", "toast", { y: 0.2, transition: "fade" }),
      buildOverlayLink("sheet", "sheet", { y: 0.3, transition: "fade" }),
      buildToggle("two", { y: 0.4 }),
      buildScreenSwipe("two", "swipe-left"),
      FIELD,
    ],
  },
  two: { hotspots: [buildScreenSwipe("one", "swipe-right")] },
  menu: { width: 200, height: 200, hotspots: [buildOverlayLink("toast", "toast", { id: "copy" })] },
  sheet: { height: 300, hotspots: [buildToggle("two", { id: "option" })] },
  toast: { width: 300, height: 50 },
};

function startRecording() {
  const engine = startEngine(SCREENS);
  const events = [];
  const recorder = createEventRecorder(Date.now, (event) =>
    events.push({ ...event, seq: events.length }),
  );
  engine.subscribe(recorder.handlePlayEvent);

  function getLastStep() {
    recorder.flushScroll();
    return listReplaySteps(engine.getPrototype(), events).at(-1);
  }

  return { engine, getLastStep };
}

test("a replay has the tester's overlays and toggles after any run of gestures", () => {
  const pressHotspot = (index) => (engine) => {
    const hotspot = engine.getCurrentScreen().hotspots[index];
    if (hotspot) engine.handleHotspotPress(hotspot);
  };
  const action = fc.oneof(
    fc.nat(3).map(pressHotspot),
    fc.nat(4000).map((durationMs) => () => vi.advanceTimersByTime(durationMs)),
    fc.constantFrom(
      (engine) => engine.handleHover({ x: 10, y: 10 }),
      (engine) => engine.handleHover(null),
      (engine) => engine.handleSwipeKey("swipe-left"),
      (engine) => engine.handleSwipeKey("swipe-right"),
      (engine) => engine.handleScroll("one", 0.25),
      (engine) => engine.goBack(),
      (engine) => engine.restart(),
    ),
  );

  fc.assert(
    fc.property(fc.array(action, { maxLength: 40, size: "max" }), (actions) => {
      const { engine, getLastStep } = startRecording();
      engine.restart();
      for (const runAction of actions) {
        runAction(engine);
        const { history, controlValues } = getLastStep();
        expect([history, controlValues]).toEqual([engine.getHistory(), engine.getControlValues()]);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test("a replay shows the same mask for any typed text", () => {
  const { engine, getLastStep } = startRecording();

  engine.handleTextChange(FIELD, "a");

  expect(getLastStep().controlValues.textsById).toEqual({ field: "••••••" });
});

test("a replay follows the browser's Forward", () => {
  const { engine, getLastStep } = startRecording();
  engine.handleHotspotPress(SCREENS.one.hotspots[2]);
  const sheetHistory = engine.getHistory();
  engine.goBack();

  engine.showHistory(sheetHistory, undefined, "forward");

  expect(getLastStep().history).toEqual(sheetHistory);
});
