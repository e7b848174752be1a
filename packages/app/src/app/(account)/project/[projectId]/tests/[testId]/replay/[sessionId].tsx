import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function ReplayRoute(): ReactNode {
  return <ProjectScope page="ReplayPage" />;
}
