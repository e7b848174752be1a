import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function FlowMapRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="FlowMapPage" />
    </ProjectScope>
  );
}
