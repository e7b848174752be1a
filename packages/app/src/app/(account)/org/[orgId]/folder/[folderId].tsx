import type { ReactNode } from "react";
import { ProjectsPage } from "@/features/projects/projects-page";
import { OrgScope } from "@/shell/scopes";

export default function FolderRoute(): ReactNode {
  return (
    <OrgScope>
      <ProjectsPage />
    </OrgScope>
  );
}
