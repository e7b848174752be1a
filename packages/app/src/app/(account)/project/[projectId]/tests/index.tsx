import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function TestsRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="TestsPage" />
    </ProjectScope>
  );
}
