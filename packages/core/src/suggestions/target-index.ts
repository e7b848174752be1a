import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { memoizeByIdentity } from "../documents/row-index";
import { isGenericName } from "../screen-reading/screen-name";
import { groupBy } from "../collections/group-by";
import { listTerms, removePlural } from "./terms";

/** A label and a name or title have the same terms. */
export const EXACT_SCORE = 0.95;
/** All the terms of one are among those of the other, and make up half of them. */
export const PARTIAL_SCORE = 0.6;
/** A designer chose the name, while the title may be shared by several states of one screen. */
const TITLE_WEIGHT = 0.97;
const NUMBER_WEIGHT = 0.9;
/** A label and a name or title differ at most in number. */
export const SAME_STEMS_SCORE = EXACT_SCORE * NUMBER_WEIGHT;
/** A term that more screens have tells them apart no better, and would make matching quadratic. */
const MAX_SCREENS_PER_TERM = 40;
/** A site's first page, which its navigation calls Home or Dashboard. */
const INDEX_NAME_PATTERN = /^index$/i;

export interface TargetMatch {
  screen: Screen;
  source: "name" | "title";
  /** From 0 to 1. */
  score: number;
  /** True when the label has every term of the name or title. */
  isComplete: boolean;
  /** True when the name or title has every term of the label. */
  containsLabel: boolean;
  /** True when the screen's name has every term of the label, and others too. */
  isPartOfName: boolean;
  /** True for "Order" against "Orders", which are often two screens. */
  differsInNumber: boolean;
}

/** A label, name or title in the forms by which it is compared. */
interface ParsedText {
  terms: string[];
  /** `terms` without their plural endings. */
  stems: string[];
  joinedTerms: string;
}

type Alias = ParsedText & Pick<TargetMatch, "screen" | "source">;

/** Returns the screens that share a term with `label`, best first. */
export type TargetIndex = (label: string) => TargetMatch[];

function parseText(text: string): ParsedText {
  const terms = listTerms(text);
  return { terms, stems: terms.map(removePlural), joinedTerms: terms.join("") };
}

function listAliases(screen: Screen, readings: ScreenReadings): Alias[] {
  const title = readings.get(screen.imageKey)?.title ?? "";
  // The "Photo" of "Photo 12" names nothing, but a number such as "404" can.
  const name = isGenericName(screen.name) && /\D/.test(screen.name) ? "" : screen.name;
  const titles = INDEX_NAME_PATTERN.test(name) ? [title, "Dashboard"] : [title];
  return [
    { screen, source: "name", ...parseText(name) },
    ...titles.map((text): Alias => ({ screen, source: "title", ...parseText(text) })),
  ];
}

/** Includes the joined form, by which "Search bar" finds "Searchbar". */
function listKeys({ stems, joinedTerms }: ParsedText): string[] {
  return stems.length > 1 ? [...stems, removePlural(joinedTerms)] : stems;
}

function matchAlias(label: ParsedText, alias: Alias): TargetMatch {
  const { screen, source, terms, stems } = alias;
  const isSameWord = label.joinedTerms === alias.joinedTerms;
  const commonTerms = terms.filter((_, index) => label.stems.includes(stems[index] ?? ""));
  const differsInNumber = commonTerms.some((term) => !label.terms.includes(term));
  const similarity = isSameWord
    ? 1
    : (2 * commonTerms.length) / (terms.length + label.terms.length);
  const weight = (source === "title" ? TITLE_WEIGHT : 1) * (differsInNumber ? NUMBER_WEIGHT : 1);
  const isComplete = isSameWord || commonTerms.length === terms.length;
  const containsLabel = isSameWord || commonTerms.length === label.terms.length;
  const isPartOfName = source === "name" && containsLabel && !isComplete;
  return {
    screen,
    source,
    score: similarity * weight,
    isComplete,
    containsLabel,
    isPartOfName,
    differsInNumber,
  };
}

function createTargetIndex(screens: readonly Screen[], readings: ScreenReadings): TargetIndex {
  const entries = screens
    .flatMap((screen) => listAliases(screen, readings))
    .flatMap((alias) => listKeys(alias).map((key) => ({ key, alias })));
  const entriesByKey = groupBy(entries, ({ key }) => key);
  const matchesByLabel = new Map<string, TargetMatch[]>();

  function findMatches(label: string): TargetMatch[] {
    const parsedLabel = parseText(label);
    const matches = listKeys(parsedLabel)
      .flatMap((key) => entriesByKey.get(key)?.slice(0, MAX_SCREENS_PER_TERM) ?? [])
      .map(({ alias }) => matchAlias(parsedLabel, alias))
      .sort((first, second) => second.score - first.score);
    return [...groupBy(matches, ({ screen }) => screen.id).values()].map((screenMatches) => ({
      ...screenMatches[0],
      isPartOfName: screenMatches.some((match) => match.isPartOfName),
    }));
  }

  return (label) => {
    const matches = matchesByLabel.get(label) ?? findMatches(label);
    matchesByLabel.set(label, matches);
    return matches;
  };
}

export const getTargetIndex = memoizeByIdentity((screens: readonly Screen[]) =>
  memoizeByIdentity((readings: ScreenReadings) => createTargetIndex(screens, readings)),
);

/** The screen that is named or titled as an app's home. */
export function findHomeScreen(findTargets: TargetIndex): Screen | undefined {
  return ["home", "dashboard"].flatMap(findTargets).find(({ isComplete }) => isComplete)?.screen;
}

/** Of the `matches` of a label, the only one that it shortens or extends, as "Blank" does "Blank layout". */
export function findPartialMatch(matches: readonly TargetMatch[]): TargetMatch | undefined {
  const partialMatches = matches.filter(
    ({ score, isComplete, isPartOfName, differsInNumber }) =>
      isPartOfName || (isComplete && !differsInNumber && score >= PARTIAL_SCORE),
  );
  const [match] = partialMatches;
  return partialMatches.every(({ screen }) => screen === match?.screen) ? match : undefined;
}
