import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { getHotspotTargetName, isUnlinked, type ProjectView } from "../documents/project-view";
import { listCoveredHotspots } from "../editor/covered-hotspots";
import {
  findTimerTarget,
  isToggleLink,
  listOutgoingLinks,
  opensModelessOverlay,
  type FlowLink,
} from "./links";
import { findReachableScreens } from "./reachability";

type ScreenFindingKind = "unlinked-timer" | "stuck-loading" | "dead-end" | "resized" | "orphan";

/** One line of the Prototype check. */
export type Finding =
  | { kind: "unlinked"; screen: Screen; hotspot: Hotspot; screenCount: number }
  | { kind: "needs-check"; screen: Screen; hotspot: Hotspot; targetName: string }
  | { kind: "covered"; screen: Screen; hotspot: Hotspot; targetName: string }
  | { kind: "timer-loop"; screen: Screen; cycle: Screen[] }
  | { kind: ScreenFindingKind; screen: Screen };

/** A shared hotspot is reported once, because one edit repairs all of its rows. */
function findUnlinkedHotspots(view: ProjectView): Finding[] {
  const findings = new Map<string, Finding & { kind: "unlinked" }>();
  for (const screen of view.screens) {
    for (const hotspot of view.hotspotsByScreenId.get(screen.id) ?? []) {
      if (!isUnlinked(hotspot, view.screensById)) continue;
      const key = hotspot.sharedId ?? hotspot.id;
      const finding = findings.get(key) ?? { kind: "unlinked", screen, hotspot, screenCount: 0 };
      findings.set(key, { ...finding, screenCount: finding.screenCount + 1 });
    }
  }
  return [...findings.values()];
}

/** Each row of a shared hotspot is reported, because each screen's image needs its own look. */
function findHotspotsToCheck(view: ProjectView): Finding[] {
  return view.screens.flatMap((screen) =>
    (view.hotspotsByScreenId.get(screen.id) ?? [])
      .filter((hotspot) => hotspot.needsCheck)
      .map((hotspot): Finding => ({
        kind: "needs-check",
        screen,
        hotspot,
        targetName: getHotspotTargetName(view, hotspot),
      })),
  );
}

function findCoveredHotspots(view: ProjectView): Finding[] {
  return view.screens.flatMap((screen) =>
    listCoveredHotspots(view.hotspotsByScreenId.get(screen.id) ?? []).map((hotspot): Finding => ({
      kind: "covered",
      screen,
      hotspot,
      targetName: getHotspotTargetName(view, hotspot),
    })),
  );
}

/** Each screen has at most one timer, so a walk that returns to its own path has found a cycle. */
function findTimerLoops(view: ProjectView): Finding[] {
  const findings: Finding[] = [];
  const visitedScreens = new Set<Screen>();
  for (const firstScreen of view.screens) {
    const path: Screen[] = [];
    let screen: Screen | undefined = firstScreen;
    while (screen && !visitedScreens.has(screen)) {
      visitedScreens.add(screen);
      path.push(screen);
      screen = findTimerTarget(view, screen);
    }
    if (screen && path.includes(screen))
      findings.push({ kind: "timer-loop", screen, cycle: path.slice(path.indexOf(screen)) });
  }
  return findings;
}

/** A modeless overlay leads on only through links of its own. */
function leadsOnward(view: ProjectView, { hotspot, targetId }: FlowLink): boolean {
  return !opensModelessOverlay(hotspot) || listOutgoingLinks(view, targetId).length > 0;
}

/** Opened screens that have no link, no usable Back, and are not only ever shown as an overlay. */
function findDeadEndIds(view: ProjectView, reachableIds: string[]): Set<string> {
  const links = reachableIds
    .flatMap((id) => listOutgoingLinks(view, id))
    .filter((link) => !isToggleLink(link));
  const sourceIds = new Set(
    links.filter((link) => leadsOnward(view, link)).map((link) => link.sourceId),
  );
  const targetIds = new Set(
    links.filter((link) => !link.hotspot?.isOverlay).map((link) => link.targetId),
  );
  const hasBack = (id: string): boolean =>
    (view.hotspotsByScreenId.get(id) ?? []).some((hotspot) => hotspot.targetType === "back");
  const isDeadEnd = (id: string): boolean =>
    id === view.project.startScreenId ? view.screens.length > 1 : targetIds.has(id) && !hasBack(id);
  return new Set(reachableIds.filter((id) => !sourceIds.has(id) && isDeadEnd(id)));
}

/** Lists what would stop or confuse someone playing the prototype, grouped by kind. */
export function checkPrototype(view: ProjectView): Finding[] {
  const reachableScreens = findReachableScreens(view, view.project.startScreenId);
  const openedIds = [...reachableScreens.keys()].filter(
    (id) => !isToggleLink(reachableScreens.get(id)),
  );
  const deadEndIds = findDeadEndIds(view, openedIds);
  const findScreens = (
    kind: ScreenFindingKind,
    predicate: (screen: Screen) => boolean,
  ): Finding[] => view.screens.filter(predicate).map((screen) => ({ kind, screen }));
  const isStuckLoading = (screen: Screen): boolean =>
    screen.isLoading && listOutgoingLinks(view, screen.id).length === 0;
  const hasUnlinkedTimer = (screen: Screen): boolean =>
    screen.timerMs !== null && !findTimerTarget(view, screen);

  return [
    ...findHotspotsToCheck(view),
    ...findUnlinkedHotspots(view),
    ...findCoveredHotspots(view),
    ...findScreens(
      "unlinked-timer",
      (screen) => hasUnlinkedTimer(screen) && !isStuckLoading(screen),
    ),
    ...findScreens("stuck-loading", isStuckLoading),
    ...findTimerLoops(view),
    ...findScreens("dead-end", (screen) => deadEndIds.has(screen.id) && !screen.isLoading),
    ...findScreens("resized", (screen) => screen.isResized),
    ...findScreens("orphan", (screen) => !reachableScreens.has(screen.id)),
  ];
}
