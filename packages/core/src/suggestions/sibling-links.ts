import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { groupBy } from "../collections/group-by";
import type { LabelLink } from "./label-links";
import { hasVerb } from "./label-match";

const MIN_INDEX_LENGTH = 5;

/**
 * The screens that one index lists, such as the pages of Settings, return to it by their back arrows.
 * On one of them, the bare name of another is usually a heading or an option, so it becomes less sure.
 */
export function demoteSiblingLinks(links: LabelLink[], readings: ScreenReadings): LabelLink[] {
  const contentLinks = links.filter(
    (link) => link.isConfident && link.target && !link.isSidebarItem,
  );
  const indexByEntry = new Map<Screen | null, Screen>();
  const indexes = [...groupBy(contentLinks, ({ screen }) => screen)]
    .filter(([, entries]) => entries.length >= MIN_INDEX_LENGTH)
    .sort(([, first], [, second]) => first.length - second.length);
  for (const [index, entries] of indexes)
    for (const { target } of entries) indexByEntry.set(target, index);

  function isSiblingLink({ screen, target, label }: LabelLink): boolean {
    const index = indexByEntry.get(target);
    const hasBackArrow = readings.get(screen.imageKey)?.icons.some(({ kind }) => kind === "back");
    return !!index && !!hasBackArrow && indexByEntry.get(screen) === index && !hasVerb(label ?? "");
  }

  return links.map((link) => (isSiblingLink(link) ? { ...link, isConfident: false } : link));
}
