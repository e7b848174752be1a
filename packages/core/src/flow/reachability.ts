import type { ProjectView } from "../documents/project-view";
import { isToggleLink, listOutgoingLinks, type FlowLink } from "./links";

/**
 * A breadth-first search from `startId`. Maps each reachable screen id, nearest first, to the
 * link that first reached it; `startId` maps to null. The screens that only toggles use come last.
 */
export function findReachableScreens(
  view: ProjectView,
  startId: string | null,
): Map<string, FlowLink | null> {
  const incomingLinks = new Map<string, FlowLink | null>();
  if (startId !== null && view.screensById.has(startId)) incomingLinks.set(startId, null);
  const toggleLinks: FlowLink[] = [];
  // A Map iterator also visits the keys that are inserted during the iteration.
  for (const screenId of incomingLinks.keys()) {
    for (const link of listOutgoingLinks(view, screenId)) {
      if (isToggleLink(link)) toggleLinks.push(link);
      else if (!incomingLinks.has(link.targetId)) incomingLinks.set(link.targetId, link);
    }
  }
  for (const link of toggleLinks) {
    if (!incomingLinks.has(link.targetId)) incomingLinks.set(link.targetId, link);
  }
  return incomingLinks;
}
