import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { clampRect, containsPoint, getCenter } from "../geometry/rect";
import { isInSameRow, pickRect } from "../geometry/rect-math";
import { inflateRect } from "../image-analysis/box-math";
import { decideByMatch, type Decision, type MatchContext } from "./label-match";
import { getPosition, hasSameIndent, isInSidebar, isPhoneScreen } from "./positions";
import { createLabelKey, type ReadScreen, type SuggestedLink, type Suggestion } from "./suggestion";
import { EXACT_SCORE, SAME_STEMS_SCORE } from "./target-index";

const NEXT_PATTERN =
  /^(continue|next|get started|start( now)?$|proceed|submit|confirm|pay|place order|finish|let'?s go|skip|log ?in|sign (in|up)|register|create account)\b/i;
/** Longer than an acronym such as "FAQ". */
const CAPITALS_PATTERN = /^[A-Z &-]{4,}$/;
/** How many other links a label must line up with, by how well it matches. */
const MIN_LIST_LINK_COUNTS = { exact: 1, partial: 2 };
const BACK_PATTERN = /^(go )?back$/i;
const CLOSE_PATTERN = /^(close|cancel|dismiss|not now|no,? thanks)$/i;
/** In fractions of the image's width. */
const TOP_BAR_HEIGHT = { phone: 0.3, wide: 0.05 };
const GRID_COLUMN_TOLERANCE = 0.01;
const MIN_BAR_BUTTON_OFFSET = 0.25;
export interface LabelLink extends SuggestedLink, Pick<Suggestion, "kind" | "isConfident"> {
  score: number;
}

export interface LabelContext extends MatchContext {
  /** By label. Null for an item whose target is unknown. */
  sidebarTargets: ReadonlyMap<string, Screen | null>;
  nextScreens: ReadonlyMap<Screen, Screen | undefined>;
}

interface LinkedPhrase {
  phrase: Phrase;
  box: Rect;
  decision: Decision;
}

export function isNextLabel(label: string): boolean {
  return NEXT_PATTERN.test(label);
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
    const { x, y } = getPosition(screen, phrase);
    const isConfident = y < barHeight && Math.abs(x - 0.5) > MIN_BAR_BUTTON_OFFSET;
    return {
      kind: BACK_PATTERN.test(text) ? "back" : "close",
      target: null,
      score: 1,
      isConfident,
    };
  }
  if (isHeading(source, phrase)) return null;
  const sidebarTarget = isInSidebar(screen, phrase) ? context.sidebarTargets.get(text) : undefined;
  if (sidebarTarget === screen || (sidebarTarget && text === reading.title)) return null;
  if (sidebarTarget) return { kind: "sidebar", target: sidebarTarget, score: 1, isConfident: true };
  const match = decideByMatch(source, phrase, context);
  if (sidebarTarget === null)
    return match && { ...match, isConfident: false, mayBeListItem: false };
  const isTitle = reading.phrases.find((other) => other.text === reading.title) === phrase;
  const nextScreen = context.nextScreens.get(screen);
  if (match || isTitle || !nextScreen || !isNextLabel(text)) return match;
  return { kind: "next", target: nextScreen, score: 0, isConfident: false };
}

/** True for two labels of a phone's grid of icons. On a wide screen, a row of labels holds menus too. */
function isInSameGrid(screen: Screen, first: Rect, second: Rect): boolean {
  const isInSameColumn = Math.abs(getCenter(first).x - getCenter(second).x) < GRID_COLUMN_TOLERANCE;
  return isPhoneScreen(screen) && (isInSameColumn || isInSameRow(first, second));
}

/** True when `entry` lines up with other links, and is alone in leading to its target. */
function isInLinkList(
  screen: Screen,
  entry: LinkedPhrase,
  entries: readonly LinkedPhrase[],
): boolean {
  const others = entries.filter((other) => other !== entry);
  const alignedEntries = others.filter(
    ({ phrase, decision }) =>
      decision.mayBeListItem &&
      decision.score >= SAME_STEMS_SCORE &&
      (hasSameIndent(phrase, entry.phrase) || isInSameGrid(screen, phrase, entry.phrase)),
  );
  const isBestForTarget = others.every(
    ({ decision }) =>
      decision.target !== entry.decision.target || decision.score < entry.decision.score,
  );
  const minCount = MIN_LIST_LINK_COUNTS[entry.decision.score >= EXACT_SCORE ? "exact" : "partial"];
  return alignedEntries.length >= minCount && isBestForTarget;
}

/** The links that the text of one screen suggests. */
export function listLabelLinks(source: ReadScreen, context: LabelContext): LabelLink[] {
  const linkedPhrases = source.reading.phrases.flatMap((phrase) => {
    const decision = phrase.control && decideLink(source, phrase, context);
    return phrase.control && decision ? { phrase, box: phrase.control, decision } : [];
  });
  const candidates = linkedPhrases.map((entry): LabelLink => {
    const { phrase, box } = entry;
    const { mayBeListItem, ...decision } = entry.decision;
    if (mayBeListItem && isInLinkList(source.screen, entry, linkedPhrases))
      decision.isConfident = true;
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
