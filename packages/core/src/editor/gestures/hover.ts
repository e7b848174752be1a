import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { CanvasPoint } from "../../geometry/canvas-space";
import { findElementAt } from "../elements";
import type { ResizeHandle } from "../press-target";
import type { Modifiers, Scene } from "../scene";
import { createPress } from "./advance-gesture";
import { startDrag } from "./drag";
import type { Gesture, Pressing } from "./gesture";
import { resolveTap } from "./tap";

interface Hover {
  /** A CSS cursor. */
  cursor: string;
  /** The hotspot that a click would select, or the element that it would fit. */
  hoveredRect: Rect | null;
}

function getResizeCursor({ x, y }: ResizeHandle): string {
  if (x === 0) return "ns-resize";
  if (y === 0) return "ew-resize";
  return x === y ? "nwse-resize" : "nesw-resize";
}

function getCursor(gesture: Gesture, scene: Scene): string {
  switch (gesture.name) {
    case "pressing":
      return getCursor(startDrag(gesture, scene), scene);
    case "drawing":
      return "crosshair";
    case "moving":
      return gesture.isCopy ? "copy" : "move";
    case "resizing":
      return getResizeCursor(gesture.handle);
    case "sizing-bar":
      return "row-resize";
    case "panning":
      return "grab";
    default:
      return "default";
  }
}

function findHoveredRect(press: Pressing, scene: Scene): Rect | undefined {
  if (press.target.type === "hotspot") return press.target.hotspot;
  const outcome = resolveTap(press, scene);
  return outcome?.type === "fit-element" ? findElementAt(scene.elements, outcome.point) : undefined;
}

/** The feedback for a mouse at `pointer`: what `gesture` is doing, or what a press would do. */
export function describeHover(
  gesture: Gesture,
  pointer: CanvasPoint,
  modifiers: Modifiers,
  scene: Scene,
): Hover {
  if (gesture.name !== "idle") return { cursor: getCursor(gesture, scene), hoveredRect: null };
  const press = createPress(pointer, modifiers, scene);
  return { cursor: getCursor(press, scene), hoveredRect: findHoveredRect(press, scene) ?? null };
}
