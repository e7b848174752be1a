import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function TestsRoute(): ReactNode {
  return <ProjectScope page="TestsPage" />;
}
