import type { Finding } from "@taptrail/core/flow/check";
import { formatCount } from "@taptrail/core/text/format";

export const FINDING_GROUP_TITLES: Record<Finding["kind"], string> = {
  "needs-check": "Buttons not found in a new image",
  unlinked: "Unlinked hotspots",
  covered: "Covered hotspots",
  "unlinked-timer": "Unlinked timers",
  "stuck-loading": "Loading screens with no way on",
  "timer-loop": "Timer loops",
  "dead-end": "Dead ends",
  resized: "Images that changed size",
  orphan: "Not reachable from the start screen",
};

/** What is wrong, and what to do about it. */
export function describeFinding(finding: Finding): string {
  switch (finding.kind) {
    case "needs-check":
      return `Move, keep or delete the hotspot “${finding.hotspot.label ?? finding.targetName}”`;
    case "unlinked": {
      const subject = finding.hotspot.label ? `“${finding.hotspot.label}”` : "A hotspot";
      return finding.screenCount > 1
        ? `${subject} shared on ${formatCount(finding.screenCount, "screen")} needs a target`
        : `${subject} needs a target`;
    }
    case "covered":
      return `Another hotspot takes the taps meant for “${finding.hotspot.label ?? finding.targetName}”`;
    case "unlinked-timer":
      return "Its timer needs a target";
    case "stuck-loading":
      return "Needs a timer to another screen";
    case "timer-loop":
      return finding.cycle.length > 1
        ? `Timers go round ${formatCount(finding.cycle.length, "screen")} and back to this one`
        : "Its timer leads back to itself";
    case "dead-end":
      return "Needs a link onward, or Back";
    case "resized":
      return "Check that its hotspots still line up";
    case "orphan":
      return "Needs a link from a reachable screen";
  }
}
