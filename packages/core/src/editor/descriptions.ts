import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Transition } from "@taptrail/protocol/transitions";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";
import { formatCount, formatSeconds } from "../text/format";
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

/** "Push, 300 ms". */
export function describeTransition(hotspots: readonly Hotspot[]): string {
  const transition = getCommonValue(hotspots, "transition");
  const durationMs = getCommonValue(hotspots, "durationMs");
  if (transition === "none") return "No transition";
  if (!transition || !durationMs) return "Mixed transitions";
  return `${TRANSITION_LABELS[transition]}, ${durationMs} ms`;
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
  const opensScreen = hotspot.targetType === "screen" && !isUnlinked(hotspot, view.screensById);
  return [
    hotspot.needsCheck && "Button not found",
    opensScreen && describeTransition([hotspot]),
    opensScreen && hotspot.isOverlay && "Overlay",
    opensScreen && hotspot.keepScroll && "Keeps scroll position",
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
