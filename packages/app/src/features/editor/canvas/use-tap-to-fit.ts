import { findElementAt } from "@taptrail/core/editor/elements";
import type { Point } from "@taptrail/core/geometry/rect";
import { playHaptic } from "@/platform/haptics";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { showToast } from "@/ui/overlays/toast";
import { getErrorMessage } from "@/ui/error-message";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { useSuggestionActions } from "../suggestions/use-screen-suggestions";

const FALLBACK_HINT = "You can still drag to draw a hotspot.";

/** With a mouse, the missing preview box has already said it. */
function reportNoElement(): void {
  if (HAS_COARSE_POINTER) showToast(`No button was found there. ${FALLBACK_HINT}`);
}

/** Returns a function that accepts the suggestion at a point, or else fits a hotspot to the element there. */
export function useTapToFit(): (point: Point) => Promise<void> {
  const { screen, store, loadElements } = useEditor();
  const { createHotspot } = useEditorEdits();
  const { findSuggestionAt, acceptSuggestion } = useSuggestionActions();

  return async (point) => {
    const suggestion = findSuggestionAt(point);
    if (suggestion) return acceptSuggestion(suggestion);
    if (screen.placeholder === null)
      return showToast(`Tap to fit works once the image has uploaded. ${FALLBACK_HINT}`);
    store.setState({ pendingTap: point });
    try {
      const element = findElementAt(await loadElements(), point);
      if (store.getState().pendingTap !== point) return;
      if (!element) return reportNoElement();
      createHotspot(element);
      playHaptic("confirm");
    } catch (error) {
      showToast(`${getErrorMessage(error)} ${FALLBACK_HINT}`);
    } finally {
      if (store.getState().pendingTap === point) store.setState({ pendingTap: null });
    }
  };
}
