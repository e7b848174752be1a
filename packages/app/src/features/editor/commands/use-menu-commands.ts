import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { groupCommands, type CommandList } from "@/ui/command";
import { useEditor } from "../state/editor-context";
import { useClipboardCommands } from "./use-clipboard-commands";
import { useHotspotCommands } from "./use-hotspot-commands";
import { useNavigationCommands } from "./use-navigation-commands";
import { useScreenCommands } from "./use-screen-commands";
import { useSelectionCommands } from "./use-selection-commands";

/** The selection's actions that have no button of their own. */
export function useSelectionMenu(): CommandList {
  const { copy, cut, duplicate } = useClipboardCommands();
  const { detach, removeHere } = useHotspotCommands();
  const { openTarget } = useNavigationCommands();
  const { selectMore } = useSelectionCommands();
  const commands = [openTarget, copy, cut, duplicate, detach, removeHere];
  return (HAS_COARSE_POINTER ? [selectMore, ...commands] : commands).filter(
    (command) => !command.isDisabled,
  );
}

export function useScreenMenu(): CommandList {
  const { canEdit } = useEditor();
  const { paste } = useClipboardCommands();
  const { add } = useHotspotCommands();
  const { rename, setAsStart, replaceCommands, remove } = useScreenCommands();
  const { selectAll } = useSelectionCommands();
  const { comment } = useNavigationCommands();
  if (!canEdit) return [comment];
  const groups = [
    [add, paste, selectAll, comment],
    [rename, setAsStart, ...replaceCommands],
    [remove],
  ];
  return groupCommands(...groups.map((group) => group.filter((command) => !command.isDisabled)));
}
