import Redo from "lucide-react-native/icons/redo-2";
import Undo from "lucide-react-native/icons/undo-2";
import { useStore } from "zustand";
import { useClient } from "@/data/account";
import { usePermission, useProjectScope } from "@/data/page-scope";
import { runRevert } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";

/** Undo and redo for the page's project. `Page` registers them; use the result to draw buttons. */
export function useHistoryCommands(): { undo: Command; redo: Command } {
  const scope = useProjectScope();
  const canEdit = usePermission("content.write");
  const { history } = useClient();
  const canUndo = useStore(history.state, (stacks) => Boolean(stacks[scope.id]?.undo.length));
  const canRedo = useStore(history.state, (stacks) => Boolean(stacks[scope.id]?.redo.length));
  return {
    undo: {
      id: "undo",
      label: "Undo",
      icon: Undo,
      shortcuts: ["mod+z"],
      isDisabled: !canEdit || !canUndo,
      run: () => runRevert(() => history.undo(scope)),
    },
    redo: {
      id: "redo",
      label: "Redo",
      icon: Redo,
      shortcuts: ["mod+shift+z", "mod+y"],
      isDisabled: !canEdit || !canRedo,
      run: () => runRevert(() => history.redo(scope)),
    },
  };
}
