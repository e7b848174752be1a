import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ListPlus from "lucide-react-native/icons/list-plus";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import SquareCheck from "lucide-react-native/icons/square-check";
import { usePermission, useProject, useProjectSettings } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import type { CommandList } from "@/ui/command";
import { useGridStore } from "../grid-store";
import { promptNewSection } from "./prompt-name";
import { usePasteCommand } from "./screen-clipboard";

/** The entries that this page adds to the project's three-dot menu. */
export function usePageCommands(): CommandList {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const store = useGridStore();
  const applyEdits = useApplyEdits();
  const paste = usePasteCommand({ sectionId: null });
  if (!usePermission("content.write")) return [];
  return [
    {
      id: "new-section",
      label: "New section",
      icon: ListPlus,
      run: () => promptNewSection(project.id, (createEdit) => applyEdits([createEdit])),
    },
    screens.length > 0 && {
      id: "select-screens",
      label: "Select screens",
      icon: SquareCheck,
      run: () => store.selectScreens([]),
    },
    screens.length > 1 && {
      id: "reorder-screens",
      label: "Reorder screens",
      icon: ArrowUpDown,
      run: () => store.setState({ mode: "reordering", selectedIds: new Set() }),
    },
    // GridCommands offers Paste to the keyboard and the palette, with the selection as its target.
    !paste.isDisabled && {
      ...paste,
      id: "paste-screens-at-end",
      shortcuts: undefined,
      isKeyboardOnly: true,
    },
    {
      id: "change-viewport",
      label: "Change viewport",
      icon: MonitorSmartphone,
      run: () => store.openOverlay({ kind: "viewport" }),
    },
  ];
}
