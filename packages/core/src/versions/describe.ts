import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ProjectVersion } from "@taptrail/protocol/versions";
import { listFieldLabels } from "../activity/field-labels";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";
import { prefixLabel } from "../editor/descriptions";
import { countCalendarDays, formatCount, formatTime, joinWords } from "../text/format";
import type { ScreenComparison } from "./compare";
import { countHotspotChanges, listHotspotChanges } from "./hotspot-changes";

export function getVersionTitle({ name, reason }: ProjectVersion): string {
  return name ?? (reason === "restore" ? "Before restore" : "Before update");
}

/** A version's name, or a title that tells it from the others: "Before update, 14:02". */
export function getVersionLabel(version: ProjectVersion, now: number): string {
  if (version.name !== null) return version.name;
  const time = Date.parse(version.createdAt);
  const date = new Date(time).toLocaleDateString("en-GB", { day: "numeric", month: "short" });
  const isToday = countCalendarDays(time, now) === 0;
  return `${getVersionTitle(version)}, ${isToday ? "" : `${date} `}${formatTime(time)}`;
}

export function getAuthorName({ authorName }: ProjectVersion): string {
  return authorName ?? "A former member";
}

/** "The update changed 3 screens and added 1". */
export function describeVersionChanges({ reason, changes, screenCount }: ProjectVersion): string {
  const { changedCount, addedCount, removedCount } = changes;
  const counts = Object.entries({ changed: changedCount, added: addedCount, removed: removedCount })
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => ({
      verb,
      amount: index ? count : formatCount(count, "screen"),
    }));
  if (reason !== "manual") {
    const effects = joinWords(counts.map(({ verb, amount }) => `${verb} ${amount}`));
    return `The ${reason} ${effects || "changed no screens"}`;
  }
  if (addedCount === screenCount && removedCount === 0) return formatCount(screenCount, "screen");
  const differences = joinWords(counts.map(({ verb, amount }) => `${amount} ${verb}`));
  return `${differences || "No screens changed"} since the version before`;
}

/** "“Check out” to Delivery". With no label, "Hotspot to Basket", "Back hotspot" or "Unlinked hotspot". */
export function getHotspotLabel(view: ProjectView, hotspot: Hotspot): string {
  const targetName = getHotspotTargetName(view, hotspot);
  if (hotspot.label === targetName) return `“${targetName}” hotspot`;
  if (hotspot.label) return prefixLabel(hotspot, targetName);
  const isLink = hotspot.targetType === "screen" || hotspot.targetType === "url";
  return isLink && !isUnlinked(hotspot, view.screensById)
    ? `Hotspot to ${targetName}`
    : `${targetName} hotspot`;
}

/** "Changed the image and hotspots". */
export function describeScreenChange(screen: ScreenComparison): string {
  const { before, after, changedFields, hotspots } = screen;
  if (!before || !after) return after ? "Added" : "Removed";
  // A new image rewrites every rectangle, also those that stay in place.
  const hasHotspotChanges = changedFields.includes("image")
    ? listHotspotChanges(screen).length > 0
    : hotspots.some(({ status }) => status !== "unchanged");
  const labels = listFieldLabels([...changedFields, ...(hasHotspotChanges ? ["hotspots"] : [])]);
  return `Changed the ${joinWords(labels) || "settings"}`;
}

/** The lines "9 hotspots followed their buttons." and "1 to check." Empty when neither applies. */
export function describeFollowing(screens: readonly ScreenComparison[]): string {
  const followedCount = countHotspotChanges(screens, "followed");
  const notFoundCount = countHotspotChanges(screens, "not-found");
  const noun = followedCount > 0 ? notFoundCount : formatCount(notFoundCount, "hotspot");
  return [
    followedCount > 0 &&
      formatCount(
        followedCount,
        "hotspot followed its button.",
        "hotspots followed their buttons.",
      ),
    notFoundCount > 0 && `${noun} to check.`,
  ]
    .filter(Boolean)
    .join("\n");
}
