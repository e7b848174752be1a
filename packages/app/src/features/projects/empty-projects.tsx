import FolderOpen from "lucide-react-native/icons/folder-open";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { Button } from "@/ui/controls/button";
import { EmptyState } from "@/ui/states";

interface EmptyProjectsProps {
  isSearching: boolean;
  isInFolder: boolean;
  onCreate(): void;
}

export function EmptyProjects({
  isSearching,
  isInFolder,
  onCreate,
}: EmptyProjectsProps): ReactNode {
  const canEdit = usePermission("content.write");
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing found"
        description="No project or folder has that name. Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <EmptyState
      icon={isInFolder ? FolderOpen : LayoutGrid}
      title={isInFolder ? "This folder is empty" : "No projects yet"}
      description={
        canEdit
          ? "Create a project, add your screens and link them into a prototype."
          : "Projects appear here as soon as an editor creates them."
      }
    >
      {canEdit && <Button variant="primary" label="Create" onPress={onCreate} />}
    </EmptyState>
  );
}
