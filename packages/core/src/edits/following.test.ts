import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  buildHotspot,
  buildScreen,
  buildUpdate,
  createProjectDocument,
  TEST_TIMESTAMP,
} from "../../../../test/support/edits";
import { applyEdits } from "./apply-edits";
import { applyFollowResult } from "./following";
import { createUndoStep, invertStep } from "./invert";

const RECT = { x: 0.1, y: 0.2, w: 0.5, h: 0.05 };
const MOVED_RECT = { ...RECT, y: 0.4 };

/** Two screens of 400 by 1000 with bars of 100, and one hotspot on each. */
function createFixture(hotspotFields = {}) {
  let document = createProjectDocument();
  const screenFields = { width: 400, height: 1000, headerPx: 100, footerPx: 100 };
  const screens = [0, 1].map(() => buildScreen(document.scope.id, screenFields));
  const hotspots = screens.map(({ id }) => buildHotspot(id, { ...RECT, ...hotspotFields }));

  function applyGesture(edits, writeRows) {
    const result = applyEdits(document, edits, { timestamp: TEST_TIMESTAMP, writeRows });
    const step = createUndoStep(document.tables, result);
    document = { ...document, tables: result.tables };
    return step;
  }

  const getScreen = (index = 0) => document.tables.screen.get(screens[index].id);
  const getHotspot = (index = 0) => document.tables.hotspot.get(hotspots[index].id);

  /** Reads the rows, and returns the function that commits the result. */
  function startAnalysis(rect, { bars = null, index = 0 } = {}) {
    const hotspot = getHotspot(index);
    const result = {
      screen: getScreen(index),
      hotspots: [hotspot],
      bars,
      rectsById: new Map([[hotspot.id, rect]]),
    };
    return () => applyGesture([], (batch) => applyFollowResult(batch, result));
  }

  applyGesture([...screens, ...hotspots]);
  return {
    getScreen,
    getHotspot,
    startAnalysis,
    runAnalysis: (rect, options) => startAnalysis(rect, options)(),
    updateScreen: (fields) => applyGesture([buildUpdate("screen", screens[0].id, fields)]),
    updateHotspot: (fields) => applyGesture([buildUpdate("hotspot", hotspots[0].id, fields)]),
    replaceImage: (fields = {}, index = 0) =>
      applyGesture([
        buildUpdate("screen", screens[index].id, { imageKey: randomUUID(), ...fields }),
      ]),
    revertStep: (step) => applyGesture(invertStep(step, document.tables)),
  };
}

describe("a hotspot whose control was not found", () => {
  function createFlaggedFixture() {
    const fixture = createFixture();
    fixture.replaceImage();
    fixture.runAnalysis(null);
    return fixture;
  }

  test("stays, and needs a check", () => {
    expect(createFlaggedFixture().getHotspot()).toMatchObject({ ...RECT, needsCheck: true });
  });

  test.each([
    ["moved", { y: 0.5 }],
    ["kept", { needsCheck: false }],
  ])("needs no check once it is %s", (_title, patch) => {
    const fixture = createFlaggedFixture();
    fixture.updateHotspot(patch);
    expect(fixture.getHotspot()).toMatchObject({ needsCheck: false, origin: null });
  });

  test("still needs a check after a change of transition", () => {
    const fixture = createFlaggedFixture();
    fixture.updateHotspot({ transition: "fade" });
    expect(fixture.getHotspot().needsCheck).toBe(true);
  });

  test("is searched in the next image by its original control", () => {
    const fixture = createFlaggedFixture();
    const { origin } = fixture.getHotspot();
    fixture.replaceImage();
    expect(fixture.getHotspot().origin).toEqual(origin);
  });
});

describe("fixed bars", () => {
  test("a match inside a bar does not take a hotspot out of the body", () => {
    const fixture = createFixture();
    fixture.replaceImage();
    fixture.runAnalysis({ ...RECT, y: 0.93 });
    expect(fixture.getHotspot()).toMatchObject({ ...RECT, needsCheck: true });
  });

  test("a shorter image leaves a hotspot above the footer", () => {
    const fixture = createFixture({ y: 0.8 });
    fixture.replaceImage({ height: 500 });
    const { y, h } = fixture.getHotspot();
    expect((y + h) * 500).toBeCloseTo(400);
  });

  test("a header that grows does not cover a hotspot that was not found", () => {
    const fixture = createFixture();
    fixture.replaceImage();
    fixture.runAnalysis(null, { bars: { headerPx: 240, footerPx: 100 } });
    expect(fixture.getHotspot().y).toBeCloseTo(0.24);
  });
});

describe("during the analysis", () => {
  test("a hotspot that a user moves is left alone", () => {
    const fixture = createFixture();
    fixture.replaceImage();
    const finishAnalysis = fixture.startAnalysis(MOVED_RECT);
    fixture.updateHotspot({ y: 0.7 });
    finishAnalysis();
    expect(fixture.getHotspot()).toMatchObject({ y: 0.7, needsCheck: false });
  });

  test("a bar that a user sets is left alone", () => {
    const fixture = createFixture();
    fixture.replaceImage();
    const finishAnalysis = fixture.startAnalysis(RECT, { bars: { headerPx: 150, footerPx: 100 } });
    fixture.updateScreen({ headerPx: 60 });
    finishAnalysis();
    expect(fixture.getScreen()).toMatchObject({ headerPx: 60, isAnalyzing: false });
  });

  test("a further image discards the result, and keeps the first origin", () => {
    const fixture = createFixture();
    const { imageKey } = fixture.getScreen();
    fixture.replaceImage();
    const finishAnalysis = fixture.startAnalysis(MOVED_RECT);
    fixture.replaceImage();
    finishAnalysis();
    expect(fixture.getHotspot()).toMatchObject({ ...RECT, origin: { ...RECT, imageKey } });
    expect(fixture.getScreen().isAnalyzing).toBe(true);
  });

  test("a move that is undone afterwards starts the analysis again", () => {
    const fixture = createFixture();
    fixture.replaceImage();
    const move = fixture.updateHotspot({ y: 0.7 });
    fixture.runAnalysis(MOVED_RECT);
    fixture.revertStep(move);
    expect(fixture.getScreen().isAnalyzing).toBe(true);
  });
});

describe.each([
  ["followed", MOVED_RECT],
  ["flagged", null],
])("after a hotspot was %s", (_title, rect) => {
  const getRows = (fixture) => [fixture.getScreen(), fixture.getHotspot()];

  function updateImage(fixture) {
    const step = fixture.replaceImage({ height: 1200 });
    fixture.runAnalysis(rect, { bars: { headerPx: 130, footerPx: 90 } });
    return step;
  }

  test("one undo restores the image, the bars and the hotspot", () => {
    const fixture = createFixture();
    const initialRows = getRows(fixture);
    fixture.revertStep(updateImage(fixture));
    expect(getRows(fixture)).toEqual(initialRows);
  });

  test("redo restores the result with no new analysis", () => {
    const fixture = createFixture();
    const step = updateImage(fixture);
    const updatedRows = getRows(fixture);
    fixture.revertStep(fixture.revertStep(step));
    expect(getRows(fixture)).toEqual(updatedRows);
  });

  test("an update back to the earlier image restores its positions", () => {
    const fixture = createFixture();
    const [{ imageKey }, initialHotspot] = getRows(fixture);
    updateImage(fixture);
    fixture.updateScreen({ imageKey, height: 1000 });
    expect(fixture.getHotspot()).toEqual(initialHotspot);
  });
});

describe("a shared hotspot", () => {
  function createSharedFixture(rect) {
    const fixture = createFixture({ sharedId: randomUUID() });
    fixture.replaceImage();
    fixture.runAnalysis(rect);
    return fixture;
  }

  test("follows on the updated screen only", () => {
    const fixture = createSharedFixture(MOVED_RECT);
    expect([fixture.getHotspot(0), fixture.getHotspot(1)]).toMatchObject([MOVED_RECT, RECT]);
  });

  test("moves by the same distance on each screen once its rows differ", () => {
    const fixture = createSharedFixture(MOVED_RECT);
    fixture.updateHotspot({ y: MOVED_RECT.y + 0.01 });
    expect(fixture.getHotspot(1).y).toBeCloseTo(RECT.y + 0.01);
  });

  test("is repaired without moving it on a screen where it is right", () => {
    const fixture = createSharedFixture(null);
    fixture.updateHotspot(MOVED_RECT);
    expect(fixture.getHotspot(1)).toMatchObject(RECT);
  });

  test("is repaired at once on every screen where it was not found", () => {
    const fixture = createSharedFixture(null);
    fixture.replaceImage({}, 1);
    fixture.runAnalysis(null, { index: 1 });
    fixture.updateHotspot(MOVED_RECT);
    expect(fixture.getHotspot(1)).toMatchObject({ ...MOVED_RECT, needsCheck: false });
  });
});

describe("an edit that was made on an image that has been replaced since", () => {
  /** The hotspot has followed its control to `foundRect` on the new image. */
  function createReplacedFixture({
    foundRect = MOVED_RECT,
    hotspotFields = {},
    height = 1000,
  } = {}) {
    const fixture = createFixture(hotspotFields);
    const baseImage = fixture.getScreen();
    fixture.replaceImage({ height });
    fixture.runAnalysis(foundRect);
    return { ...fixture, baseImage };
  }

  test("has its rectangle analysed from that image", () => {
    const { updateHotspot, getHotspot, getScreen, baseImage } = createReplacedFixture({
      height: 2000,
    });

    updateHotspot({ ...RECT, y: 0.3, baseImage });

    expect(getHotspot()).toMatchObject({
      y: 0.15,
      origin: { y: 0.3, imageKey: baseImage.imageKey },
    });
    expect(getScreen().isAnalyzing).toBe(true);
  });

  test("has its header analysed from that image", () => {
    const { updateScreen, getScreen, baseImage } = createReplacedFixture();

    updateScreen({ headerPx: 120, baseImage: { ...baseImage, headerPx: 120 } });

    expect(getScreen()).toMatchObject({
      isAnalyzing: true,
      barOrigin: { headerPx: 120, imageKey: baseImage.imageKey },
    });
  });

  test("does not clear the need for a check on the new image", () => {
    const { updateHotspot, getHotspot, baseImage } = createReplacedFixture({ foundRect: null });

    updateHotspot({ needsCheck: false, baseImage });

    expect(getHotspot()).toMatchObject({ needsCheck: true, origin: RECT });
  });

  test("moves the other rows of a shared hotspot only as far as its author moved it", () => {
    const hotspotFields = { sharedId: randomUUID() };
    const { updateHotspot, getHotspot, baseImage } = createReplacedFixture({ hotspotFields });

    updateHotspot({ ...RECT, y: 0.21, baseImage });

    expect(getHotspot(1).y).toBeCloseTo(0.21);
  });
});
