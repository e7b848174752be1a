import { createDefaultRect } from "@taptrail/core/editor/default-rect";
import { buildDeleteEdits } from "@taptrail/core/editor/hotspot-edits";
import { listSharedRows, listSharedScreenIds } from "@taptrail/core/editor/sharing";
import { formatCount } from "@taptrail/core/text/format";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import Layers from "lucide-react-native/icons/layers";
import Link from "lucide-react-native/icons/link";
import SquareMinus from "lucide-react-native/icons/square-minus";
import SquarePlus from "lucide-react-native/icons/square-plus";
import Trash from "lucide-react-native/icons/trash-2";
import Unlink from "lucide-react-native/icons/unlink";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

type CommandName = "add" | "link" | "linkBack" | "share" | "detach" | "removeHere" | "remove";

export function useHotspotCommands(): Record<CommandName, Command> {
  const view = useProjectView();
  const { selection, store, camera } = useEditor();
  const { createHotspot, updateSelection } = useEditorEdits();
  const applyEdits = useApplyEdits();
  const screenCount = listSharedScreenIds(view, selection).length;
  const isSharedSelection = screenCount > 1;
  const isDisabled = selection.length === 0;

  function addHotspot(): void {
    createHotspot(createDefaultRect(camera.frame.get(), camera.layout.get()));
  }

  function deleteSelection(): void {
    const rows = selection.flatMap((hotspot) => listSharedRows(view, hotspot));
    const message = `Deleted ${formatCount(selection.length, "hotspot")}`;
    applyEdits(buildDeleteEdits(rows), {
      undoMessage: isSharedSelection ? `${message} from ${screenCount} screens` : undefined,
    });
  }

  return {
    add: {
      id: "add-hotspot",
      label: "Add hotspot",
      icon: SquarePlus,
      shortcuts: ["n"],
      run: addHotspot,
    },
    link: {
      id: "link-hotspots",
      label: "Link to a screen",
      icon: Link,
      shortcuts: ["l"],
      isDisabled,
      run: () => store.setDialog("link-screen"),
    },
    linkBack: {
      id: "link-hotspots-back",
      label: "Link to Back",
      icon: CornerUpLeft,
      shortcuts: ["b"],
      isDisabled,
      run: () => updateSelection({ targetType: "back" }),
    },
    share: {
      id: "share-hotspots",
      label: "Use on other screens",
      icon: Layers,
      shortcuts: ["u"],
      isDisabled: isDisabled || view.screens.length < 2,
      run: () => store.setDialog("share-hotspots"),
    },
    detach: {
      id: "detach-hotspots",
      label: "Detach",
      icon: Unlink,
      isDisabled: !isSharedSelection,
      run: () => updateSelection({ sharedId: null }),
    },
    removeHere: {
      id: "remove-hotspots-here",
      label: "Remove from this screen",
      icon: SquareMinus,
      isDisabled: !isSharedSelection,
      run: () => applyEdits(buildDeleteEdits(selection)),
    },
    remove: {
      id: "delete-hotspots",
      label: isSharedSelection ? `Delete from ${screenCount} screens` : "Delete",
      icon: Trash,
      shortcuts: ["delete", "backspace"],
      isDestructive: true,
      isDisabled,
      run: deleteSelection,
    },
  };
}
