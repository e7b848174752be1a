import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { isUnlinked, type ProjectView } from "../documents/project-view";
import { memoizeByIdentity } from "../documents/row-index";
import { pickRect, sortInReadingOrder } from "../geometry/rect-math";
import { isScreenSwipe } from "../play/prototype";
import { groupBy } from "../collections/group-by";
import { findCandidates } from "./candidates";
import { areOverlapping } from "./positions";
import type { SuggestedBar, SuggestedLink, Suggestion, SuggestionPart } from "./suggestion";

/** A hotspot edit changes neither argument, so it repeats none of the matching. */
const getCandidates = memoizeByIdentity((screens: readonly Screen[]) =>
  memoizeByIdentity((readings: ScreenReadings) => findCandidates(screens, readings)),
);

function isDismissed({ screen, key }: SuggestionPart): boolean {
  return screen.dismissedSuggestions.includes(key);
}

function isBarOpen(suggestedBar: SuggestedBar): boolean {
  const { screen, bar, heightPx } = suggestedBar;
  const hasRoom = screen.headerPx + screen.footerPx + heightPx < screen.height / 2;
  return heightPx > 0 && screen[bar] === 0 && hasRoom && !isDismissed(suggestedBar);
}

function findHotspotOn(view: ProjectView, link: SuggestedLink): Hotspot | undefined {
  const hotspots = view.hotspotsByScreenId.get(link.screen.id) ?? [];
  return hotspots.find((hotspot) => !isScreenSwipe(hotspot) && areOverlapping(hotspot, link));
}

function isLinkOpen(view: ProjectView, link: SuggestedLink): boolean {
  // Until they have followed their controls, hotspots say nothing about what is linked.
  return !link.screen.isAnalyzing && !isDismissed(link) && !findHotspotOn(view, link);
}

/** The open `copies` of one control. They join the shared hotspot that its other copies have. */
function listOpenCopies(view: ProjectView, copies: readonly SuggestedLink[]): SuggestedLink[] {
  const openCopies = copies.filter((link) => isLinkOpen(view, link));
  const sharedHotspot = copies
    .flatMap((link) => findHotspotOn(view, link) ?? [])
    .find(
      ({ sharedId, targetType }) => sharedId && (targetType === "screen" || targetType === "back"),
    );
  if (!sharedHotspot || isUnlinked(sharedHotspot, view.screensById)) return openCopies;
  const target = view.screensById.get(sharedHotspot.targetId ?? "") ?? null;
  return openCopies.map((link) => ({ ...link, target, sharedHotspot }));
}

function keepOpenParts(view: ProjectView, suggestion: Suggestion): Suggestion[] {
  const links = [...groupBy(suggestion.links, ({ shareKey }) => shareKey).values()].flatMap(
    (copies) => listOpenCopies(view, copies),
  );
  const bars = suggestion.bars.filter(isBarOpen);
  const isOpen =
    suggestion.kind === "header"
      ? bars.length > 0
      : links.some(({ screen, target }) => screen !== target);
  return isOpen ? [{ ...suggestion, links, bars }] : [];
}

/** What could be added to `view`: nothing that was dismissed, and nothing over an existing hotspot. */
export function suggestLinks(view: ProjectView, readings: ScreenReadings): Suggestion[] {
  return getCandidates(view.screens)(readings).flatMap((suggestion) =>
    keepOpenParts(view, suggestion),
  );
}

export interface ScreenSuggestion {
  id: string;
  link: SuggestedLink;
  /** Narrowed to `link` and the rows on other screens that share a hotspot with it. */
  suggestion: Suggestion;
}

/** The open suggestions of one screen, a control at a time, in reading order. */
export function suggestScreenLinks(
  view: ProjectView,
  readings: ScreenReadings,
  screenId: string,
): ScreenSuggestion[] {
  const suggestions = getCandidates(view.screens)(readings).flatMap((candidate) =>
    candidate.links
      .filter((link) => link.screen.id === screenId && isLinkOpen(view, link))
      .flatMap((link) => {
        const links = candidate.links.filter(({ shareKey }) => shareKey === link.shareKey);
        return keepOpenParts(view, { ...candidate, links }).map((suggestion) => ({
          id: `${link.x}/${link.y}/${link.key}`,
          link: suggestion.links.find(({ screen }) => screen === link.screen) ?? link,
          suggestion,
        }));
      }),
  );
  return sortInReadingOrder(suggestions.map((entry) => ({ ...entry, ...pickRect(entry.link) })));
}
