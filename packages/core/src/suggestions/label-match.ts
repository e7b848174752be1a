import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase, ScreenReadings } from "@taptrail/protocol/screen-reading";
import { isLikelyControl, isPlainText } from "./control-cues";
import { getPosition, hasSameIndent, isInSidebar, isSamePosition } from "./positions";
import type { ReadScreen, Suggestion } from "./suggestion";
import {
  EXACT_SCORE,
  findPartialMatch,
  PARTIAL_SCORE,
  type TargetIndex,
  type TargetMatch,
} from "./target-index";
import { listTerms } from "./terms";

/** A verb that only introduces the name of a screen, as in "Explore recipes". */
const ACTION_PATTERN =
  /^(meet|explore|browse|discover|visit|read|manage|(continue|proceed|return) to) /i;
const VIEW_PATTERN = /\b(view|see|show|open|go to|back to)\b/i;
const ACCOUNT_PATTERN =
  /\b(sign ?(in|up)|log ?in|register|create .*account|have an? (account|membership)|forgot)\b/i;
const WORD_PATTERN = /\p{L}{4}/u;
const TIE_TOLERANCE = 0.05;
/** Separates alternatives, as in "Chips / Tags", and a question from its action. */
const CLAUSE_SEPARATOR = /[?!.:] | [/|·–—-] /;

export interface MatchContext {
  findTargets: TargetIndex;
  readings: ScreenReadings;
}

export interface Decision extends Pick<Suggestion, "kind" | "isConfident"> {
  /** Null goes back. */
  target: Screen | null;
  score: number;
  /** True for a match that becomes confident in a list of other links. */
  mayBeListItem?: boolean;
}

export function hasVerb(label: string): boolean {
  return [ACTION_PATTERN, VIEW_PATTERN, ACCOUNT_PATTERN].some((pattern) => pattern.test(label));
}

/** The matches of `label` and of each of its clauses, best first. */
export function matchLabel(label: string, findTargets: TargetIndex): TargetMatch[] {
  const clauses = label.split(CLAUSE_SEPARATOR);
  if (clauses.length === 1) return findTargets(label);
  return [label, ...clauses]
    .flatMap(findTargets)
    .sort((first, second) => second.score - first.score);
}

/** True when `phrase` is a title that `target` has at the same position, such as the product's name. */
function isSharedTitle(
  source: Screen,
  phrase: Phrase,
  target: Screen,
  readings: ScreenReadings,
): boolean {
  if (isInSidebar(source, phrase)) return false;
  const reading = readings.get(target.imageKey);
  // With two, one is the title and the other its item in a menu.
  const [title, menuItem] =
    reading?.phrases.filter(({ text }) => text === reading.title && text === phrase.text) ?? [];
  return (
    !!title && !menuItem && isSamePosition(getPosition(source, phrase), getPosition(target, title))
  );
}

/** True when `target` has `phrase` too, and not as its title. In a menu, that may be the heading above it. */
function isRepeatedOn(target: Screen, phrase: Phrase, readings: ScreenReadings): boolean {
  const reading = readings.get(target.imageKey);
  if (!reading || reading.title === phrase.text) return false;
  return reading.phrases.some(
    (other) => other.text === phrase.text && hasSameIndent(other, phrase),
  );
}

/** True for a path such as "Home / Orders", whose parts are separate links. */
function isBreadcrumb(label: string): boolean {
  return label.split(" / ").length > 2 || /^(home|dashboard) [/:–—-] /i.test(label);
}

/** The largest text on a screen may be no title at all, when the screen is named in other words. */
function isDoubtfulTitle({ source, screen }: TargetMatch, label: string): boolean {
  if (source !== "title" || !WORD_PATTERN.test(screen.name)) return false;
  const labelTerms = listTerms(label);
  return !listTerms(screen.name).some((term) => labelTerms.includes(term));
}

/** Where `phrase` leads by its own words and looks. */
export function decideByMatch(
  source: ReadScreen,
  phrase: Phrase,
  context: MatchContext,
): Decision | null {
  const { text } = phrase;
  const matches = matchLabel(text, context.findTargets);
  // "Sign in" is unmistakable, also for a screen named "auth-login-basic".
  const accountMatch = ACCOUNT_PATTERN.test(text) ? findPartialMatch(matches) : undefined;
  const best = accountMatch ?? matches.find(({ score }) => score >= PARTIAL_SCORE);
  if (!best) return null;
  const tiedMatches = matches.filter(
    (match) =>
      !accountMatch && match.screen !== best.screen && match.score >= best.score - TIE_TOLERANCE,
  );
  if ([best, ...tiedMatches].some(({ screen }) => screen === source.screen)) return null;
  if (isSharedTitle(source.screen, phrase, best.screen, context.readings)) return null;
  const isExact = best.score >= EXACT_SCORE;
  // "About this plant" and "Remove plant" only overlap, and name different things.
  if (!isExact && (tiedMatches.length > 0 || !(best.isComplete || best.containsLabel))) return null;
  const isCallToAction = best === accountMatch || (best.isComplete && ACTION_PATTERN.test(text));
  // On the screen "Sign in with email", "Sign in" submits the form.
  const namesOwnScreen =
    !VIEW_PATTERN.test(text) &&
    matches.some(({ screen, score }) => screen === source.screen && score >= PARTIAL_SCORE);
  const isControl = !namesOwnScreen && !isBreadcrumb(text) && isLikelyControl(source, phrase);
  const isMenuItem = isRepeatedOn(best.screen, phrase, context.readings);
  const hasControlAppearance = isMenuItem || !isPlainText(source, phrase);
  const needsList =
    !isCallToAction && !hasVerb(text) && (isDoubtfulTitle(best, text) || !hasControlAppearance);
  return {
    kind: best.source,
    target: best.screen,
    score: best.score,
    isConfident: isControl && (isExact || isCallToAction) && !best.differsInNumber && !needsList,
    mayBeListItem: isControl && (isExact || !isMenuItem),
  };
}
