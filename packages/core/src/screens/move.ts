import type { Edit } from "@taptrail/protocol/edits";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView, ScreenGroup } from "../documents/project-view";

export interface Destination {
  /** Null for the screens that are in no section. */
  sectionId: string | null;
  /** Null for the end of the section. */
  beforeId: string | null;
}

export function getSectionId(group: ScreenGroup): string | null {
  return group.section?.id ?? null;
}

/** The position before the screen at `index` of `group`, or its end. */
export function getDestinationAt(group: ScreenGroup, index: number): Destination {
  return { sectionId: getSectionId(group), beforeId: group.screens[index]?.id ?? null };
}

/** Moves `screens` to `destination`, in the given order. Returns no edits if they are there already. */
export function buildMoveEdits(
  view: ProjectView,
  screens: Screen[],
  { sectionId, beforeId }: Destination,
): Edit[] {
  const movedIds = new Set(screens.map((screen) => screen.id));
  const isStationary = (screen: Screen): boolean => !movedIds.has(screen.id);
  const siblings =
    view.screenGroups.find((group) => getSectionId(group) === sectionId)?.screens ?? [];
  const beforeIndex = siblings.findIndex((screen) => screen.id === beforeId);
  const precedingScreens = siblings
    .slice(0, beforeIndex < 0 ? undefined : beforeIndex)
    .filter(isStationary);
  if (screens.every((screen, index) => siblings[precedingScreens.length + index]?.id === screen.id))
    return [];

  return screens.map((screen, index) => {
    const afterId = (screens[index - 1] ?? precedingScreens.at(-1))?.id ?? null;
    return { op: "update", entity: "screen", id: screen.id, payload: { sectionId, afterId } };
  });
}

/** One position earlier (-1) or later (1) than `screen`, which can be in the adjacent section. */
function findAdjacentDestination(
  view: ProjectView,
  screen: Screen,
  step: -1 | 1,
): Destination | null {
  const groupIndex = view.screenGroups.findIndex((group) => group.screens.includes(screen));
  const group = view.screenGroups[groupIndex];
  if (!group) return null;
  const index = group.screens.indexOf(screen) + step;
  if (group.screens[index]) return getDestinationAt(group, step < 0 ? index : index + 1);
  const adjacentGroup = view.screenGroups[groupIndex + step];
  if (!adjacentGroup) return null;
  return getDestinationAt(adjacentGroup, step < 0 ? adjacentGroup.screens.length : 0);
}

/** Moves `screens`, which are in project order, one position earlier (-1) or later (1). */
export function buildStepEdits(view: ProjectView, screens: Screen[], step: -1 | 1): Edit[] {
  const leadingScreen = screens.at(step < 0 ? 0 : -1);
  const destination = leadingScreen && findAdjacentDestination(view, leadingScreen, step);
  return destination ? buildMoveEdits(view, screens, destination) : [];
}
