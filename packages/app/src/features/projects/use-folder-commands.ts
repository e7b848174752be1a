import type { Scope } from "@taptrail/protocol/changes";
import type { Folder } from "@taptrail/protocol/entities/folder";
import type { Patch } from "@taptrail/protocol/entities/registry";
import { usePermission } from "@/data/page-scope";
import { useApplyScopedEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { createItemCommands } from "./item-commands";

/** Rename, move and delete; none for a viewer. */
export function useFolderCommands(folder: Folder): Command[] {
  const applyEdits = useApplyScopedEdits();
  if (!usePermission("content.write")) return [];

  const { id } = folder;
  const scope: Scope = { kind: "org", id: folder.orgId };
  const updateFolder = (payload: Patch<"folder">, undoMessage?: string): boolean =>
    applyEdits(scope, [{ op: "update", entity: "folder", id, payload }], { undoMessage });
  const { rename, move, remove } = createItemCommands({
    noun: "folder",
    row: folder,
    parentId: folder.parentId,
    scope,
    moveItem: (parentId, undoMessage) => updateFolder({ parentId }, undoMessage),
    deleteItem: () =>
      applyEdits(scope, [{ op: "delete", entity: "folder", id }], {
        undoMessage: `Deleted ${folder.name}`,
      }),
  });
  return [rename, move, { ...remove, description: "What is inside moves up one level" }];
}
