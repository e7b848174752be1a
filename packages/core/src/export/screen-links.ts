import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { MARK_COLORS } from "../brand/mark-colors";
import { isUnlinked, type ProjectView } from "../documents/project-view";
import { prefixLabel } from "../editor/descriptions";
import { listInteractionDetails } from "../editor/descriptions";
import { findActiveTimerTarget } from "../flow/links";
import { sortInReadingOrder } from "../geometry/rect-math";
import { isScreenSwipe } from "../play/prototype";
import { formatSeconds } from "../text/format";
import type { Badge } from "./badge";
import { PAGE_COLORS, type LinkDestination } from "./page-model";

/** A linked hotspot, or the timer. The timer and a whole-screen swipe have no `rect`. */
export interface ScreenLink {
  badge: Badge;
  title: string;
  detail: string;
  /** Null for Back, whose target depends on the visitor's path. */
  destination: LinkDestination | null;
  rect: Rect | null;
}

type PageNumbers = ReadonlyMap<string | null, number>;
type LinkTarget = Pick<ScreenLink, "title" | "detail" | "destination">;

/** Unlinked hotspots and timers are left out, as they are in Play. */
export function listScreenLinks(
  view: ProjectView,
  screen: Screen,
  pageNumbers: PageNumbers,
): ScreenLink[] {
  function describeScreenTarget(screenId: string | null, manner: string): LinkTarget {
    const pageNumber = pageNumbers.get(screenId) ?? 0;
    const title = view.screens[pageNumber - 1]?.name ?? "";
    return { title, detail: `Page ${pageNumber} · ${manner}`, destination: { pageNumber } };
  }

  function describeTarget(hotspot: Hotspot): LinkTarget {
    const { targetType, targetId, url } = hotspot;
    const details = listInteractionDetails(hotspot);
    const describe = (summary: string): string => [summary, ...details].join(" · ");
    if (targetType === "back")
      return { title: "Back", detail: describe("To the previous screen"), destination: null };
    if (url !== null)
      return { title: url, detail: describe("External link"), destination: { url } };
    if (targetId === null)
      return { title: "Text field", detail: describe("Takes typed text"), destination: null };
    return describeScreenTarget(targetId, details.join(" · "));
  }

  function describeLabeledTarget(hotspot: Hotspot): LinkTarget {
    const target = describeTarget(hotspot);
    return { ...target, title: prefixLabel(hotspot, target.title) };
  }

  const hotspots = (view.hotspotsByScreenId.get(screen.id) ?? []).filter(
    (hotspot) => !isUnlinked(hotspot, view.screensById),
  );
  const links = sortInReadingOrder(hotspots).map<ScreenLink>((hotspot, index) => ({
    ...describeLabeledTarget(hotspot),
    badge: {
      label: String(index + 1),
      color: hotspot.sharedId ? MARK_COLORS.shared : MARK_COLORS.hotspot,
    },
    rect: isScreenSwipe(hotspot) ? null : hotspot,
  }));
  if (screen.timerMs !== null && findActiveTimerTarget(view, screen)) {
    links.push({
      ...describeScreenTarget(
        screen.timerTargetId,
        `Timer, after ${formatSeconds(screen.timerMs)}`,
      ),
      badge: { label: "T", color: PAGE_COLORS.muted },
      rect: null,
    });
  }
  return links;
}
