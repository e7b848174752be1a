import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase, ScreenReadings } from "@taptrail/protocol/screen-reading";
import { clampRect, containsPoint, getCenter } from "../geometry/rect";
import { isInSameRow, pickRect } from "../geometry/rect-math";
import { inflateRect } from "../image-analysis/box-math";
import { getPosition, isPhoneScreen, isSamePosition } from "./positions";
import { isInSidebar } from "./sidebars";
import { createLabelKey, type ReadScreen, type SuggestedLink, type Suggestion } from "./suggestion";
import { EXACT_SCORE, PARTIAL_SCORE, type TargetIndex, type TargetMatch } from "./target-index";

const NEXT_PATTERN =
  /^(continue|next|get started|start( now)?$|proceed|submit|confirm|pay|place order|finish|let'?s go|skip|log ?in|sign (in|up)|register|create account)\b/i;
/** A verb that only introduces the name of a screen, as in "Explore recipes". */
const ACTION_PATTERN =
  /^(meet|explore|browse|discover|visit|read|manage|(continue|proceed|return) to) /i;
const VERB_PATTERN = /\b(view|see|show|open|go to|back to|sign ?(in|up)|log ?in)\b/i;
const FIELD_PATTERN =
  /^(e-?mail( address)?|(first |last |full |user ?)?name|password|phone|address|message)$/i;
const VALUE_PATTERN = /^([£$€¥]\d|\d+[.,]\d\d|free$)/i;
/** Longer than an acronym such as "FAQ". */
const CAPITALS_PATTERN = /^[A-Z &-]{5,}$/;
const COUNT_PATTERN = /^\d{1,2}[ .,]/;
/** In heights of its label. */
const MIN_CARD_HEIGHT = 8;
const BACK_PATTERN = /^(go )?back$/i;
const CLOSE_PATTERN = /^(close|cancel|dismiss|not now|no,? thanks)$/i;
/** In fractions of the image's width. */
const TOP_BAR_HEIGHT = { phone: 0.3, wide: 0.05 };
/** Separates alternatives, as in "Chips / Tags", and a question from its action. */
const CLAUSE_SEPARATOR = /[?!.:] | [/|·–—-] /;

export interface LabelLink extends SuggestedLink, Pick<Suggestion, "kind" | "isConfident"> {
  score: number;
}

export interface LabelContext {
  findTargets: TargetIndex;
  readings: ScreenReadings;
  /** By label. */
  sidebarTargets: ReadonlyMap<string, Screen>;
  nextScreens: ReadonlyMap<Screen, Screen | undefined>;
}

type Decision = Pick<LabelLink, "kind" | "isConfident" | "score" | "target">;

export function isNextLabel(label: string): boolean {
  return NEXT_PATTERN.test(label);
}

export function hasVerb(label: string): boolean {
  return ACTION_PATTERN.test(label) || VERB_PATTERN.test(label);
}

/** The matches of `label` and of each of its clauses, best first. */
export function matchLabel(label: string, findTargets: TargetIndex): TargetMatch[] {
  const clauses = label.split(CLAUSE_SEPARATOR);
  if (clauses.length === 1) return findTargets(label);
  return [label, ...clauses]
    .flatMap(findTargets)
    .sort((first, second) => second.score - first.score);
}

/** False for what is more likely data: a count, a repeated caption, or the name of a value or a field. */
function isLikelyControl({ screen, reading }: ReadScreen, phrase: Phrase): boolean {
  const others = reading.phrases.filter((other) => other !== phrase && !isInSidebar(screen, other));
  const isRepeated = others.some(({ text }) => text === phrase.text);
  const isCard = (phrase.control?.h ?? 0) > MIN_CARD_HEIGHT * phrase.h;
  const hasValue = others.some(
    (other) => other.x > phrase.x && isInSameRow(other, phrase) && VALUE_PATTERN.test(other.text),
  );
  const isFieldName =
    FIELD_PATTERN.test(phrase.text) && others.some(({ text }) => FIELD_PATTERN.test(text));
  return !isRepeated && !isFieldName && !COUNT_PATTERN.test(phrase.text) && (isCard || !hasValue);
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
  const title = reading?.phrases.find(({ text }) => text === reading.title && text === phrase.text);
  return !!title && isSamePosition(getPosition(source, phrase), getPosition(target, title));
}

function decideByMatch(source: ReadScreen, phrase: Phrase, context: LabelContext): Decision | null {
  const matches = matchLabel(phrase.text, context.findTargets);
  const [best] = matches;
  if (!best || best.score < PARTIAL_SCORE) return null;
  const rivals = matches.filter(
    (match) => match.screen !== best.screen && match.score >= best.score - 0.05,
  );
  if ([best, ...rivals].some(({ screen }) => screen === source.screen)) return null;
  if (isSharedTitle(source.screen, phrase, best.screen, context.readings)) return null;
  const isExact = best.score >= EXACT_SCORE;
  // "About this plant" and "Remove plant" only overlap, and name different things.
  if (!isExact && (rivals.length > 0 || !(best.isComplete || best.containsLabel))) return null;
  const isCallToAction = best.isComplete && ACTION_PATTERN.test(phrase.text);
  // On the screen "Sign in with email", "Sign in" submits the form.
  const namesOwnScreen = matches.some(
    ({ screen, score }) => screen === source.screen && score >= PARTIAL_SCORE,
  );
  const isConvincing =
    (isInSidebar(source.screen, phrase) && isExact) ||
    ((isExact || isCallToAction) && !namesOwnScreen && isLikelyControl(source, phrase));
  return {
    kind: best.source,
    target: best.screen,
    score: best.score,
    isConfident: isConvincing && !best.differsInNumber,
  };
}

/** True for a label that ends in a colon, and for one in capitals among a sidebar's ordinary items. */
function isHeading({ screen, reading }: ReadScreen, phrase: Phrase): boolean {
  if (phrase.text.endsWith(":")) return true;
  if (!CAPITALS_PATTERN.test(phrase.text) || !isInSidebar(screen, phrase)) return false;
  const items = reading.phrases.filter((other) => isInSidebar(screen, other));
  return items.filter(({ text }) => CAPITALS_PATTERN.test(text)).length < items.length / 2;
}

function decideLink(source: ReadScreen, phrase: Phrase, context: LabelContext): Decision | null {
  const { screen, reading } = source;
  const { text } = phrase;
  if (BACK_PATTERN.test(text) || CLOSE_PATTERN.test(text)) {
    const barHeight = TOP_BAR_HEIGHT[isPhoneScreen(screen) ? "phone" : "wide"];
    const isConfident = (phrase.y * screen.height) / screen.width < barHeight;
    return {
      kind: BACK_PATTERN.test(text) ? "back" : "close",
      target: null,
      score: 1,
      isConfident,
    };
  }
  if (isHeading(source, phrase)) return null;
  const match = decideByMatch(source, phrase, context);
  if (match?.isConfident) return match;
  const sidebarTarget = isInSidebar(screen, phrase) && context.sidebarTargets.get(text);
  if (sidebarTarget && sidebarTarget !== screen)
    return { kind: "sidebar", target: sidebarTarget, score: PARTIAL_SCORE, isConfident: true };
  const isTitle = reading.phrases.find((other) => other.text === reading.title) === phrase;
  const nextScreen = context.nextScreens.get(screen);
  if (match || isTitle || !nextScreen || !isNextLabel(text)) return match;
  return { kind: "next", target: nextScreen, score: 0, isConfident: false };
}

/** The links that the text of one screen suggests. */
export function listLabelLinks(source: ReadScreen, context: LabelContext): LabelLink[] {
  const linkedPhrases = source.reading.phrases.flatMap((phrase) => {
    const decision = phrase.control && decideLink(source, phrase, context);
    return phrase.control && decision ? { phrase, box: phrase.control, decision } : [];
  });
  const candidates = linkedPhrases.map(({ phrase, box, decision }): LabelLink => {
    // Text links on adjacent lines look like one element.
    const isBoxShared = linkedPhrases.some(
      (other) =>
        other.decision.isConfident &&
        other.decision.target !== decision.target &&
        containsPoint(box, getCenter(other.phrase)),
    );
    const rect = isBoxShared ? clampRect(inflateRect(phrase, 0, 0.3 * phrase.h)) : box;
    const identity = {
      screen: source.screen,
      key: createLabelKey(phrase.text),
      label: phrase.text,
    };
    const isSidebarItem = isInSidebar(source.screen, phrase);
    return { ...pickRect(rect), ...identity, ...decision, isSidebarItem, shareKey: null };
  });
  const links: LabelLink[] = [];
  for (const link of [...candidates].sort((first, second) => second.score - first.score)) {
    const isSuperseded = links.some(
      (better) =>
        containsPoint(better, getCenter(link)) ||
        (better.target === link.target && !link.isConfident),
    );
    if (!isSuperseded) links.push(link);
  }
  return candidates.filter((link) => links.includes(link));
}
