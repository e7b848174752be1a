"worklet";

import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "../../geometry/rect";
import type { Bar } from "../bars";
import type { CanvasPoint, CanvasRect } from "../../geometry/canvas-space";
import type { PressTarget, ResizeHandle } from "../press-target";
import type { Modifiers } from "../scene";
import type { Axis, Guide } from "../snapping";

export interface Pressing {
  name: "pressing";
  pointer: CanvasPoint;
  target: PressTarget;
  modifiers: Modifiers;
}

interface DragBase {
  /** In image fractions, so that the camera can move during the drag. */
  origin: Point;
  pointer: CanvasPoint;
  modifiers: Modifiers;
  guides: Guide[];
  /** Where the press began, for as long as the drag may still turn out to be a scroll. */
  swipeStart: CanvasPoint | null;
}

/** A drag that previews its result. Nothing is written until the pointer is released. */
export type Drag = DragBase &
  (
    | { name: "drawing"; rect: Rect }
    | { name: "selecting"; rect: Rect; initialIds: string[] }
    | { name: "moving"; originals: readonly Hotspot[]; hotspots: Hotspot[]; isCopy: boolean }
    | { name: "resizing"; original: Hotspot; handle: ResizeHandle; rect: Rect }
    | { name: "sizing-bar"; bar: Bar; initialEdge: number; heightPx: number }
  );

export interface Panning {
  name: "panning";
  pointer: CanvasPoint;
  /** The distance that the image moves on each axis for each point that the pointer moves. */
  ratio: Record<Axis, number>;
  hasMomentum: boolean;
}

export interface Pinching {
  name: "pinching";
  initialPointers: [CanvasPoint, CanvasPoint];
  initialFrame: CanvasRect;
}

export type Gesture = { name: "idle" } | Pressing | Drag | Panning | Pinching;

export const IDLE: Gesture = { name: "idle" };

export function isDrag(gesture: Gesture): gesture is Drag {
  return "origin" in gesture;
}

export type PointerInput =
  | { type: "down" | "move"; pointers: CanvasPoint[]; modifiers: Modifiers }
  | { type: "up" }
  | { type: "cancel" };

/** What a gesture asks the editor to do. */
export type GestureOutcome =
  | { type: "select"; ids: string[] }
  | { type: "fit-element"; point: Point }
  | { type: "create-hotspot"; rect: Rect }
  | { type: "update-rects"; hotspots: Hotspot[] }
  | { type: "copy-hotspots"; hotspots: Hotspot[] }
  | { type: "set-bar"; bar: Bar; heightPx: number }
  | { type: "open-bar-settings" }
  | { type: "move-camera"; frame: CanvasRect };

export interface GestureStep {
  gesture: Gesture;
  outcome?: GestureOutcome;
}
