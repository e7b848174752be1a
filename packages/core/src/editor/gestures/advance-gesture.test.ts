import { rectSchema } from "@taptrail/protocol/entities/hotspot";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  createEditorProject,
  createScene,
  toPixelBox,
  toRect,
} from "../../../../../test/support/editor-scene";
import { getScrollThumb } from "../canvas-controls";
import { NO_MODIFIERS } from "../scene";
import { advanceGesture } from "./advance-gesture";
import { IDLE } from "./gesture";
import { describeHover } from "./hover";
import { hasNewGuide, previewGesture } from "./preview";

const project = createEditorProject([
  [100, 100, 100, 60],
  [250, 300, 100, 60],
]);
const [first, second] = project.listHotspots();
const scene = createScene(project);
const selectedScene = { ...scene, selection: [first] };

function createInput(type, points, keys = {}) {
  const pointers = points.map(([left, top]) => ({ left, top }));
  return { type, pointers, modifiers: { ...NO_MODIFIERS, ...keys } };
}

function runInputs(currentScene, inputs, gesture = IDLE) {
  return inputs.reduce((step, input) => advanceGesture(step.gesture, input, currentScene), {
    gesture,
  });
}

function holdDrag(currentScene, start, end, keys = {}) {
  return runInputs(currentScene, [
    createInput("down", [start], keys),
    createInput("move", [end], keys),
  ]);
}

function performDrag(currentScene, start, end, keys = {}) {
  const { gesture } = holdDrag(currentScene, start, end, keys);
  return advanceGesture(gesture, { type: "up" }, currentScene).outcome;
}

function performTap(currentScene, point, keys = {}) {
  return performDrag(currentScene, point, point, keys);
}

function listBoxes(outcome) {
  return (outcome.hotspots ?? [outcome.rect]).map((rect) => toPixelBox(rect));
}

describe("drawing", () => {
  test("spans from the press to the release, in any direction", () => {
    expect(listBoxes(performDrag(scene, [80, 560], [20, 500]))).toEqual([[20, 500, 60, 60]]);
  });

  test("stops at the image's edges", () => {
    expect(listBoxes(performDrag(scene, [300, 700], [900, 900]))).toEqual([[300, 700, 100, 100]]);
  });

  test("snaps both corners to a detected element", () => {
    const elements = [toRect([20, 500, 60, 60])];
    const outcome = performDrag({ ...scene, elements }, [23, 497], [77, 563]);
    expect(listBoxes(outcome)).toEqual([[20, 500, 60, 60]]);
  });

  test("ignores an element that is nowhere near", () => {
    const elements = [toRect([20, 10, 60, 30])];
    const outcome = performDrag({ ...scene, elements }, [23, 497], [77, 563]);
    expect(listBoxes(outcome)).toEqual([[23, 497, 54, 66]]);
  });

  test("with Ctrl starts inside a hotspot and does not snap", () => {
    const outcome = performDrag(scene, [102, 102], [150, 158], { mod: true });
    expect([outcome.type, listBoxes(outcome)]).toEqual(["create-hotspot", [[102, 102, 48, 56]]]);
  });

  test("makes nothing of a straight swipe", () => {
    expect(performDrag({ ...scene, isTouch: true }, [40, 700], [46, 400])).toBeUndefined();
  });

  test("is cancelled by a second finger", () => {
    const { gesture } = holdDrag(scene, [20, 500], [80, 560]);
    const secondFinger = createInput("down", [
      [80, 560],
      [300, 600],
    ]);
    expect(runInputs(scene, [secondFinger, { type: "up" }], gesture).outcome).toBeUndefined();
  });

  test("keeps its origin on the image while the camera scrolls", () => {
    const { gesture } = holdDrag(scene, [20, 500], [80, 560]);
    const scrolledScene = { ...scene, frame: { ...scene.frame, top: -100 } };
    const inputs = [createInput("move", [[80, 560]]), { type: "up" }];
    const { outcome } = runInputs(scrolledScene, inputs, gesture);
    expect(listBoxes(outcome)).toEqual([[20, 500, 60, 160]]);
  });
});

describe("moving", () => {
  test("moves a whole selection until one hotspot meets the edge", () => {
    const outcome = performDrag({ ...scene, selection: [first, second] }, [150, 130], [390, 150]);
    expect(listBoxes(outcome)).toEqual([
      [150, 120, 100, 60],
      [300, 320, 100, 60],
    ]);
  });

  test("aligns with another hotspot", () => {
    expect(listBoxes(performDrag(scene, [150, 130], [297, 530]))).toEqual([[250, 500, 100, 60]]);
  });

  test("with Shift keeps to one axis", () => {
    const outcome = performDrag(scene, [150, 130], [170, 530], { shift: true });
    expect(listBoxes(outcome)).toEqual([[100, 500, 100, 60]]);
  });

  test("with Alt makes a copy", () => {
    expect(performDrag(scene, [150, 130], [150, 530], { alt: true }).type).toBe("copy-hotspots");
  });

  test("stays under the pointer when a teammate moves the same hotspot", () => {
    const { gesture } = holdDrag(scene, [150, 130], [150, 530]);
    const hotspots = [{ ...first, x: 0, targetType: "back" }];
    const [hotspot] = previewGesture({ ...scene, hotspots }, gesture).hotspots;
    expect([toPixelBox(hotspot), hotspot.targetType]).toEqual([[100, 500, 100, 60], "back"]);
  });

  test("skips a hotspot that a teammate has deleted", () => {
    const { gesture } = holdDrag({ ...scene, selection: [first, second] }, [150, 130], [150, 230]);
    const { outcome } = advanceGesture(gesture, { type: "up" }, { ...scene, hotspots: [second] });
    expect(listBoxes(outcome)).toEqual([[250, 400, 100, 60]]);
  });
});

describe("resizing", () => {
  test.each([
    ["a corner", [200, 160], [220, 200], [100, 100, 120, 100]],
    ["an edge", [100, 130], [60, 200], [60, 100, 140, 60]],
    ["an edge past its opposite", [150, 100], [150, 220], [100, 160, 100, 60]],
  ])("drags %s", (_name, start, end, expectedBox) => {
    expect(listBoxes(performDrag(selectedScene, start, end))).toEqual([expectedBox]);
  });

  test("leaves the middle of a tiny hotspot for moving it by touch", () => {
    const hotspots = [{ ...first, ...toRect([100, 100, 20, 20]) }];
    const touchScene = { ...scene, hotspots, selection: hotspots, isTouch: true };
    expect(holdDrag(touchScene, [110, 110], [150, 150]).gesture.name).toBe("moving");
  });
});

describe("bar handles", () => {
  test.each([
    ["headerPx", 0, 80, 80],
    ["footerPx", 800, 740, 60],
  ])("set %s", (bar, startTop, endTop, heightPx) => {
    const outcome = performDrag(scene, [10, startTop], [10, endTop]);
    expect(outcome).toEqual({ type: "set-bar", bar, heightPx });
  });

  test("leave some body between the bars", () => {
    const screen = { ...scene.screen, footerPx: 100 };
    expect(performDrag({ ...scene, screen }, [10, 0], [10, 900]).heightPx).toBe(640);
  });
});

describe("tapping", () => {
  const elements = [toRect([220, 100, 100, 60]), toRect([20, 500, 200, 60])];

  test("asks to fit the element under it", () => {
    const outcome = performTap(scene, [100, 520]);
    expect(outcome).toEqual({ type: "fit-element", point: { x: 0.25, y: 0.65 } });
  });

  test("only clears a selection, even on an element", () => {
    const outcome = performTap({ ...selectedScene, elements }, [100, 520]);
    expect(outcome).toEqual({ type: "select", ids: [] });
  });

  test("fits the next element in the selection's row", () => {
    expect(performTap({ ...selectedScene, elements }, [260, 130]).type).toBe("fit-element");
  });

  test("selects the smaller of two overlapping hotspots", () => {
    const hotspots = [{ ...second, ...toRect([0, 0, 400, 400]) }, first];
    expect(performTap({ ...scene, hotspots }, [150, 130]).ids).toEqual([first.id]);
  });

  test("with Shift adds to the selection", () => {
    const outcome = performTap(selectedScene, [300, 330], { shift: true });
    expect(outcome.ids).toEqual([first.id, second.id]);
  });
});

describe("a finger on a tall screen", () => {
  const tallProject = createEditorProject([[20, 600, 360, 80]], [{ height: 3000 }]);
  const tallScene = createScene(tallProject, { isTouch: true });

  function tracePath(currentScene, [start, ...points]) {
    const moves = points.map((point) => createInput("move", [point]));
    return runInputs(currentScene, [createInput("down", [start]), ...moves]).gesture.name;
  }

  test("scrolls straight up although it drifts 22 points sideways", () => {
    const { outcome } = holdDrag(tallScene, [200, 500], [222, 200]);
    expect(outcome).toEqual({ type: "move-camera", frame: { ...tallScene.frame, top: -300 } });
  });

  test("scrolls when the drift comes first", () => {
    expect(
      tracePath(tallScene, [
        [200, 500],
        [222, 490],
        [222, 400],
      ]),
    ).toBe("panning");
  });

  test("draws a narrow hotspot by going sideways first", () => {
    expect(
      tracePath(tallScene, [
        [200, 500],
        [250, 490],
        [230, 100],
      ]),
    ).toBe("drawing");
  });

  test("draws a small square", () => {
    const { rect } = performDrag(tallScene, [200, 300], [230, 332]);
    expect(toPixelBox(rect, tallScene.screen)).toEqual([200, 300, 30, 32]);
  });

  test("scrolls from a hotspot that is not selected", () => {
    expect(holdDrag(tallScene, [200, 640], [210, 400]).gesture.name).toBe("panning");
  });

  test("moves a selected hotspot up", () => {
    const selection = tallProject.listHotspots();
    expect(holdDrag({ ...tallScene, selection }, [200, 640], [210, 400]).gesture.name).toBe(
      "moving",
    );
  });
});

test("a guide is new only in the step in which an edge reaches it", () => {
  const [apart, snapped, stillSnapped] = [180, 198, 199].map(
    (left) => holdDrag(scene, [150, 130], [left, 130]).gesture,
  );
  expect([hasNewGuide(apart, snapped), hasNewGuide(snapped, stillSnapped)]).toEqual([true, false]);
});

describe("the camera", () => {
  test("zooms about the fingers of a pinch", () => {
    const { outcome } = runInputs(scene, [
      createInput("down", [
        [150, 400],
        [250, 400],
      ]),
      createInput("move", [
        [100, 400],
        [300, 400],
      ]),
    ]);
    expect(outcome.frame).toEqual({ left: -200, top: -400, width: 800, height: 1600 });
  });

  test.each([
    ["a finger in the margin", { isTouch: true }, 450],
    ["the hand tool, even on a hotspot", { tool: "pan" }, 150],
    ["a viewer", { isReadOnly: true, selection: [first] }, 150],
  ])("is panned by %s", (_name, overrides, left) => {
    const { outcome } = holdDrag({ ...scene, ...overrides }, [left, 130], [left, 30]);
    expect(outcome).toEqual({ type: "move-camera", frame: { ...scene.frame, top: -100 } });
  });

  test("crosses a very tall image in one stroke of the scroll thumb", () => {
    const tallScene = createScene(createEditorProject([], [{ height: 15_000 }]));
    const { left, top } = getScrollThumb(tallScene)!;
    const { outcome } = holdDrag(tallScene, [left, top], [left, top + 800]);
    expect(outcome.frame.top + outcome.frame.height).toBeLessThan(900);
  });
});

test("a mouse drag from the margin selects the hotspots that it touches", () => {
  expect(performDrag(scene, [450, 400], [300, 120])).toEqual({ type: "select", ids: [second.id] });
});

test.each([
  ["drawing", [20, 500]],
  ["selecting", [450, 400]],
  ["moving", [150, 130]],
  ["resizing", [200, 160]],
  ["sizing-bar", [10, 0]],
])("cancelling %s yields no edit", (name, start) => {
  const { gesture } = holdDrag(selectedScene, start, [60, 600]);
  const inputs = [{ type: "cancel" }, createInput("move", [[70, 620]]), { type: "up" }];
  expect(gesture.name).toBe(name);
  expect(runInputs(selectedScene, inputs, gesture)).toEqual({ gesture: IDLE });
});

test.each([
  ["crosshair", 20, 500],
  ["move", 150, 130],
  ["nesw-resize", 200, 100],
  ["row-resize", 10, 0],
])("the cursor is %s at %i, %i", (cursor, left, top) => {
  expect(describeHover(IDLE, { left, top }, NO_MODIFIERS, selectedScene).cursor).toBe(cursor);
});

test("any drag yields rectangles that the protocol accepts", () => {
  const coordinate = fc.double({ min: -100, max: 900, noNaN: true });
  const point = fc.tuple(coordinate, coordinate);
  const start = fc.oneof(point, fc.constantFrom([100, 100], [200, 160], [150, 130]));
  const property = fc.property(start, start, (startPoint, endPoint) => {
    const outcome = performDrag(selectedScene, startPoint, endPoint);
    for (const rect of outcome?.hotspots ?? (outcome?.rect ? [outcome.rect] : [])) {
      expect(rectSchema.safeParse(rect).error).toBeUndefined();
      expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThan(1 + 1e-9);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
