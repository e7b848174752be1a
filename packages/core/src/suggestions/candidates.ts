import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { groupBy } from "../collections/group-by";
import { pickRect } from "../geometry/rect-math";
import { isOneViewportHigh, resolveViewport } from "../play/viewport";
import { listLabelLinks, type LabelLink } from "./label-links";
import { hasVerb } from "./label-match";
import { demoteSiblingLinks } from "./sibling-links";
import { findLogos, omitLogoPhrases } from "./logos";
import { areOverlapping, isPhoneScreen } from "./positions";
import { mergeRepeatedLinks } from "./repeated-links";
import { addMissingSidebarRows, propagateMenuHeadings } from "./sidebar-consensus";
import { findSidebarTargets } from "./sidebars";
import type { ReadScreen, SuggestedBar, SuggestedLink, Suggestion } from "./suggestion";
import { suggestTabBars } from "./tab-bars";
import { findHomeScreen, getTargetIndex } from "./target-index";
import { suggestTopBars } from "./top-bars";

function createIconLink(screen: Screen, rect: Rect, kind: LabelLink["kind"]): LabelLink {
  const fields = { label: null, target: null, shareKey: null, score: 1, isConfident: true };
  return { ...pickRect(rect), ...fields, screen, key: kind, kind };
}

/** A logo in a top bar links to the home screen. Above a sidebar, which has that link, it often does not. */
function listLogoLinks(
  logos: ReadonlyMap<Screen, Rect>,
  target: Screen | undefined,
  labelLinks: readonly LabelLink[],
): LabelLink[] {
  if (!target) return [];
  const sidebarScreens = new Set(
    labelLinks.flatMap(({ kind, screen }) => (kind === "sidebar" ? screen : [])),
  );
  return [...logos]
    .filter(([screen]) => screen !== target)
    .map(([screen, rect]) => ({
      ...createIconLink(screen, rect, "logo"),
      target,
      isConfident: !sidebarScreens.has(screen),
    }));
}

/** In a wide screen's content, a word that repeats a navigation item is usually a heading or a figure's name. */
function repeatsNavigation(link: LabelLink, navigationLinks: readonly SuggestedLink[]): boolean {
  if (link.isSidebarItem || isPhoneScreen(link.screen) || hasVerb(link.label ?? "")) return false;
  return navigationLinks.some(({ target }) => target === link.target);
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

/** All that `readings` suggest, regardless of existing hotspots and of dismissals. */
export function findCandidates(screens: readonly Screen[], readings: ScreenReadings): Suggestion[] {
  const findTargets = getTargetIndex(screens)(readings);
  const screensWithLogos = screens.flatMap((screen) => {
    const reading = readings.get(screen.imageKey);
    return reading ? { screen, reading } : [];
  });
  const logos = findLogos(screensWithLogos, findTargets);
  const readScreens = propagateMenuHeadings(
    screensWithLogos.map((source) => omitLogoPhrases(source, logos.get(source.screen))),
  );

  const bars = [
    ...suggestTabBars(readScreens, findTargets),
    ...suggestTopBars(readScreens, findTargets),
  ];
  const barLinksByScreen = groupBy(
    bars.flatMap(({ links }) => links),
    ({ screen }) => screen,
  );
  const context = {
    findTargets,
    readings,
    sidebarTargets: findSidebarTargets(readScreens, findTargets),
    nextScreens: new Map(screens.map((screen, index) => [screen, screens[index + 1]])),
  };

  function listScreenLinks(source: ReadScreen): LabelLink[] {
    const barLinks = barLinksByScreen.get(source.screen) ?? [];
    const iconLinks = source.reading.icons
      .filter(({ kind }) => kind !== "logo")
      .map((icon) => createIconLink(source.screen, icon, icon.kind));
    const labelLinks = listLabelLinks(source, context).filter(
      (link) => ![...iconLinks, ...barLinks].some((rect) => areOverlapping(rect, link)),
    );
    const navigationLinks = [
      ...barLinks,
      ...labelLinks.filter(({ isSidebarItem, isConfident }) => isSidebarItem && isConfident),
    ];
    return [
      ...iconLinks,
      ...labelLinks.map((link) =>
        repeatsNavigation(link, navigationLinks) ? { ...link, isConfident: false } : link,
      ),
    ];
  }

  const links = demoteSiblingLinks(
    addMissingSidebarRows(readScreens).flatMap(listScreenLinks),
    readings,
  );
  const logoLinks = listLogoLinks(logos, findHomeScreen(findTargets), links);
  return [...bars, ...mergeRepeatedLinks([...logoLinks, ...links]), suggestHeaders(readScreens)];
}
