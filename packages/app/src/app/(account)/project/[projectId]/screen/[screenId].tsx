import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function EditorRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="EditorPage" />
    </ProjectScope>
  );
}
