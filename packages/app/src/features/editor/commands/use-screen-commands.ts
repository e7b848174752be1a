import { nameSchema } from "@taptrail/protocol/fields";
import Flag from "lucide-react-native/icons/flag";
import Rows from "lucide-react-native/icons/rows-3";
import Pencil from "lucide-react-native/icons/pencil";
import { useProject } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useAddScreens } from "@/features/add-screens/use-add-screens";
import type { Command } from "@/ui/command";
import { promptText } from "@/ui/overlays/prompt";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";

interface ScreenCommands extends Record<"rename" | "setAsStart" | "applyBars", Command> {
  replaceCommands: Command[];
}

export function useScreenCommands(): ScreenCommands {
  const { project, screens } = useProject();
  const { screen, store } = useEditor();
  const { updateScreen } = useEditorEdits();
  const { listReplaceCommands } = useAddScreens();
  const applyEdits = useApplyEdits();
  return {
    rename: {
      id: "rename-screen",
      label: "Rename screen",
      icon: Pencil,
      shortcuts: ["f2"],
      run: () =>
        promptText({
          title: "Rename screen",
          label: "Name",
          submitLabel: "Rename",
          initialValue: screen.name,
          schema: nameSchema,
          onSubmit: (name) => updateScreen({ name }),
        }),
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
    replaceCommands: listReplaceCommands(screen),
  };
}
