import type { Edit } from "@taptrail/protocol/edits";
import { MAX_DISMISSED_SUGGESTION_COUNT } from "@taptrail/protocol/entities/screen";
import { buildCreateEdit } from "../editor/hotspot-edits";
import { TAB_DEFAULTS } from "../editor/link-defaults";
import { pickRect } from "../geometry/rect-math";
import { groupBy } from "../collections/group-by";
import type { Suggestion, SuggestionPart } from "./suggestion";

function buildLinkEdits({ kind, links }: Suggestion, generateId: () => string): Edit[] {
  return [...groupBy(links, (link) => link.shareKey ?? link).values()].flatMap((copies) => {
    const sharedId = copies.length > 1 ? generateId() : null;
    return copies.map((link) =>
      buildCreateEdit(generateId(), {
        targetType: link.target ? "screen" : "back",
        targetId: link.target?.id ?? null,
        sharedId,
        anchor: kind === "tab-bar" ? "bottom" : "top",
        ...((kind === "tab-bar" || kind === "top-bar" || link.isSidebarItem) && TAB_DEFAULTS),
        ...link.sharedHotspot,
        ...pickRect(link),
        screenId: link.screen.id,
      }),
    );
  });
}

export function buildAcceptEdits(
  suggestions: readonly Suggestion[],
  generateId: () => string,
): Edit[] {
  return suggestions.flatMap((suggestion) => [
    ...buildLinkEdits(suggestion, generateId),
    ...suggestion.bars.map(({ screen, bar, heightPx }): Edit => ({
      op: "update",
      entity: "screen",
      id: screen.id,
      payload: { [bar]: heightPx },
    })),
  ]);
}

export function buildDismissEdits(suggestions: readonly Suggestion[]): Edit[] {
  const parts = suggestions.flatMap(({ kind, links, bars }): SuggestionPart[] =>
    kind === "header" ? bars : links,
  );
  return [...groupBy(parts, ({ screen }) => screen)].map(([screen, screenParts]) => {
    const keys = new Set([...screen.dismissedSuggestions, ...screenParts.map(({ key }) => key)]);
    const dismissedSuggestions = [...keys].slice(-MAX_DISMISSED_SUGGESTION_COUNT);
    return { op: "update", entity: "screen", id: screen.id, payload: { dismissedSuggestions } };
  });
}
