import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { memoizeByIdentity } from "../documents/row-index";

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

/** A toast or a hovered overlay leaves the screen beneath it active, and closes by itself. */
export function opensModelessOverlay(hotspot: Hotspot | null): boolean {
  if (!hotspot?.isOverlay) return false;
  return hotspot.overlayKind === "toast" || hotspot.trigger === "hover";
}

/** The screens that only toggles and modeless overlays show. Play never follows their timers. */
const getInactiveScreenIds = memoizeByIdentity((view: ProjectView): Set<string | null> => {
  const inactiveIds = new Set<string | null>();
  const activeIds = [view.project.startScreenId];
  for (const screen of view.screens) {
    for (const hotspot of view.hotspotsByScreenId.get(screen.id) ?? []) {
      if (hotspot.targetType === "toggle" || opensModelessOverlay(hotspot))
        inactiveIds.add(hotspot.targetId);
      else activeIds.push(hotspot.targetId);
    }
    if (screen.timerMs !== null) activeIds.push(screen.timerTargetId);
  }
  for (const id of activeIds) inactiveIds.delete(id);
  return inactiveIds;
});

/** The live screen that the timer of `screen` advances to. */
export function findTimerTarget(view: ProjectView, screen: Screen): Screen | undefined {
  if (screen.timerMs === null || screen.timerTargetId === null) return undefined;
  return view.screensById.get(screen.timerTargetId);
}

/** The target of a timer that Play follows. */
export function findActiveTimerTarget(view: ProjectView, screen: Screen): Screen | undefined {
  const target = findTimerTarget(view, screen);
  return target && !getInactiveScreenIds(view).has(screen.id) ? target : undefined;
}

/** The links to other screens: the timer first, then hotspots in reading order. */
export function listOutgoingLinks(view: ProjectView, sourceId: string): FlowLink[] {
  const screen = view.screensById.get(sourceId);
  const timerTarget = screen && findActiveTimerTarget(view, screen);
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
