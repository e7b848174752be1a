import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function PlayRoute(): ReactNode {
  return <ProjectScope page="PlayPage" />;
}
