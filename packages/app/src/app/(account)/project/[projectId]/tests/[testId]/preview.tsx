import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function TestPreviewRoute(): ReactNode {
  return <ProjectScope page="PreviewPage" />;
}
