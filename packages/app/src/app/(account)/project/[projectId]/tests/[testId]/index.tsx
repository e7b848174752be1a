import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function TestRoute(): ReactNode {
  return <ProjectScope page="TestPage" />;
}
