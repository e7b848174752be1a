import { IDLE } from "@taptrail/core/editor/gestures/gesture";
import { listIds } from "@taptrail/core/editor/scene";
import ListChecks from "lucide-react-native/icons/list-checks";
import SquareDashedMousePointer from "lucide-react-native/icons/square-dashed-mouse-pointer";
import X from "lucide-react-native/icons/x";
import type { Command } from "@/ui/command";
import { useEditor } from "../state/editor-context";

export function useSelectionCommands(): Record<"selectAll" | "selectMore" | "deselect", Command> {
  const { hotspots, store, gesture } = useEditor();
  return {
    selectAll: {
      id: "select-all-hotspots",
      label: "Select all hotspots",
      icon: SquareDashedMousePointer,
      shortcuts: ["mod+a"],
      isDisabled: hotspots.length === 0,
      run: () => store.selectHotspots(listIds(hotspots)),
    },
    selectMore: {
      id: "select-more-hotspots",
      label: "Select more",
      icon: ListChecks,
      isDisabled: hotspots.length < 2,
      run: () => store.setState({ tool: "select" }),
    },
    deselect: {
      id: "deselect-hotspots",
      label: "Deselect, or cancel a drag",
      icon: X,
      shortcuts: ["escape"],
      isKeyboardOnly: true,
      run: () => (gesture.get().name === "idle" ? store.selectHotspots([]) : gesture.set(IDLE)),
    },
  };
}
