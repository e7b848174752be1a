import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function TestPreviewRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="PreviewPage" />
    </ProjectScope>
  );
}
