import { findAdjacentElement } from "@taptrail/core/editor/elements";
import { findNarrowerBox, findWiderBox } from "@taptrail/core/editor/refit";
import { growRect, moveRects } from "@taptrail/core/editor/transform";
import { containsPoint, getCenter, type Point } from "@taptrail/core/geometry/rect";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import Expand from "lucide-react-native/icons/expand";
import Scan from "lucide-react-native/icons/scan";
import Shrink from "lucide-react-native/icons/shrink";
import { useStore } from "zustand";
import type { Command } from "@/ui/command";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

const ARROW_DIRECTIONS: Record<string, Point> = {
  arrowleft: { x: -1, y: 0 },
  arrowright: { x: 1, y: 0 },
  arrowup: { x: 0, y: -1 },
  arrowdown: { x: 0, y: 1 },
};

interface GeometryCommands {
  narrow: Command;
  widen: Command;
  /** What a pointer does by dragging or tapping. */
  keyboardCommands: Command[];
}

export function useGeometryCommands(): GeometryCommands {
  const { screen, hotspots, selection, elements, alternatives, store } = useEditor();
  const { updateRects } = useEditorEdits();
  const hotspot = selection.length === 1 ? selection[0] : undefined;
  const boxes = [...elements, ...alternatives];
  const fitPoint = useStore(store, (state) => state.fitPoint);
  const focus =
    hotspot && (fitPoint && containsPoint(hotspot, fitPoint) ? fitPoint : getCenter(hotspot));

  const moveSelection = (offset: Point): Hotspot[] => moveRects(selection, offset);
  const growSelection = (offset: Point): Hotspot[] =>
    selection.map((selectedHotspot) => growRect(selectedHotspot, offset, screen));

  function createFitAction(element: Rect | undefined): Pick<Command, "isDisabled" | "run"> {
    return {
      isDisabled: !element,
      run() {
        if (!hotspot) return;
        store.setState({ fitPoint: focus });
        updateRects([{ ...hotspot, ...element }]);
      },
    };
  }

  function createArrowCommand(
    label: string,
    modifierPrefix: string,
    stepPx: number,
    transformSelection: (offset: Point) => Hotspot[],
  ): Command {
    return {
      id: `${modifierPrefix}arrows`,
      label,
      shortcuts: Object.keys(ARROW_DIRECTIONS).map((key) => modifierPrefix + key),
      isKeyboardOnly: true,
      isDisabled: selection.length === 0,
      run(shortcut = "") {
        const { x, y } = ARROW_DIRECTIONS[shortcut.slice(modifierPrefix.length)] ?? { x: 0, y: 0 };
        const offset = { x: (x * stepPx) / screen.width, y: (y * stepPx) / screen.height };
        updateRects(transformSelection(offset));
      },
    };
  }

  return {
    narrow: {
      id: "narrow-hotspot",
      label: "Narrow to an element inside",
      icon: Shrink,
      shortcuts: ["shift+w"],
      ...createFitAction(hotspot && focus && findNarrowerBox(boxes, hotspot, focus)),
    },
    widen: {
      id: "widen-hotspot",
      label: "Widen to the enclosing element",
      icon: Expand,
      shortcuts: ["w"],
      ...createFitAction(hotspot && findWiderBox(boxes, hotspot)),
    },
    keyboardCommands: [
      {
        id: "fit-next-element",
        label: "Fit to the next element",
        icon: Scan,
        shortcuts: ["e"],
        ...createFitAction(hotspot && findAdjacentElement(elements, hotspots, hotspot, 1)),
      },
      {
        id: "fit-previous-element",
        label: "Fit to the previous element",
        icon: Scan,
        shortcuts: ["shift+e"],
        ...createFitAction(hotspot && findAdjacentElement(elements, hotspots, hotspot, -1)),
      },
      createArrowCommand("Move by 1 px", "", 1, moveSelection),
      createArrowCommand("Move by 10 px", "shift+", 10, moveSelection),
      createArrowCommand("Resize by 1 px", "mod+", 1, growSelection),
      createArrowCommand("Resize by 10 px", "mod+shift+", 10, growSelection),
    ],
  };
}
