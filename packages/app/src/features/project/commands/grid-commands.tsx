import { getPasteTarget } from "@taptrail/core/screens/duplicate";
import { useProject } from "@/data/page-scope";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { useCommands } from "@/layout/command-registry";
import { useGridState, useGridStore } from "../grid-store";
import { usePasteCommand } from "./screen-clipboard";
import { usePasteEvent } from "./use-paste-event";
import { useScreenCommands } from "./use-screen-commands";

/** Registers the commands for the selected screens or, without a selection, the focused one. */
export function GridCommands(): null {
  const { resetMode } = useGridStore();
  const { listAddCommands } = useAddScreens();
  const isBrowsing = useGridState((state) => state.mode === "browsing");
  const selectedIds = useGridState((state) => state.selectedIds);
  const focusedId = useGridState((state) => state.focusedId);
  const screens = useProject((view) => view.screens).filter(({ id }) =>
    selectedIds.size > 0 ? selectedIds.has(id) : id === focusedId,
  );
  const paste = usePasteCommand(getPasteTarget(screens));
  usePasteEvent(paste);
  useCommands("Screens", [
    ...listAddCommands(),
    ...Object.values(useScreenCommands(screens)),
    paste,
    {
      id: "clear-selection",
      label: "Clear selection",
      shortcuts: ["escape"],
      isKeyboardOnly: true,
      isDisabled: isBrowsing,
      run: resetMode,
    },
  ]);
  return null;
}
