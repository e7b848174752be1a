import type { ReactNode } from "react";
import { DeferredPage } from "@/features/shell/deferred-page";
import { ProjectScope } from "@/features/shell/scopes";

export default function ScreensRoute(): ReactNode {
  return (
    <ProjectScope>
      <DeferredPage name="ScreensPage" />
    </ProjectScope>
  );
}
