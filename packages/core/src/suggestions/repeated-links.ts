import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { groupBy } from "../collections/group-by";
import { transferRect } from "../geometry/anchor";
import { getIntersectionOverUnion } from "../image-analysis/box-math";
import type { LabelLink } from "./label-links";
import type { SuggestedLink, Suggestion } from "./suggestion";

const MIN_COLUMN_OVERLAP = 0.4;

/** Gives the copies of one control that are at one position the same `shareKey` and rectangle. */
function shareAlignedLinks(links: readonly SuggestedLink[]): SuggestedLink[] {
  return [...groupBy(links, ({ key, target }) => `${key}/${target?.id}`)].flatMap(
    ([controlKey, copies]) => {
      const sources: SuggestedLink[] = [];
      return copies.map((link) => {
        const getRect = (source: SuggestedLink): Rect =>
          transferRect(source, { source: source.screen, target: link.screen, anchor: "top" });
        const source = sources.find(
          (other) =>
            other.screen !== link.screen && getIntersectionOverUnion(getRect(other), link) > 0.7,
        );
        if (!source) sources.push(link);
        const shareKey = `${controlKey}/${sources.indexOf(source ?? link)}`;
        return { ...link, ...getRect(source ?? link), shareKey };
      });
    },
  );
}

/** Separates the links with one label that are different controls, such as a list's row and a tab. */
function groupByColumn(links: readonly LabelLink[]): LabelLink[][] {
  const getColumn = ({ x, w }: Rect): Rect => ({ x, y: 0, w, h: 1 });
  const groups: [LabelLink, ...LabelLink[]][] = [];
  for (const link of links) {
    const group = groups.find(
      ([first]) =>
        !link.target ||
        getIntersectionOverUnion(getColumn(first), getColumn(link)) >= MIN_COLUMN_OVERLAP,
    );
    if (group) group.push(link);
    else groups.push([link]);
  }
  return groups;
}

/** A control that several screens repeat is one suggestion. */
export function mergeRepeatedLinks(links: readonly LabelLink[]): Suggestion[] {
  const groups = groupBy(
    links,
    ({ key, target, isConfident }) => `${key}/${target?.id ?? "back"}/${isConfident}`,
  );
  return [...groups].flatMap(([groupKey, group]) => {
    const [{ kind, isConfident }] = group;
    return groupByColumn(group).map((copies, index) => ({
      id: `${groupKey}/${index}`,
      kind,
      isConfident,
      links: shareAlignedLinks(copies),
      bars: [],
    }));
  });
}
