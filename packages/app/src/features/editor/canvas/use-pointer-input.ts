import { advanceGesture } from "@taptrail/core/editor/gestures/advance-gesture";
import {
  isDrag,
  type GestureOutcome,
  type PointerInput,
} from "@taptrail/core/editor/gestures/gesture";
import { hasNewGuide } from "@taptrail/core/editor/gestures/preview";
import { scheduleOnRN } from "react-native-worklets";
import { playHaptic } from "@/platform/haptics";
import { useIsCompact } from "@/ui/density";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import type { LiveScene } from "./use-live-scene";
import { useTapToFit } from "./use-tap-to-fit";

export type SendInput = (input: PointerInput) => void;

type EditorOutcome = Exclude<GestureOutcome, { type: "move-camera" }>;

/** Returns a worklet that feeds the gesture state machine. React hears only of a finished gesture. */
export function usePointerInput({ content, releasedDrag }: LiveScene): SendInput {
  const { store, camera, gesture } = useEditor();
  const { motion } = camera;
  const isCompact = useIsCompact();
  const edits = useEditorEdits();
  const fitElement = useTapToFit();

  function runOutcome(outcome: EditorOutcome): void {
    switch (outcome.type) {
      case "select":
        return store.selectHotspots(outcome.ids);
      case "fit-element": {
        const closesSheet = isCompact && store.getState().isInspectorOpen;
        store.setState({ fitPoint: outcome.point });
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
    }
  }

  function finishGesture(outcome: EditorOutcome): void {
    runOutcome(outcome);
    store.setState(({ outcomeCount }) => ({ outcomeCount: outcomeCount + 1 }));
  }

  return (input) => {
    "worklet";
    const previous = gesture.get();
    const step = advanceGesture(previous, input, { ...content.get(), ...motion.getView() });
    const { outcome } = step;
    if (outcome?.type === "move-camera") {
      motion.moveTo(outcome.frame);
    } else if (outcome) {
      if (isDrag(previous)) releasedDrag.set({ ...previous, guides: [] });
      scheduleOnRN(finishGesture, outcome);
    }
    gesture.set(step.gesture);
    if (hasNewGuide(previous, step.gesture)) scheduleOnRN(playHaptic, "tick");
  };
}
