import { findLiveRow } from "../documents/document";
import { getHotspotTargetName, type ProjectView } from "../documents/project-view";
import { formatEndpoint } from "./endpoint";
import { listCalls, type Call } from "./pins";

export interface CallLogEntry {
  /** The index of the tap in `tappedHotspotIds`. */
  tapIndex: number;
  /** Such as "Explore → Cabin". */
  title: string;
  calls: Call[];
}

/** One entry for each tap on a hotspot that has calls, oldest first. */
export function buildCallLog(
  view: ProjectView,
  tappedHotspotIds: readonly string[],
): CallLogEntry[] {
  return tappedHotspotIds.flatMap((hotspotId, tapIndex) => {
    const hotspot = findLiveRow(view.tables.hotspot, hotspotId);
    const screen = hotspot && view.screensById.get(hotspot.screenId);
    if (!screen) return [];
    const calls = listCalls(view, { screenId: screen.id, hotspot });
    const title = `${screen.name} → ${getHotspotTargetName(view, hotspot)}`;
    return calls.length > 0 ? { tapIndex, title, calls } : [];
  });
}

/** The log as a numbered Markdown list. */
export function formatCallLog(entries: readonly CallLogEntry[]): string {
  return entries
    .flatMap(({ title, calls }, index) => [
      `${index + 1}. ${title}`,
      ...calls.map(({ endpoint }) => `    - ${formatEndpoint(endpoint)}`),
    ])
    .join("\n");
}
