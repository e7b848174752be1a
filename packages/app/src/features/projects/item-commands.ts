import type { Scope } from "@taptrail/protocol/changes";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { promptRename } from "@/features/drafts/prompt-rename";
import type { Command } from "@/ui/command";
import { openMoveSheet } from "./move-sheet";

interface ItemActions {
  noun: "project" | "folder";
  row: { id: string; orgId: string; name: string };
  parentId: string | null;
  scope: Scope;
  /** Returns false when the move was refused. */
  moveItem(folderId: string | null, undoMessage: string): boolean;
  deleteItem(): void;
}

/** The commands that projects and folders have in common. */
export function createItemCommands({
  noun,
  row,
  parentId,
  scope,
  moveItem,
  deleteItem,
}: ItemActions): Record<"rename" | "move" | "remove", Command> {
  return {
    rename: {
      id: `rename-${noun}`,
      label: `Rename ${noun}`,
      icon: Pencil,
      run: () => promptRename(scope, noun, row.id),
    },
    move: {
      id: `move-${noun}`,
      label: `Move ${noun}`,
      icon: FolderInput,
      run: () =>
        openMoveSheet({
          row,
          parentId,
          onMove: (folderId, folderName) =>
            moveItem(folderId, `Moved ${row.name} to ${folderName}`),
        }),
    },
    remove: {
      id: `delete-${noun}`,
      label: `Delete ${noun}`,
      icon: Trash,
      isDestructive: true,
      run: deleteItem,
    },
  };
}
