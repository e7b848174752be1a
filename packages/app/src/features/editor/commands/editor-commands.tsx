import { useCommands } from "@/layout/command-registry";
import { useEditor } from "../state/editor-context";
import { useClipboardCommands } from "./use-clipboard-commands";
import { useGeometryCommands } from "./use-geometry-commands";
import { useHotspotCommands } from "./use-hotspot-commands";
import { useNavigationCommands } from "./use-navigation-commands";
import { useScreenCommands } from "./use-screen-commands";
import { useSelectionCommands } from "./use-selection-commands";
import { useViewCommands } from "./use-view-commands";

/** Offers the editor's commands to the keyboard, the palette and the shortcut sheet. */
export function EditorCommands(): null {
  const { canEdit } = useEditor();
  const { selectAll, deselect } = useSelectionCommands();
  const { narrow, widen, keyboardCommands } = useGeometryCommands();
  const { replaceCommands, ...screenCommands } = useScreenCommands();
  const { zoomCommands, scroll } = useViewCommands();
  const hotspotEditCommands = [
    ...Object.values(useHotspotCommands()),
    ...Object.values(useClipboardCommands()),
    narrow,
    widen,
    ...keyboardCommands,
    selectAll,
  ];
  const screenEditCommands = [...Object.values(screenCommands), ...replaceCommands];

  useCommands("Hotspots", [...(canEdit ? hotspotEditCommands : []), deselect]);
  useCommands("Screen", [
    ...Object.values(useNavigationCommands()),
    ...(canEdit ? screenEditCommands : []),
  ]);
  useCommands("View", [...zoomCommands, scroll]);
  return null;
}
