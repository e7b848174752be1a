import type { ReactNode } from "react";
import { ProjectScope } from "@/shell/scopes";

export default function ScreensRoute(): ReactNode {
  return <ProjectScope page="ScreensPage" />;
}
