import type { Folder } from "@taptrail/protocol/entities/folder";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { HeaderButton } from "@/layout/header-button";
import { useIsCompact } from "@/ui/density";
import { MenuButton } from "@/ui/overlays/menu";
import type { CreateCommands } from "./use-create-commands";
import { useFolderCommands } from "./use-folder-commands";

export function FolderMenu({ folder }: { folder: Folder }): ReactNode {
  return <MenuButton title={folder.name} commands={useFolderCommands(folder)} />;
}

export function CreateButtons({
  newProject,
  newFolder,
  isPrimary,
}: CreateCommands & { isPrimary: boolean }): ReactNode {
  if (useIsCompact())
    return <MenuButton title="New" label="New" icon={Plus} commands={[newProject, newFolder]} />;
  return (
    <>
      <HeaderButton command={newFolder} />
      <HeaderButton command={newProject} variant={isPrimary ? "primary" : "secondary"} />
    </>
  );
}
