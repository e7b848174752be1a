import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import type { Transition } from "@taptrail/protocol/transitions";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";
import { formatCount, formatSeconds } from "../text/format";
import { opensScreen, OVERLAY_LABELS, TRIGGER_LABELS, usesTransition } from "./interaction-labels";
import { isShared, listSharedScreenIds } from "./sharing";

export const TRANSITION_LABELS: Record<Transition, string> = {
  push: "Push",
  "slide-left": "Slide left",
  "slide-right": "Slide right",
  "slide-up": "Slide up",
  fade: "Fade",
  none: "None",
};

/** The value of `field` if all of `hotspots` have the same one. */
export function getCommonValue<Field extends keyof Hotspot>(
  hotspots: readonly Hotspot[],
  field: Field,
): Hotspot[Field] | undefined {
  const value = hotspots[0]?.[field];
  return hotspots.every((hotspot) => hotspot[field] === value) ? value : undefined;
}

function getMotionLabel(hotspot: Hotspot): string {
  if (usesTransition(hotspot)) return TRANSITION_LABELS[hotspot.transition];
  return hotspot.isOverlay ? OVERLAY_LABELS[hotspot.overlayKind] : TRIGGER_LABELS[hotspot.trigger];
}

/** "Push, 300 ms", "Dialog, 300 ms" or "Swipe left, 300 ms". */
export function describeTransition(hotspots: readonly Hotspot[]): string {
  const [label, otherLabel] = new Set(hotspots.map(getMotionLabel));
  const durationMs = getCommonValue(hotspots, "durationMs");
  if (label === TRANSITION_LABELS.none && !otherLabel) return "No transition";
  return otherLabel || !durationMs ? "Mixed transitions" : `${label}, ${durationMs} ms`;
}

/** How a linked hotspot acts, such as ["Hover", "Menu, 300 ms"]. */
export function listInteractionDetails(hotspot: Hotspot): string[] {
  const { trigger, targetType, isOverlay, overlayKind, keepInView } = hotspot;
  const isLink = opensScreen(hotspot);
  const isSwipeMotion = isLink && !isOverlay && isSwipeTrigger(trigger);
  return [
    targetType === "toggle" && "Toggle",
    targetType === "input" && isLink && "Text field, on Enter",
    targetType !== "input" && trigger !== "tap" && !isSwipeMotion && TRIGGER_LABELS[trigger],
    isLink && describeTransition([hotspot]),
    isLink && isOverlay && overlayKind === "full" && OVERLAY_LABELS.full,
    keepInView && "Kept in view",
  ].filter((detail) => detail !== false);
}

/** "Shared on 25 screens". */
export function describeSharing(view: ProjectView, hotspots: readonly Hotspot[]): string {
  return `Shared on ${formatCount(listSharedScreenIds(view, hotspots).length, "screen")}`;
}

/** "“Check out” to Delivery", or `targetName` alone for a hotspot whose label is missing or repeats it. */
export function prefixLabel({ label, targetType }: Hotspot, targetName: string): string {
  if (label === null || label === targetName) return targetName;
  const isLink = targetType === "url" || (targetType === "screen" && targetName !== "Unlinked");
  return `“${label}”${isLink ? " to" : ":"} ${targetName}`;
}

/** The accessible name of a hotspot on the canvas. */
export function describeHotspot(view: ProjectView, hotspot: Hotspot): string {
  if (isUnlinked(hotspot, view.screensById))
    return hotspot.label ? `Unlinked hotspot: “${hotspot.label}”` : "Unlinked hotspot";
  const noun = isShared(view, hotspot) ? "Shared hotspot" : "Hotspot";
  const name = `${noun}: ${prefixLabel(hotspot, getHotspotTargetName(view, hotspot))}`;
  return hotspot.needsCheck ? `${name}, button not found` : name;
}

/** What a hotspot does besides going to its target, such as "Fade, 300 ms · Overlay". */
export function describeHotspotOptions(view: ProjectView, hotspot: Hotspot): string {
  const isLinked = !isUnlinked(hotspot, view.screensById);
  return [
    ...(isLinked ? listInteractionDetails(hotspot) : []),
    isLinked && opensScreen(hotspot) && hotspot.keepScroll && "Keeps scroll position",
    isShared(view, hotspot) && describeSharing(view, [hotspot]),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "After 2 s, to Home". */
export function describeTimer(view: ProjectView, screen: Screen): string {
  const { timerMs, timerTargetId, isLoading } = screen;
  if (timerMs === null) return isLoading ? "Loading, with no timer" : "None";
  const target = view.screensById.get(timerTargetId ?? "");
  return `After ${formatSeconds(timerMs)}, ${target ? `to ${target.name}` : "unlinked"}`;
}
