import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenGroup } from "../documents/project-view";
import { getGroupKey } from "./grid-rows";
import { getSectionId, type Destination } from "./move";

/** One row of the flat list in which screens are reordered by touch. */
export interface ReorderItem {
  key: string;
  group: ScreenGroup;
  /** Null for the header of `group`. */
  screen: Screen | null;
}

export function listReorderItems(groups: ScreenGroup[]): ReorderItem[] {
  return groups.flatMap((group): ReorderItem[] => {
    const screenItems = group.screens.map((screen) => ({ key: screen.id, group, screen }));
    return groups.length > 1
      ? [{ key: getGroupKey(group), group, screen: null }, ...screenItems]
      : screenItems;
  });
}

/** Where the item at `fromIndex` belongs once it has been dropped at `toIndex`. */
export function findDropDestination(
  items: ReorderItem[],
  fromIndex: number,
  toIndex: number,
): Destination | null {
  const otherItems = items.filter((_item, index) => index !== fromIndex);
  const previousItem = otherItems[toIndex - 1];
  const group = (previousItem ?? otherItems[0])?.group;
  if (!group) return null;
  const nextScreen = previousItem ? otherItems[toIndex]?.screen : group.screens[0];
  return { sectionId: getSectionId(group), beforeId: nextScreen?.id ?? null };
}
