import type { ReactNode } from "react";
import { ProjectScope } from "@/features/shell/scopes";
import { PreviewPage } from "@/features/tester/preview-page";

export default function TestPreviewRoute(): ReactNode {
  return (
    <ProjectScope>
      <PreviewPage />
    </ProjectScope>
  );
}
