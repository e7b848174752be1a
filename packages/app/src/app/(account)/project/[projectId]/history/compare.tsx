import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function CompareRoute(): ReactNode {
  return <ProjectScope page="ComparePage" />;
}
