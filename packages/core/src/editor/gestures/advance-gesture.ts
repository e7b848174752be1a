"worklet";

import { panFrame, zoomFrame } from "../../camera/frame";
import { getDistance, type CanvasPoint } from "../../geometry/canvas-space";
import { getCameraLimits } from "../camera";
import { findPressTarget } from "../press-target";
import type { Modifiers, Scene } from "../scene";
import { finishDrag, startDrag, updateDrag } from "./drag";
import {
  IDLE,
  isDrag,
  type Gesture,
  type GestureStep,
  type Panning,
  type Pinching,
  type PointerInput,
  type Pressing,
} from "./gesture";
import { resolveSwipe } from "./swipe";
import { resolveTap } from "./tap";

/** How far a pointer moves, in canvas points, before its press is a drag. */
const DRAG_THRESHOLD = { touch: 8, mouse: 3 };

export function createPress(pointer: CanvasPoint, modifiers: Modifiers, scene: Scene): Pressing {
  const target = findPressTarget(scene, pointer, modifiers);
  return { name: "pressing", pointer, modifiers, target };
}

function getMidpoint(first: CanvasPoint, second: CanvasPoint): CanvasPoint {
  return { left: (first.left + second.left) / 2, top: (first.top + second.top) / 2 };
}

function updatePinch(
  pinch: Pinching,
  pointers: [CanvasPoint, CanvasPoint],
  { layout }: Scene,
): GestureStep {
  const initialFocus = getMidpoint(...pinch.initialPointers);
  const focus = getMidpoint(...pointers);
  const factor = getDistance(...pointers) / Math.max(getDistance(...pinch.initialPointers), 1);
  const zoomedFrame = zoomFrame(pinch.initialFrame, factor, initialFocus, getCameraLimits(layout));
  const frame = panFrame(zoomedFrame, focus.left - initialFocus.left, focus.top - initialFocus.top);
  return { gesture: pinch, outcome: { type: "move-camera", frame } };
}

function updatePan(pan: Panning, pointer: CanvasPoint, scene: Scene): GestureStep {
  const frame = panFrame(
    scene.frame,
    (pointer.left - pan.pointer.left) * pan.ratio.x,
    (pointer.top - pan.pointer.top) * pan.ratio.y,
  );
  return { gesture: { ...pan, pointer }, outcome: { type: "move-camera", frame } };
}

/** A second finger cancels whatever the first one was doing. */
function handleDown([first, second]: CanvasPoint[], modifiers: Modifiers, scene: Scene): Gesture {
  if (!first) return IDLE;
  if (!second) return createPress(first, modifiers, scene);
  return { name: "pinching", initialPointers: [first, second], initialFrame: scene.frame };
}

function handleMove(
  gesture: Gesture,
  pointers: CanvasPoint[],
  modifiers: Modifiers,
  scene: Scene,
): GestureStep {
  const [first, second] = pointers;
  if (!first) return { gesture };
  switch (gesture.name) {
    case "idle":
      return { gesture };
    case "pressing": {
      const threshold = scene.isTouch ? DRAG_THRESHOLD.touch : DRAG_THRESHOLD.mouse;
      if (getDistance(gesture.pointer, first) < threshold) return { gesture };
      return handleMove(startDrag(gesture, scene), pointers, modifiers, scene);
    }
    case "panning":
      return updatePan(gesture, first, scene);
    case "pinching":
      return second ? updatePinch(gesture, [first, second], scene) : { gesture };
    default: {
      const resolved = resolveSwipe({ ...gesture, pointer: first, modifiers });
      if (resolved.name === "panning") return updatePan(resolved, first, scene);
      return { gesture: updateDrag(resolved, scene) };
    }
  }
}

function handleUp(gesture: Gesture, scene: Scene): GestureStep {
  if (gesture.name === "pressing") return { gesture: IDLE, outcome: resolveTap(gesture, scene) };
  return { gesture: IDLE, outcome: isDrag(gesture) ? finishDrag(gesture, scene) : undefined };
}

/** The gesture state machine. Only `up` yields an edit, so cancelling any state loses nothing. */
export function advanceGesture(gesture: Gesture, input: PointerInput, scene: Scene): GestureStep {
  switch (input.type) {
    case "down":
      return { gesture: handleDown(input.pointers, input.modifiers, scene) };
    case "move":
      return handleMove(gesture, input.pointers, input.modifiers, scene);
    case "up":
      return handleUp(gesture, scene);
    case "cancel":
      return { gesture: IDLE };
  }
}
