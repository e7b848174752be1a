import { nameSchema } from "@taptrail/protocol/fields";
import { router } from "expo-router";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Plus from "lucide-react-native/icons/plus";
import { useClient } from "@/data/account";
import { paths } from "@/data/paths";
import { generateId } from "@/platform/generate-id";
import type { Command } from "@/ui/command";
import { promptText } from "@/ui/overlays/prompt";

export interface CreateCommands {
  newProject: Command;
  newFolder: Command;
}

function promptForName(title: string, placeholder: string, onSubmit: (name: string) => void): void {
  promptText({
    title,
    label: "Name",
    placeholder,
    submitLabel: "Create",
    schema: nameSchema,
    onSubmit,
  });
}

function openProject(projectId: string): void {
  router.push(paths.project(projectId));
}

/** Commands that create a project or a folder in `folderId`; null is the top level. */
export function useCreateCommands(
  orgId: string,
  folderId: string | null,
  onProjectCreated = openProject,
): CreateCommands {
  const { dispatch } = useClient();

  // No undo step is recorded, so that undoing a project's edits never ends by deleting it.
  function createProject(name: string): void {
    const id = generateId();
    dispatch({ kind: "project", id }, [
      { op: "create", entity: "project", id, payload: { orgId, folderId, name } },
    ]);
    onProjectCreated(id);
  }

  function createFolder(name: string): void {
    const payload = { orgId, parentId: folderId, name };
    dispatch({ kind: "org", id: orgId }, [
      { op: "create", entity: "folder", id: generateId(), payload },
    ]);
  }

  return {
    newProject: {
      id: "new-project",
      label: "New project",
      icon: Plus,
      shortcuts: ["n"],
      run: () => promptForName("New project", "Checkout redesign", createProject),
    },
    newFolder: {
      id: "new-folder",
      label: "New folder",
      icon: FolderPlus,
      shortcuts: ["shift+n"],
      run: () => promptForName("New folder", "Client work", createFolder),
    },
  };
}
