import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { resolveViewport } from "../play/viewport";
import { groupBy } from "../collections/group-by";
import { compareColors, findTypicalAppearance } from "./selected-item";
import type { ReadScreen } from "./suggestion";

/** In fractions of the image's width. */
const MAX_ITEM_CENTER = 0.15;
const MIN_SCREEN_COUNT = 3;

export function isInSidebar(screen: Screen, { x, w }: Rect): boolean {
  return x + w / 2 < MAX_ITEM_CENTER && resolveViewport(null, [screen]).kind !== "phone";
}

/** By label, the one screen on which that item of a sidebar is drawn as selected. */
export function findSelectedSidebarItems(screens: readonly ReadScreen[]): Map<string, Screen> {
  const items = screens.flatMap(({ screen, reading }) =>
    reading.phrases.flatMap((phrase) =>
      phrase.control && isInSidebar(screen, phrase)
        ? { ...phrase.control, label: phrase.text, screen }
        : [],
    ),
  );
  const selectedItems = [...groupBy(items, ({ label }) => label).values()].flatMap((copies) => {
    const baseline = findTypicalAppearance(copies);
    if (!baseline || copies.length < MIN_SCREEN_COUNT) return [];
    const emphasizedCopies = copies.filter((copy) => compareColors(copy, baseline) >= 1);
    return emphasizedCopies.length === 1 ? emphasizedCopies : [];
  });
  // With two on one screen, the upper one is the heading of the other's group.
  const soleItems = [...groupBy(selectedItems, ({ screen }) => screen).values()].filter(
    (group) => group.length === 1,
  );
  return new Map(soleItems.map(([{ label, screen }]) => [label, screen]));
}
