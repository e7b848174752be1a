import { advanceGesture } from "@taptrail/core/editor/gestures/advance-gesture";
import type { GestureOutcome, PointerInput } from "@taptrail/core/editor/gestures/gesture";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { useSceneContent } from "./use-scene-content";
import { useTapToFit } from "./use-tap-to-fit";

/** Returns a function that feeds the gesture state machine and carries out its outcomes. */
export function usePointerInput(): (input: PointerInput) => void {
  const { store, camera } = useEditor();
  const content = useSceneContent();
  const edits = useEditorEdits();
  const fitElement = useTapToFit();

  function runOutcome(outcome: GestureOutcome): void {
    switch (outcome.type) {
      case "select":
        return store.selectHotspots(outcome.ids);
      case "fit-element": {
        const closesSheet = store.getState().sheetHeight > 0 && content.selection.length === 0;
        return closesSheet ? store.selectHotspots([]) : void fitElement(outcome.point);
      }
      case "create-hotspot":
        return edits.createHotspot(outcome.rect);
      case "update-rects":
        return edits.updateRects(outcome.hotspots);
      case "copy-hotspots":
        return edits.createCopies(outcome.hotspots);
      case "set-bar":
        return edits.updateScreen({ [outcome.bar]: outcome.heightPx });
      case "open-bar-settings":
        return store.openInspector("screen");
      case "move-camera":
        return camera.moveTo(() => outcome.frame);
    }
  }

  return (input) => {
    const { view } = camera.store.getState();
    if (!view) return;
    const scene = { ...content, ...view };
    const { gesture, outcome } = advanceGesture(store.getState().gesture, input, scene);
    store.setState({ gesture });
    if (outcome) runOutcome(outcome);
  };
}
