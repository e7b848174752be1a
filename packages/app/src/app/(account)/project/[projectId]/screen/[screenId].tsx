import type { ReactNode } from "react";
import { EditorPage } from "@/features/editor/editor-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function EditorRoute(): ReactNode {
  return (
    <ProjectScope>
      <EditorPage />
    </ProjectScope>
  );
}
