import type { LinkSuggestion } from "@taptrail/protocol/routes/screen-reading";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import type { ProjectView } from "../documents/project-view";
import { pickRect } from "../geometry/rect-math";
import { suggestLinks } from "./suggest-links";
import type { SuggestedLink } from "./suggestion";

/** Lists a shared bar once per screen, without the item that leads to that screen itself. */
export function listConfidentLinks(view: ProjectView, readings: ScreenReadings): SuggestedLink[] {
  return suggestLinks(view, readings)
    .flatMap(({ links, isConfident }) => (isConfident ? links : []))
    .filter(({ screen, target }) => screen !== target);
}

/** The response of `GET /projects/:id/link-suggestions`, before pagination. */
export function createSuggestionsResponse(
  view: ProjectView,
  readings: ScreenReadings,
): { items: LinkSuggestion[]; pendingCount: number } {
  return {
    items: listConfidentLinks(view, readings).map((link) => ({
      ...pickRect(link),
      id: [link.screen.id, link.y, link.x, link.key].join("/"),
      screenId: link.screen.id,
      targetType: link.target ? "screen" : "back",
      targetId: link.target?.id ?? null,
      label: link.label,
    })),
    pendingCount: view.screens.filter(({ imageKey }) => !readings.has(imageKey)).length,
  };
}
