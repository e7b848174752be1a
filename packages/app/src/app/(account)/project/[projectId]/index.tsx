import type { ReactNode } from "react";
import { ScreensPage } from "@/features/project/screens-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function ScreensRoute(): ReactNode {
  return (
    <ProjectScope>
      <ScreensPage />
    </ProjectScope>
  );
}
