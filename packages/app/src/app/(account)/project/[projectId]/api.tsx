import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function ApiDocsRoute(): ReactNode {
  return <ProjectScope page="ApiDocsPage" />;
}
