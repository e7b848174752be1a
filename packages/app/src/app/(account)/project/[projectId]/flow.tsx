import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function FlowMapRoute(): ReactNode {
  return <ProjectScope page="FlowMapPage" />;
}
