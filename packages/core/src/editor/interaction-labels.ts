import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { isSwipeTrigger, type OverlayKind, type Trigger } from "@taptrail/protocol/interactions";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";

export const TRIGGER_LABELS: Record<Trigger, string> = {
  tap: "Tap",
  "swipe-left": "Swipe left",
  "swipe-right": "Swipe right",
  hover: "Hover",
};

export const OVERLAY_LABELS: Record<OverlayKind, string> = {
  dialog: "Dialog",
  sheet: "Sheet",
  "drawer-left": "Left drawer",
  "drawer-right": "Right drawer",
  menu: "Menu",
  toast: "Toast",
  full: "Overlay",
};

/** True for a link to a screen, and for a text field whose Enter opens one. */
export function opensScreen({ targetType, targetId }: Hotspot): boolean {
  return targetType === "screen" || (targetType === "input" && targetId !== null);
}

/** False for a swipe and for an overlay kind, which have their own motion. */
export function usesTransition({ trigger, isOverlay, overlayKind }: Hotspot): boolean {
  return isOverlay ? overlayKind === "full" : !isSwipeTrigger(trigger);
}

const TRIGGER_PREFIXES: Record<Trigger, string> = {
  tap: "",
  "swipe-left": "← ",
  "swipe-right": "→ ",
  hover: "Hover: ",
};

/** The short text on a hotspot in the editor. */
export function getCanvasLabel(view: ProjectView, hotspot: Hotspot): string {
  const targetName = getHotspotTargetName(view, hotspot);
  if (isUnlinked(hotspot, view.screensById)) return targetName;
  if (hotspot.targetType === "input") return "Text field";
  return (
    TRIGGER_PREFIXES[hotspot.trigger] + (hotspot.targetType === "toggle" ? "Toggle" : targetName)
  );
}
