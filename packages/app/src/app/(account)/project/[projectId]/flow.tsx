import type { ReactNode } from "react";
import { FlowMapPage } from "@/features/flow-map/flow-map-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function FlowMapRoute(): ReactNode {
  return (
    <ProjectScope>
      <FlowMapPage />
    </ProjectScope>
  );
}
