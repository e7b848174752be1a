import type { ReactNode } from "react";
import { ApiDocsPage } from "@/features/api-docs/api-docs-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function ApiDocsRoute(): ReactNode {
  return (
    <ProjectScope>
      <ApiDocsPage />
    </ProjectScope>
  );
}
