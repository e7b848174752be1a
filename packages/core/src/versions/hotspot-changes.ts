import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { listFieldLabels } from "../activity/field-labels";
import { getCenter, type Point, type Size } from "../geometry/rect";
import { joinWords } from "../text/format";
import type { HotspotComparison, ScreenComparison } from "./compare";

/** A fraction of the screen's width: about 2 points on a phone. */
const MIN_VISIBLE_OFFSET = 0.005;

export interface HotspotChange {
  /** `followed` is a move that the server made. `edited` is any change that a user made. */
  kind: "not-found" | "followed" | "edited" | "added" | "removed";
  hotspot: Hotspot;
  /** User-facing text. */
  description: string;
}

/** The centre and size of `hotspot` in screen widths, which compare across scales and heights. */
function measureHotspot(hotspot: Hotspot, screen: Size): Point & Size {
  const ratio = screen.height / screen.width;
  const { x, y } = getCenter(hotspot);
  return { x, y: y * ratio, width: hotspot.w, height: hotspot.h * ratio };
}

function describeMovement(before: Point & Size, after: Point & Size): string | null {
  const hasChanged = (key: "x" | "y" | keyof Size): boolean =>
    Math.abs(after[key] - before[key]) >= MIN_VISIBLE_OFFSET;
  const directions: string[] = [];
  if (hasChanged("y")) directions.push(after.y > before.y ? "down" : "up");
  if (hasChanged("x")) directions.push(after.x > before.x ? "right" : "left");
  if (directions.length > 0) return `Moved ${joinWords(directions)}`;
  return hasChanged("width") || hasChanged("height") ? "Resized" : null;
}

function findChange(
  screen: ScreenComparison,
  { before, after, changedFields }: HotspotComparison,
): Omit<HotspotChange, "hotspot"> | null {
  if (!after || !screen.after) return { kind: "removed", description: "Removed" };
  if (after.needsCheck)
    return { kind: "not-found", description: "Its button wasn't found in the new image." };
  if (!before || !screen.before) return { kind: "added", description: "Added" };

  const movement = describeMovement(
    measureHotspot(before, screen.before),
    measureHotspot(after, screen.after),
  );
  const labels = listFieldLabels(changedFields.filter((field) => field !== "rect"));
  const description = [movement, labels.length > 0 && `Changed the ${joinWords(labels)}`]
    .filter(Boolean)
    .join(" · ");
  if (description === "") return null;
  const isFollowed =
    movement !== null && after.origin !== null && screen.changedFields.includes("image");
  // Until the analysis ends, the position is provisional.
  if (isFollowed && screen.after.isAnalyzing) return null;
  return { kind: isFollowed ? "followed" : "edited", description };
}

/** The differences in a screen's hotspots that a user would notice. */
export function listHotspotChanges(screen: ScreenComparison): HotspotChange[] {
  return screen.hotspots.flatMap((comparison) => {
    const change = findChange(screen, comparison);
    return change ? [{ ...change, hotspot: comparison.row }] : [];
  });
}

export function countHotspotChanges(
  screens: readonly ScreenComparison[],
  kind: HotspotChange["kind"],
): number {
  return screens.flatMap(listHotspotChanges).filter((change) => change.kind === kind).length;
}
