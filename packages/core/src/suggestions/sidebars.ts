import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { isInSameRow } from "../geometry/rect-math";
import { resolveViewport } from "../play/viewport";
import { groupBy } from "../collections/group-by";
import { compareColors, findTypicalAppearance } from "./selected-item";
import type { ReadScreen } from "./suggestion";

/** In fractions of the image's width. */
const MAX_ITEM_CENTER = 0.15;
const MAX_ROW_INSET = 0.01;
const MIN_SCREEN_COUNT = 3;

export function isInSidebar(screen: Screen, { x, w }: Rect): boolean {
  return x + w / 2 < MAX_ITEM_CENTER && resolveViewport(null, [screen]).kind !== "phone";
}

/** True when the box of `phrase` starts at the screen's edge, as a sidebar's rows do. */
export function isSidebarRow({ control }: Phrase): boolean {
  return control !== null && control.x < MAX_ROW_INSET;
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
  const soleItems = [...groupBy(selectedItems, ({ screen }) => screen).values()].filter((group) =>
    group.every((item) => isInSameRow(item, group[0])),
  );
  return new Map(soleItems.map(([{ label, screen }]) => [label, screen]));
}
