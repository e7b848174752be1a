import { findScreen, type Prototype, type PrototypeScreen } from "./prototype";

function listTargetIds({ timer, hotspots }: PrototypeScreen): string[] {
  const targetIds = hotspots.flatMap(({ target }) =>
    target.type === "screen" ? target.screenId : [],
  );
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
