import { describeLink } from "@taptrail/core/suggestions/describe";
import {
  suggestScreenLinks,
  type ScreenSuggestion,
} from "@taptrail/core/suggestions/suggest-links";
import { buildAcceptEdits, buildDismissEdits } from "@taptrail/core/suggestions/suggestion-edits";
import { containsPoint, type Point } from "@taptrail/core/geometry/rect";
import { useMemo } from "react";
import { useProjectStore, useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useReadings } from "@/data/use-readings";
import { generateId } from "@/platform/generate-id";
import { playHaptic } from "@/platform/haptics";
import { useEditor } from "../state/editor-context";

/** The suggested links of the open screen. A viewer gets none. */
export function useScreenSuggestions(): ScreenSuggestion[] {
  const view = useProjectView();
  const readings = useReadings();
  const { screen, canEdit } = useEditor();
  return useMemo(
    () => (canEdit ? suggestScreenLinks(view, readings, screen.id) : []),
    [canEdit, view, readings, screen.id],
  );
}

interface SuggestionActions {
  findSuggestionAt(point: Point): ScreenSuggestion | undefined;
  acceptSuggestion(suggestion: ScreenSuggestion): void;
  dismissSuggestion(suggestion: ScreenSuggestion): void;
}

export function useSuggestionActions(): SuggestionActions {
  const { getView } = useProjectStore();
  const readings = useReadings();
  const { screen } = useEditor();
  const applyEdits = useApplyEdits();
  return {
    findSuggestionAt: (point) =>
      suggestScreenLinks(getView(), readings, screen.id).find(({ link }) =>
        containsPoint(link, point),
      ),
    acceptSuggestion({ link, suggestion }) {
      const { title } = describeLink(link, suggestion);
      const screenCount = suggestion.links.length;
      const undoMessage = `Added${screenCount > 1 ? ` on ${screenCount} screens` : ""}: ${title}`;
      if (applyEdits(buildAcceptEdits([suggestion], generateId), { undoMessage }))
        playHaptic("confirm");
    },
    dismissSuggestion: ({ suggestion }) =>
      applyEdits(buildDismissEdits([suggestion]), { undoMessage: "Suggestion dismissed" }),
  };
}
