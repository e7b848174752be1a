import { createTextMatcher } from "@taptrail/core/text/search";

/** Bounds the palette's rows, so that it needs no virtualization with 2,000 screens. */
const MAX_MATCHES_PER_GROUP = 20;

interface Searchable {
  label: string;
  description?: string;
  /** True for an item that the caller has already matched, by text that is not shown. */
  isMatched?: boolean;
}

interface Group<Item> {
  title: string;
  commands: Item[];
}

/** Lower is better: the whole label, its start, anywhere in it, and last the description. */
function createRanker(query: string): (item: Searchable) => number {
  const isMatch = createTextMatcher(query);
  const prefix = query.trim().toLowerCase();
  return ({ label }) => {
    if (label.toLowerCase() === prefix) return 0;
    if (label.toLowerCase().startsWith(prefix)) return 1;
    return isMatch(label) ? 2 : 3;
  };
}

/** The commands that match `query`. Groups are ordered by their best match, so Enter runs the best. */
export function searchCommands<Item extends Searchable>(
  groups: Group<Item>[],
  query: string,
): Group<Item>[] {
  const isMatch = createTextMatcher(query);
  const getRank = createRanker(query);
  const getBestRank = ({ commands }: Group<Item>): number => Math.min(...commands.map(getRank));
  return groups
    .map(({ title, commands }) => ({
      title,
      commands: commands
        .filter(
          ({ label, description = "", isMatched }) =>
            isMatched || isMatch(`${label} ${description}`),
        )
        .sort((first, second) => getRank(first) - getRank(second))
        .slice(0, MAX_MATCHES_PER_GROUP),
    }))
    .filter(({ commands }) => commands.length > 0)
    .sort((first, second) => getBestRank(first) - getBestRank(second));
}
