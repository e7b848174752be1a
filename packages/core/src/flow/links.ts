import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";

/** A directed edge between two live screens. */
export interface FlowLink {
  sourceId: string;
  targetId: string;
  /** Null for the source screen's timer. */
  hotspot: Hotspot | null;
}

/** A toggle borrows pixels from its target, and never opens it. */
export function isToggleLink(link: FlowLink | null | undefined): boolean {
  return link?.hotspot?.targetType === "toggle";
}

/** The live screen that the timer of `screen` advances to. */
export function findTimerTarget(view: ProjectView, screen: Screen): Screen | undefined {
  if (screen.timerMs === null || screen.timerTargetId === null) return undefined;
  return view.screensById.get(screen.timerTargetId);
}

/** The links to other screens: the timer first, then hotspots in reading order. */
export function listOutgoingLinks(view: ProjectView, sourceId: string): FlowLink[] {
  const screen = view.screensById.get(sourceId);
  const timerTarget = screen && findTimerTarget(view, screen);
  const links: FlowLink[] = timerTarget
    ? [{ sourceId, targetId: timerTarget.id, hotspot: null }]
    : [];
  const hotspots = [...(view.hotspotsByScreenId.get(sourceId) ?? [])].sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
  for (const hotspot of hotspots) {
    const { targetId } = hotspot;
    if (targetId !== null && view.screensById.has(targetId))
      links.push({ sourceId, targetId, hotspot });
  }
  return links.filter((link) => link.targetId !== sourceId);
}
