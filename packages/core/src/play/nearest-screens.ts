import { omitModeless, type PlayHistory } from "./history";
import { findScreen, getTargetScreenId, type Prototype, type PrototypeScreen } from "./prototype";

const PRELOAD_SCREEN_COUNT = 10;

export function listTargetIds({ timer, hotspots }: PrototypeScreen): string[] {
  const targetIds = hotspots.flatMap((hotspot) => getTargetScreenId(hotspot) ?? []);
  return timer ? [timer.targetId, ...targetIds] : targetIds;
}

/** Up to `maxCount` screens that can be reached from `origin`, by the number of links to them. */
export function listNearestScreens(
  prototype: Prototype,
  origin: PrototypeScreen,
  maxCount: number,
): PrototypeScreen[] {
  // A Set's iterator also visits what is added during the loop, which makes this breadth-first.
  const screens = new Set([origin]);
  for (const screen of screens) {
    if (screens.size > maxCount) break;
    for (const targetId of listTargetIds(screen))
      screens.add(findScreen(prototype, targetId) ?? origin);
  }
  return [...screens].slice(1, maxCount + 1);
}

/** The current screen, the one that Back shows and the nearest ones ahead. The count is bounded. */
export function listScreensToPreload(
  prototype: Prototype,
  history: PlayHistory,
): PrototypeScreen[] {
  const visits = omitModeless(history);
  const current = findScreen(prototype, visits.at(-1)?.screenId);
  if (!current) return [];
  const previous = findScreen(prototype, visits.at(-2)?.screenId) ?? current;
  const nearest = listNearestScreens(prototype, current, PRELOAD_SCREEN_COUNT);
  return [...new Set([current, previous, ...nearest])].filter(
    ({ placeholder }) => placeholder !== null,
  );
}
