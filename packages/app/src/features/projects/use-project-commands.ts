import type { Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import type { Patch } from "@taptrail/protocol/entities/registry";
import { LIMITS } from "@taptrail/protocol/limits";
import { router } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import { useClient } from "@/data/account";
import { usePermission } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useApplyScopedEdits } from "@/data/use-apply-edits";
import type { Command } from "@/ui/command";
import { confirmAction } from "@/ui/overlays/confirm";
import { showErrorToast, showToast } from "@/ui/overlays/toast";
import { duplicateProject } from "./duplicate-project";
import { createItemCommands } from "./item-commands";
import { restoreItem } from "./restore-item";
import { useOnlineDeletion } from "./use-online-deletion";

/** Rename, move, duplicate and delete; none for a viewer. */
export function useProjectCommands(project: Project, onDeleted?: () => void): Command[] {
  const client = useClient();
  const applyEdits = useApplyScopedEdits();
  const { id, name } = project;
  const scope: Scope = { kind: "project", id };
  const deletion = useOnlineDeletion({
    scope,
    entity: "project",
    id,
    name,
    onDeleted,
    onUndo: () => restoreItem(client, { entity: "project", row: project }),
  });
  if (!usePermission("content.write")) return [];

  const updateProject = (payload: Patch<"project">, undoMessage?: string): boolean =>
    applyEdits(scope, [{ op: "update", entity: "project", id, payload }], { undoMessage });

  async function deleteProject(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: `Its share links and tester links stop working. You can restore it from Recently deleted for ${LIMITS.restoreDays} days.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.deleteRow();
  }

  async function createCopy(): Promise<void> {
    const copy = await duplicateProject(client, project);
    showToast(`Created ${copy.name}`, {
      label: "Open",
      run: () => router.push(paths.project(copy.id)),
    });
  }

  const { rename, move, remove } = createItemCommands({
    noun: "project",
    row: project,
    parentId: project.folderId,
    scope,
    moveItem: (folderId, undoMessage) => updateProject({ folderId }, undoMessage),
    deleteItem: deleteProject,
  });
  const duplicate: Command = {
    id: "duplicate-project",
    label: "Duplicate project",
    icon: CopyPlus,
    run: () => createCopy().catch(showErrorToast),
  };
  return [rename, move, duplicate, { ...remove, ...deletion.commandState }];
}
