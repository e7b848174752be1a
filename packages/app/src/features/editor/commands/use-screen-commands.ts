import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Rows from "lucide-react-native/icons/rows-3";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import { promptRename } from "@/features/drafts/prompt-rename";
import { deleteScreens } from "@/features/project/commands/delete-screens";
import type { Command } from "@/ui/command";
import { openScreen } from "../navigation/open-screen";
import { useEditor } from "../state/editor-context";

interface ScreenCommands extends Record<"rename" | "setAsStart" | "applyBars" | "remove", Command> {
  replaceCommands: Command[];
}

export function useScreenCommands(): ScreenCommands {
  const view = useProjectView();
  const { project, screens } = view;
  const { screen, store } = useEditor();
  const { listReplaceCommands } = useAddScreens();
  const applyEdits = useApplyEdits();

  async function deleteScreen(): Promise<void> {
    const index = screens.indexOf(screen);
    const neighbor = screens[index + 1] ?? screens[index - 1];
    if (!(await deleteScreens(view, [screen], applyEdits))) return;
    if (neighbor) openScreen(neighbor.id);
    else router.dismissTo(paths.project(project.id));
  }

  return {
    rename: {
      id: "rename-screen",
      label: "Rename screen",
      icon: Pencil,
      shortcuts: ["f2"],
      run: () => promptRename({ kind: "project", id: screen.projectId }, "screen", screen.id),
    },
    setAsStart: {
      id: "set-start-screen",
      label: "Set as start screen",
      icon: Flag,
      isDisabled: project.startScreenId === screen.id,
      run: () =>
        applyEdits([
          {
            op: "update",
            entity: "project",
            id: project.id,
            payload: { startScreenId: screen.id },
          },
        ]),
    },
    applyBars: {
      id: "apply-bars",
      label: "Apply header and footer to other screens",
      icon: Rows,
      isDisabled: screens.length < 2,
      run: () => store.setDialog("apply-bars"),
    },
    remove: {
      id: "delete-screen",
      label: "Delete screen",
      icon: Trash,
      isDestructive: true,
      run: deleteScreen,
    },
    replaceCommands: listReplaceCommands(screen),
  };
}
