import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { isUnlinked, type ProjectView } from "../documents/project-view";
import { memoizeByIdentity } from "../documents/row-index";
import { transferRect } from "../geometry/anchor";
import { getArea, getOverlap, pickRect } from "../geometry/rect-math";
import { getIntersectionOverUnion } from "../image-analysis/box-math";
import { isScreenSwipe } from "../play/prototype";
import { isOneViewportHigh, resolveViewport } from "../play/viewport";
import { groupBy } from "../collections/group-by";
import { listLabelLinks, type LabelLink } from "./label-links";
import { findSelectedSidebarItems } from "./sidebars";
import type {
  ReadScreen,
  SuggestedBar,
  SuggestedLink,
  Suggestion,
  SuggestionPart,
} from "./suggestion";
import { suggestTabBars } from "./tab-bars";
import { findHomeScreen, getTargetIndex } from "./target-index";

/** Of the smaller rectangle. */
const MAX_OVERLAP_FRACTION = 0.3;

function areOverlapping(first: Rect, second: Rect): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return getArea(getOverlap(first, second)) > MAX_OVERLAP_FRACTION * smallerArea;
}

/** The screens that have the same mark in their corner. A page's heading there has its own width. */
function findLogoScreens(readScreens: readonly ReadScreen[]): Set<Screen> {
  const logos = readScreens.flatMap(({ screen, reading }) =>
    reading.icons.flatMap(({ kind, w }) => (kind === "logo" ? { screen, w } : [])),
  );
  const repeatedLogos = [...groupBy(logos, ({ w }) => w).values()].filter(
    ({ length }) => length > 1,
  );
  return new Set(repeatedLogos.flat().map(({ screen }) => screen));
}

function listIconLinks({ screen, reading }: ReadScreen, logoTarget: Screen | null): LabelLink[] {
  const icons = reading.icons.filter(
    ({ kind }) => kind !== "logo" || (logoTarget ?? screen) !== screen,
  );
  return icons.map((icon) => ({
    ...pickRect(icon),
    screen,
    key: icon.kind,
    kind: icon.kind,
    label: null,
    target: icon.kind === "logo" ? logoTarget : null,
    shareKey: null,
    score: 1,
    isConfident: icon.kind !== "logo",
  }));
}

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

/** A control that several screens repeat is one suggestion. */
function mergeRepeatedLinks(links: readonly LabelLink[]): Suggestion[] {
  const groups = groupBy(
    links,
    ({ key, target, isConfident }) => `${key}/${target?.id ?? "back"}/${isConfident}`,
  );
  return [...groups].map(([id, copies]) => {
    const [{ kind, isConfident }] = copies;
    return { id, kind, isConfident, links: shareAlignedLinks(copies), bars: [] };
  });
}

/** Only a screen that scrolls needs its top bar fixed. */
function suggestHeaders(readScreens: readonly ReadScreen[]): Suggestion {
  const viewport = resolveViewport(
    null,
    readScreens.map(({ screen }) => screen),
  );
  const bars = readScreens
    .filter(
      ({ screen, reading }) => reading.headerHeight > 0 && !isOneViewportHigh(screen, viewport),
    )
    .map(({ screen, reading }): SuggestedBar => {
      const heightPx = Math.round(reading.headerHeight * screen.height);
      return { screen, key: "header", bar: "headerPx", heightPx };
    });
  return { id: "header", kind: "header", isConfident: true, links: [], bars };
}

function findCandidates(screens: readonly Screen[], readings: ScreenReadings): Suggestion[] {
  const readScreens = screens.flatMap((screen, index) => {
    const reading = readings.get(screen.imageKey);
    return reading ? { screen, reading, nextScreen: screens[index + 1] } : [];
  });
  const findTargets = getTargetIndex(screens)(readings);
  const selectedSidebarItems = findSelectedSidebarItems(readScreens);
  const homeScreen = findHomeScreen(findTargets) ?? null;
  const logoScreens = findLogoScreens(readScreens);
  const tabBars = suggestTabBars(readScreens, findTargets);
  const tabsByScreen = groupBy(
    tabBars.flatMap(({ links }) => links),
    ({ screen }) => screen,
  );
  const links = readScreens.flatMap(({ nextScreen, ...source }) => {
    const iconLinks = listIconLinks(source, logoScreens.has(source.screen) ? homeScreen : null);
    const takenRects = [...iconLinks, ...(tabsByScreen.get(source.screen) ?? [])];
    const labelLinks = listLabelLinks(source, { findTargets, selectedSidebarItems, nextScreen });
    return [
      ...iconLinks,
      ...labelLinks.filter((link) => !takenRects.some((rect) => areOverlapping(rect, link))),
    ];
  });
  return [...tabBars, ...mergeRepeatedLinks(links), suggestHeaders(readScreens)];
}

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

/** The open suggestions of one screen, a control at a time. */
export function suggestScreenLinks(
  view: ProjectView,
  readings: ScreenReadings,
  screenId: string,
): ScreenSuggestion[] {
  return getCandidates(view.screens)(readings).flatMap((candidate) =>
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
}
