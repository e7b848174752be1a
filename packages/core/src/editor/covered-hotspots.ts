import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";

const MIN_CONFLICT_FRACTION = 0.5;
const MIN_COVERED_FRACTION = 0.8;

/** True when two hotspots of one screen respond to the same gesture on the same control. */
export function areInConflict(first: Hotspot, second: Hotspot): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return (
    first.trigger === second.trigger &&
    first.keepInView === second.keepInView &&
    getArea(getOverlap(first, second)) >= MIN_CONFLICT_FRACTION * smallerArea
  );
}

/** Play prefers a screen's own hotspot to a shared one, and otherwise the smaller one. */
function isCoveredBy(hotspot: Hotspot, other: Hotspot): boolean {
  if (!areInConflict(hotspot, other)) return false;
  if ((hotspot.sharedId === null) !== (other.sharedId === null)) return other.sharedId === null;
  return (
    getArea(other) <= getArea(hotspot) &&
    getArea(getOverlap(hotspot, other)) >= MIN_COVERED_FRACTION * getArea(hotspot)
  );
}

/** Those of one screen's `hotspots` whose taps go to another hotspot in Play. */
export function listCoveredHotspots(hotspots: readonly Hotspot[]): Hotspot[] {
  const coveredHotspots = new Set<Hotspot>();
  // A sweep from the top compares only hotspots that overlap vertically.
  let activeHotspots: Hotspot[] = [];
  for (const hotspot of [...hotspots].sort((first, second) => first.y - second.y)) {
    activeHotspots = activeHotspots.filter(({ y, h }) => y + h > hotspot.y);
    for (const other of activeHotspots) {
      if (isCoveredBy(hotspot, other)) coveredHotspots.add(hotspot);
      else if (isCoveredBy(other, hotspot)) coveredHotspots.add(other);
    }
    if (!coveredHotspots.has(hotspot)) activeHotspots.push(hotspot);
  }
  return [...coveredHotspots];
}
