import { advanceGesture } from "@taptrail/core/editor/gestures/advance-gesture";
import { IDLE } from "@taptrail/core/editor/gestures/gesture";
import { NO_MODIFIERS } from "@taptrail/core/editor/scene";
import { act, fireEvent, screen, waitForElementToBeRemoved } from "@testing-library/react-native";
import { router } from "expo-router";
import { Profiler } from "react";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createEditorProject, createScene, toPixelBox } from "../support/editor-scene";
import { playedHaptics } from "./doubles/expo-haptics";
import { dragFinger, pressControl, renderEditor, sendTouches } from "./support/editor";
import { layOutStage, touchSurface } from "./support/play";
import { copyToUiRuntime, listWorkletFaults } from "./support/worklets";

const reanimated = jest.requireActual("react-native-reanimated");
const worklets = require("react-native-worklets");
const LIBRARY_EXPORTS = new Set([...Object.values(reanimated), ...Object.values(worklets)]);

function listGestureCallbacks(testId: string) {
  const { handlers, config } = getByGestureTestId(testId);
  expect(config.runOnJS).toBeFalsy();
  return Object.values(handlers).filter((handler) => typeof handler === "function");
}

/** The app's own worklets that are `value`, or that the libraries' worklets have captured. */
function findAppWorklets(value, visited = new Set()) {
  if (typeof value !== "function" || !value.__initData || visited.has(value)) return [];
  visited.add(value);
  if (!value.__initData.location.includes("node_modules")) return [value];
  return Object.values(value.__closure).flatMap((captured) => findAppWorklets(captured, visited));
}

async function renderCountingEditor() {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const fetchContent = await renderEditor(2400, wrapper);
  await dragFinger([80, 340], [310, 420]);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();
  return { onRender, fetchContent };
}

beforeEach(() => {
  playedHaptics.length = 0;
});

test("a hotspot's drag renders nothing until the finger lifts", async () => {
  const { onRender } = await renderCountingEditor();

  await sendTouches("down", [200, 380]);
  for (let step = 1; step <= 10; step++) await sendTouches("move", [200 + 5 * step, 380]);
  expect(onRender).not.toHaveBeenCalled();

  await sendTouches("up", [250, 380]);
  expect(onRender).toHaveBeenCalled();
});

test("all that the editor and the flow map run on the UI thread is a worklet", async () => {
  // Reanimated hands every style, derived value, reaction and frame callback to `scheduleOnUI`.
  const scheduleOnUI = jest.spyOn(worklets, "scheduleOnUI");
  const { fetchContent } = await renderCountingEditor();
  const editorCallbacks = listGestureCallbacks("editor-canvas");
  const [{ projectId }] = (await fetchContent()).screens;
  act(() => router.push(`/project/${projectId}/flow`));
  fireEvent(await screen.findByTestId("flow-map"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await pressControl("button", "Zoom in");
  await pressControl("button", "Zoom to fit");

  const scheduledWorklets = scheduleOnUI.mock.calls
    .flat()
    .flatMap((value) => findAppWorklets(value));
  const faults = [
    ...scheduledWorklets,
    ...editorCallbacks,
    ...listGestureCallbacks("flow-map-pan"),
    ...listGestureCallbacks("flow-map-pinch"),
  ].flatMap((worklet) => listWorkletFaults(worklet, LIBRARY_EXPORTS));

  expect([...new Set(faults)]).toEqual([]);
  expect(scheduledWorklets.map(({ __initData }) => __initData.location.split("/").at(-1))).toEqual(
    expect.arrayContaining([
      "use-camera.ts",
      "use-rendered-view.ts",
      "camera-layer.tsx",
      "canvas-layers.tsx",
      "hotspot-labels.tsx",
      "use-edge-scroll.ts",
    ]),
  );
});

test("a worklet that calls a plain function is reported", () => {
  const getPlainValue = () => 1;
  function callPlainFunction() {
    "worklet";
    return getPlainValue();
  }
  expect(listWorkletFaults(callPlainFunction, LIBRARY_EXPORTS)).toEqual([
    "callPlainFunction > getPlainValue is not a worklet",
  ]);
});

test("the gesture state machine draws a hotspot when rebuilt from its worklet code", () => {
  const advanceOnUi = copyToUiRuntime(advanceGesture);
  const scene = createScene(createEditorProject([]));
  const { outcome } = [
    { type: "down", pointers: [{ left: 20, top: 500 }], modifiers: NO_MODIFIERS },
    { type: "move", pointers: [{ left: 80, top: 560 }], modifiers: NO_MODIFIERS },
    { type: "up" },
  ].reduce(({ gesture }, input) => advanceOnUi(gesture, input, scene), { gesture: IDLE });
  expect(toPixelBox(outcome.rect)).toEqual([20, 500, 60, 60]);
});

test("fitting a hotspot plays one haptic", async () => {
  await renderEditor();
  await dragFinger([100, 520], [100, 520]);
  await screen.findByRole("button", { name: "Done" });
  expect(playedHaptics).toEqual(["light"]);
});

test("an edge that snaps plays one haptic", async () => {
  await renderEditor();
  await sendTouches("down", [250, 100]);
  for (const x of [340, 385, 387]) await sendTouches("move", [x, 160]);
  expect(playedHaptics).toEqual(["selection"]);
});

test("a long press inside a prototype plays no haptic", async () => {
  await renderEditor();
  await pressControl("button", "Play from here");
  await layOutStage();

  touchSurface([0.5, 0.5]);

  await waitForElementToBeRemoved(() => screen.queryByTestId("play-surface"));
  expect(playedHaptics).toEqual([]);
});
