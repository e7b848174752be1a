import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function ScreenCommentsRoute(): ReactNode {
  return <ProjectScope page="ScreenCommentsPage" />;
}
