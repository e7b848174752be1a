import type { GoalRoute } from "@taptrail/protocol/sessions";
import { getLinkedScreenId, type Prototype, type PrototypeScreen } from "../play/prototype";

interface RouteEntry {
  screen: PrototypeScreen;
  isOverlay: boolean;
}

function listLinks({ hotspots }: PrototypeScreen): { targetId: string; isOverlay: boolean }[] {
  return hotspots.flatMap((hotspot) => {
    const targetId = getLinkedScreenId(hotspot);
    return targetId ? { targetId, isOverlay: hotspot.isOverlay } : [];
  });
}

function leadsTo(source: PrototypeScreen, { id }: PrototypeScreen): boolean {
  return source.timer?.targetId === id || listLinks(source).some((link) => link.targetId === id);
}

/** Keeps an overlay only when the path went on through one of its links, or ended on it. */
function removeClosedOverlays(path: PrototypeScreen[]): PrototypeScreen[] {
  const route: RouteEntry[] = [];
  let baseIndex = 0;
  for (const screen of path) {
    const visibleEntries = route.slice(baseIndex).reverse();
    const openEntry = visibleEntries.find((entry) => entry.screen === screen);
    const source = openEntry ?? visibleEntries.find((entry) => leadsTo(entry.screen, screen));
    if (source) route.length = route.lastIndexOf(source) + 1;
    if (openEntry) continue;
    const links = source ? listLinks(source.screen) : [];
    const isOverlay = links.some((link) => link.targetId === screen.id && link.isOverlay);
    if (!isOverlay) baseIndex = route.length;
    route.push({ screen, isOverlay });
  }
  return route.map((entry) => entry.screen);
}

function indexSources(
  screens: PrototypeScreen[],
  listTargetIds: (screen: PrototypeScreen) => string[],
): Map<string, string[]> {
  const sourceIds = new Map<string, string[]>(screens.map(({ id }) => [id, []]));
  for (const screen of screens)
    for (const targetId of listTargetIds(screen)) sourceIds.get(targetId)?.push(screen.id);
  return sourceIds;
}

/** The fewest links from each screen to `goalId`. A timer is no link. */
function measureDistances({ screens }: Prototype, goalId: string): Map<string, number> {
  const timerSources = indexSources(screens, ({ timer }) => (timer ? [timer.targetId] : []));
  const linkSources = indexSources(screens, (screen) =>
    listLinks(screen).map((link) => link.targetId),
  );
  const distances = new Map<string, number>();
  let frontier = new Set([goalId]);
  for (let distance = 0; frontier.size > 0; distance++) {
    const nextFrontier = new Set<string>();
    // A Set's iterator also visits what is added during the loop.
    for (const id of frontier) {
      if (distances.has(id)) continue;
      distances.set(id, distance);
      for (const sourceId of timerSources.get(id) ?? []) frontier.add(sourceId);
      for (const sourceId of linkSources.get(id) ?? []) nextFrontier.add(sourceId);
    }
    frontier = nextFrontier;
  }
  return distances;
}

/** True when waiting on `source` would show `targetId`, so that skipping ahead is no detour. */
function isReachedByTimers(
  screensById: Map<string, PrototypeScreen>,
  source: PrototypeScreen,
  targetId: string,
): boolean {
  const reachedIds = new Set([source.id]);
  for (const id of reachedIds) reachedIds.add(screensById.get(id)?.timer?.targetId ?? id);
  return reachedIds.has(targetId);
}

/**
 * A route is direct when it is a shortest one to the goal that it reached: every link brings it
 * nearer. `screenIndexes` ends at that goal.
 */
export function classifyRoute(prototype: Prototype, screenIndexes: number[]): GoalRoute {
  const screensById = new Map(prototype.screens.map((screen) => [screen.id, screen]));
  const path = screenIndexes.flatMap((index) => prototype.screens[index] ?? []);
  const route = removeClosedOverlays(path);
  const distances = measureDistances(prototype, route.at(-1)?.id ?? "");
  const getDistance = ({ id }: PrototypeScreen): number => distances.get(id) ?? Infinity;
  const isDirect = route.every((screen, index) => {
    const next = route[index + 1];
    if (!next || getDistance(next) < getDistance(screen)) return true;
    return isReachedByTimers(screensById, screen, next.id);
  });
  return isDirect ? "direct" : "indirect";
}
