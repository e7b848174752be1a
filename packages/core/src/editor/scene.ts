"worklet";

import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { CanvasLayout } from "./camera";
import type { CanvasRect } from "../geometry/canvas-space";

/** What a drag on the picture does. */
export type Tool = "draw" | "select" | "pan";

/** Everything on the canvas at one instant. Gestures read it anew for each pointer event. */
export interface Scene {
  screen: Screen;
  hotspots: readonly Hotspot[];
  selection: readonly Hotspot[];
  /** The boxes detected in the image, smallest first. */
  elements: readonly Rect[];
  layout: CanvasLayout;
  /** The image's rectangle on the canvas. */
  frame: CanvasRect;
  tool: Tool;
  isTouch: boolean;
  isReadOnly: boolean;
}

export interface Modifiers {
  /** Extends the selection, and locks a move to one axis. */
  shift: boolean;
  /** Moves a copy. */
  alt: boolean;
  /** Ctrl or Cmd: draws over existing hotspots, and turns snapping off. */
  mod: boolean;
  /** The space bar or the middle button. */
  pan: boolean;
}

export const NO_MODIFIERS: Modifiers = { shift: false, alt: false, mod: false, pan: false };

export function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export function includesId(rows: readonly { id: string }[], id: string): boolean {
  return rows.some((row) => row.id === id);
}

/** The hotspot that shows resize handles. */
export function findResizableHotspot({ selection, tool, isReadOnly }: Scene): Hotspot | undefined {
  return selection.length === 1 && tool !== "select" && !isReadOnly ? selection[0] : undefined;
}
